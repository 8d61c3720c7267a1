import { PassThrough } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import type { Language } from '@lintel/domain';
import ExcelJS, { type Worksheet } from 'exceljs';

import type { Cell, CellStyle, Label } from './outputCells';

/** Between two batches, other requests run and zlib compresses the rows written so far. */
const ROWS_PER_BATCH = 25;

const HEADER_STYLE: CellStyle = {
  font: { name: 'Calibri', size: 11, bold: true },
  border: { bottom: { style: 'thin' } },
};
const DEFAULT_STYLE: CellStyle = {};

export interface OutputColumn<Item> {
  header: Label;
  /** In characters. */
  width?: number;
  emptyCellStyle?: CellStyle;
  buildCell: (item: Item) => Cell;
}

export interface OutputSheet<Item> {
  name: Label;
  columns: OutputColumn<Item>[];
}

/** ExcelJS does neither: XML forbids U+FFFE and U+FFFF, and Excel reads an unescaped `_x0041_` as `A`. */
function escapeText(text: string): string {
  return text.replace(/[\uFFFE\uFFFF]/g, '').replace(/_(?=x[\dA-Fa-f]{4}_)/g, '_x005F_');
}

function writeRow(worksheet: Worksheet, cells: Cell[]): void {
  const row = worksheet.addRow([]);
  cells.forEach((cell, index) => {
    if (cell === null || cell === undefined) return;
    const { value, style } = typeof cell === 'object' ? cell : { value: cell, style: DEFAULT_STYLE };
    const outputCell = row.getCell(index + 1);
    outputCell.value = typeof value === 'string' ? escapeText(value) : value;
    outputCell.style = style;
  });
  row.commit();
}

/** Compresses each row as it arrives, so that memory holds only the distinct strings and the compressed bytes. */
export function createWorkbookWriter(language: Language) {
  const stream = new PassThrough();
  const workbookBytes = buffer(stream);
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({ stream, useStyles: true, useSharedStrings: true });

  return {
    async writeSheet<Item>({ name, columns }: OutputSheet<Item>, items: Iterable<Item> | AsyncIterable<Item>) {
      const worksheet = workbook.addWorksheet(name[language], { views: [{ state: 'frozen', ySplit: 1 }] });
      worksheet.columns = columns.map(({ width = 14, emptyCellStyle }) => ({ width, style: emptyCellStyle }));
      writeRow(
        worksheet,
        columns.map(({ header }) => ({ value: header[language], style: HEADER_STYLE })),
      );
      let rowCount = 0;
      for await (const item of items) {
        writeRow(
          worksheet,
          columns.map(({ buildCell }) => buildCell(item)),
        );
        if (++rowCount % ROWS_PER_BATCH === 0) await yieldToEventLoop();
      }
      worksheet.commit();
    },
    async finishWorkbook(): Promise<Buffer> {
      await workbook.commit();
      return workbookBytes;
    },
  };
}
