import { strToU8, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';

import { readWorkbook } from './readWorkbook';
import { MAX_UNPACKED_BYTES } from './unpackWorkbook';

const WORKSHEET_TYPE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships/worksheet';

/** A workbook from raw XML, for what write-excel-file cannot write. Style 1 is a date format. */
function buildRawWorkbook(rowsXml, { workbookProperties = '', sheetState = 'visible', trailingXml = '' } = {}) {
  const parts = {
    'xl/worksheets/sheet1.xml': `<worksheet><dimension ref="A1:XFD1048576"/><sheetData>${rowsXml}</sheetData>${trailingXml}</worksheet>`,
    'xl/workbook.xml': `<workbook><workbookPr ${workbookProperties}/><sheets><sheet name="Ledger" sheetId="1" state="${sheetState}" r:id="r1"/></sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="r1" Type="${WORKSHEET_TYPE}" Target="worksheets/sheet1.xml"/></Relationships>`,
    'xl/styles.xml': '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
  };
  return Buffer.from(zipSync(Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)]))));
}

async function readSecondCell(cellXml, options?) {
  const [sheet] = await readWorkbook(
    buildRawWorkbook(`<row r="1"><c r="A1"><v>1</v></c>${cellXml}<c r="C1"><v>1</v></c></row>`, options),
  );
  return sheet.rows[0][1];
}

describe('cell values', () => {
  it.each([
    ['the stored result of a formula', '<c r="B1"><f>1500*2</f><v>3000</v></c>', { type: 'number', text: '3000' }],
    ['a failed formula', '<c r="B1" t="e"><f>1/0</f><v>#DIV/0!</v></c>', { type: 'error', text: '#DIV/0!' }],
    ['a formula without a result', '<c r="B1"><f>1500*2</f><v/></c>', { type: 'error' }],
    ['a number with binary noise', '<c r="B1"><v>1150.0999999999999</v></c>', { text: '1150.1' }],
    ['a date', '<c r="B1" s="1"><v>46396</v></c>', { type: 'date', text: '2027-01-09' }],
    ['a phone number formatted as a date', '<c r="B1" s="1"><v>13800138000</v></c>', { type: 'date', text: '####' }],
  ])('reads %s', async (_name, cellXml, expectedCell) => {
    expect(await readSecondCell(cellXml)).toMatchObject(expectedCell);
  });

  it('reads a formula whose result is the empty string as an empty cell', async () => {
    expect(await readSecondCell('<c r="B1" t="str"><f>""</f><v></v></c>')).toBeNull();
  });

  it.each(['date1904="1"', 'date1904="true"'])('reads a date under %s', async (workbookProperties) => {
    const cell = await readSecondCell('<c r="B1" s="1"><v>44934</v></c>', { workbookProperties });

    expect(cell.text).toBe('2027-01-09');
  });

  it('does not attribute the formula of a sparkline to the last cell', async () => {
    const rowsXml = '<row r="1"><c r="B1"><v>1</v></c></row><row r="2"><c r="A2"><v>1</v></c><c r="B2"/></row>';
    const trailingXml = '<extLst><x14:sparkline><xm:f>A1:B1</xm:f></x14:sparkline></extLst>';

    const [sheet] = await readWorkbook(buildRawWorkbook(rowsXml, { trailingXml }));

    expect(sheet.rows[1][1]).toBeNull();
  });

  it('marks a hidden sheet', async () => {
    const sheets = await readWorkbook(buildRawWorkbook('', { sheetState: 'hidden' }));

    expect(sheets).toMatchObject([{ name: 'Ledger', isHidden: true }]);
  });
});

describe('limits', () => {
  const firstRowXml = '<row r="1"><c r="A1"><v>1</v></c></row>';

  it('accepts formatting that reaches the last row and column', async () => {
    const [sheet] = await readWorkbook(
      buildRawWorkbook(`${firstRowXml}<row r="1048576"><c r="XFD1048576" s="1"/></row>`),
    );

    expect(sheet.rows).toHaveLength(1);
  });

  it('accepts a merged range that reaches the last row', async () => {
    const trailingXml = '<mergeCells><mergeCell ref="A1:A1048576"/></mergeCells>';

    const [sheet] = await readWorkbook(buildRawWorkbook(firstRowXml, { trailingXml }));

    expect(sheet.rows).toHaveLength(1);
  });

  it.each([
    ['a value in the last cell', '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'],
    ['a row number of two billion', '<row r="2000000000"/>'],
    ['a sheet that unpacks past the limit', ' '.repeat(MAX_UNPACKED_BYTES)],
  ])('refuses %s', async (_name, rowsXml) => {
    await expect(readWorkbook(buildRawWorkbook(rowsXml))).rejects.toMatchObject({ errorCode: 'workbook_too_large' });
  });

  it('refuses an oversized sheet whose ZIP headers state a small size', async () => {
    const bytes = buildRawWorkbook(' '.repeat(MAX_UNPACKED_BYTES));
    const localSizeOffset = 22;
    const centralSizeOffset = bytes.indexOf('PK\x01\x02') + 24;
    bytes.writeUInt32LE(100, localSizeOffset);
    bytes.writeUInt32LE(100, centralSizeOffset);

    await expect(readWorkbook(bytes)).rejects.toMatchObject({ errorCode: 'workbook_too_large' });
  });
});

it.each([
  ['an empty file', Buffer.alloc(0)],
  ['a CSV file', Buffer.from('Community,Building,Room\nMaple Court,A,101\n')],
  ['an .xls or password-protected file', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['a ZIP archive of another kind', zipSync({ 'word/document.xml': strToU8('<document/>') })],
  ['a truncated workbook', buildRawWorkbook('').subarray(0, 200)],
  ['a workbook with malformed XML', buildRawWorkbook('<row>')],
  ['deeply nested XML', buildRawWorkbook('<a>'.repeat(101) + '</a>'.repeat(101))],
])('refuses %s as invalid', async (_name, bytes) => {
  await expect(readWorkbook(bytes)).rejects.toMatchObject({ errorCode: 'workbook_invalid' });
});
