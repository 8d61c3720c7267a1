import { visitXml } from './visitXml';

interface CellPosition {
  rowIndex: number;
  columnIndex: number;
}

/** What read-excel-file does not report about a sheet. */
export interface SheetLayout {
  /** Includes trailing rows that have formatting and no value. */
  declaredRowCount: number;
  valueRowCount: number;
  valueColumnCount: number;
  /** The first column of each merged range. */
  mergedRanges: (CellPosition & { lastRowIndex: number })[];
  /** Formulas that failed or have no stored result, which read-excel-file returns as empty cells. */
  errorCells: (CellPosition & { text: string })[];
}

function parseCellAddress(address = ''): CellPosition {
  const [, letters, digits] = /^([A-Z]{1,3})(\d{1,7})$/.exec(address) ?? [];
  if (!letters) throw new Error('a cell address is not in the form A1');
  const columnNumber = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 'A'.charCodeAt(0) + 1, 0);
  return { rowIndex: Number(digits) - 1, columnIndex: columnNumber - 1 };
}

export async function scanSheetLayout(xml: Buffer): Promise<SheetLayout> {
  const layout: SheetLayout = {
    declaredRowCount: 0,
    valueRowCount: 0,
    valueColumnCount: 0,
    mergedRanges: [],
    errorCells: [],
  };
  let cell = { address: '', type: '', hasFormula: false, valueText: '' };
  let elementName = '';

  function recordValueExtent(): void {
    const { rowIndex, columnIndex } = parseCellAddress(cell.address);
    layout.declaredRowCount = Math.max(layout.declaredRowCount, rowIndex + 1);
    layout.valueRowCount = layout.declaredRowCount;
    layout.valueColumnCount = Math.max(layout.valueColumnCount, columnIndex + 1);
  }

  function finishCell(): void {
    // A formula of type `str` can have the empty string as its result.
    const lacksResult = cell.hasFormula && cell.valueText === '' && cell.type !== 'str';
    if (cell.type === 'e' || lacksResult) {
      layout.errorCells.push({ ...parseCellAddress(cell.address), text: cell.valueText || '=' });
    }
  }

  await visitXml(xml, {
    onElement(name, { r = '', t = '', ref = '' }) {
      const isFirstInCell = elementName === 'c';
      elementName = name;
      if (name === 'row') {
        layout.declaredRowCount = Math.max(layout.declaredRowCount + 1, Number(r) || 0);
      } else if (name === 'c') {
        finishCell();
        cell = { address: r, type: t, hasFormula: false, valueText: '' };
      } else if (name === 'f' && isFirstInCell) {
        // Sparklines and conditional formats have `f` elements too, after the last cell.
        cell.hasFormula = true;
      } else if (name === 'v' || name === 'is') {
        recordValueExtent();
      } else if (name === 'mergeCell') {
        const [firstAddress, lastAddress = firstAddress] = ref.split(':');
        const lastRowIndex = parseCellAddress(lastAddress).rowIndex;
        layout.mergedRanges.push({ ...parseCellAddress(firstAddress), lastRowIndex });
      }
    },
    onText(text) {
      if (elementName === 'v') cell.valueText += text.trim();
    },
  });
  finishCell();
  return layout;
}

/**
 * The cells that reading the sheet allocates or fills. read-excel-file pads every row to the last
 * value's column, so a single value in XFD1048576 would take 17 billion.
 */
export function countGridCells({
  declaredRowCount,
  valueRowCount,
  valueColumnCount,
  mergedRanges,
}: SheetLayout): number {
  const mergedCellCount = mergedRanges.reduce(
    (sum, { rowIndex, lastRowIndex }) => sum + Math.max(0, Math.min(lastRowIndex, valueRowCount) - rowIndex),
    0,
  );
  return declaredRowCount + valueRowCount * valueColumnCount + mergedCellCount;
}
