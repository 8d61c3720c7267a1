import { randomUUID } from 'node:crypto';

import { createEmptyRecordSet, planLedgerImport } from '@lintel/domain';
import { describe, expect, it } from 'vitest';

import {
  buildOccupiedRow,
  buildSheetData,
  buildVacantRow,
  buildWorkbookFromSheets,
} from '../../../test/support/buildWorkbook';
import { ID_NUMBER } from '../../../test/support/payloads';
import { readWorkbook } from './readWorkbook';

const NOW = '2027-01-09T04:00:00.000Z';
const MANAGER = { orgId: randomUUID(), role: 'manager' };
const CLEAN_DATA = buildSheetData([buildOccupiedRow(), buildVacantRow({ Room: '102' })]);
const [HEADERS, OCCUPIED_CELLS, VACANT_CELLS] = CLEAN_DATA;

/** Plans an import into an empty organisation. Ids are sequential, so that two plans can be compared. */
async function planSheets(dataBySheetName) {
  let idCount = 0;
  const context = {
    member: MANAGER,
    timeZone: 'Asia/Shanghai',
    now: NOW,
    createId: () => `id-${++idCount}`,
    yieldAfterTimeSlice: async () => {},
  };
  const sheets = await readWorkbook(await buildWorkbookFromSheets(dataBySheetName));
  return planLedgerImport(sheets, createEmptyRecordSet(), context);
}

function planRows(rows) {
  return planSheets({ Sheet1: buildSheetData(rows) });
}

async function expectCleanResult({ report, changes }) {
  expect(report.errors).toEqual([]);
  expect(changes).toEqual((await planSheets({ Sheet1: CLEAN_DATA })).changes);
}

describe('layouts', () => {
  // prettier-ignore
  const chineseHeaders = [
    '小区名称', '城市', '楼栋', '楼层', '房 号', '月租金\n（元）', '租客姓名', '联系电话', '身份证号', '起租日期', '到期日期', '押金(元)',
  ];

  it.each([
    ['Chinese headers', [chineseHeaders, OCCUPIED_CELLS, VACANT_CELLS]],
    ['upper-case headers', [HEADERS.map((header) => header.toUpperCase()), OCCUPIED_CELLS, VACANT_CELLS]],
    ['columns in another order', CLEAN_DATA.map((cells) => cells.toReversed())],
    ['an extra column', CLEAN_DATA.map((cells, index) => [index === 0 ? '序号' : index, ...cells])],
    ['a title above the header', [[{ value: '2027年租赁台账', columnSpan: 3 }, null, null], [], ...CLEAN_DATA]],
    ['empty rows', [HEADERS, [], OCCUPIED_CELLS, [' '], VACANT_CELLS, []]],
    ['a repeated header', [HEADERS, OCCUPIED_CELLS, HEADERS, VACANT_CELLS]],
    ['a second table with other columns', [HEADERS, OCCUPIED_CELLS, HEADERS.toReversed(), VACANT_CELLS.toReversed()]],
    ['a totals row', [...CLEAN_DATA, ['合计', null, null, null, 2, 6000]]],
    ['a second note column', [[...HEADERS, 'Note', 'Remarks'], OCCUPIED_CELLS, VACANT_CELLS]],
    [
      'a full stop after a name',
      buildSheetData([buildOccupiedRow(), buildVacantRow({ Building: 'Building A.', Room: '102' })]),
    ],
    ['a footnote', [...CLEAN_DATA, ['Checked by Lin Wei']]],
    [
      'merged community and building cells',
      buildSheetData([
        buildOccupiedRow({
          Community: { value: 'Maple Court', rowSpan: 2 },
          Building: { value: 'Building A', rowSpan: 2 },
        }),
        buildVacantRow({ Community: null, Building: null, Room: '102' }),
      ]),
    ],
    [
      'a header of two rows',
      [
        HEADERS.map((value) => (value.endsWith('date') ? 'Lease' : { value, rowSpan: 2 })),
        HEADERS.map((value) => (value.endsWith('date') ? value : null)),
        OCCUPIED_CELLS,
        VACANT_CELLS,
      ],
    ],
  ])('reads %s like a clean file', async (_name, data) => {
    await expectCleanResult(await planSheets({ Sheet1: data }));
  });

  it('reads rooms that are spread over several sheets', async () => {
    await expectCleanResult(await planSheets({ East: [HEADERS, OCCUPIED_CELLS], West: [HEADERS, VACANT_CELLS] }));
  });

  it('names a sheet that it does not read', async () => {
    const { report } = await planSheets({ Cover: [['Anju Apartments']], Ledger: CLEAN_DATA });

    expect(report).toMatchObject({ sheetNames: ['Ledger'], ignoredSheetNames: ['Cover'] });
  });

  it('names a column in another unit instead of reading it', async () => {
    const { report } = await planRows([buildVacantRow({ '押金（万元）': 1 })]);

    expect(report.ignoredHeaders).toEqual(['押金（万元）']);
  });

  it('lists a totals row as skipped', async () => {
    const { report } = await planSheets({ Sheet1: [...CLEAN_DATA, ['Total', null, null, null, 2, 6000]] });

    expect(report.skippedRows).toMatchObject([{ rowNumber: 4, reason: 'totals_row' }]);
  });

  it('reports a workbook without a header', async () => {
    const { report } = await planSheets({ Sheet1: [OCCUPIED_CELLS] });

    expect(report.errors).toMatchObject([{ cause: 'missing_header' }]);
  });

  it('reports a missing column once, at the header', async () => {
    const { report } = await planSheets({ Sheet1: [['Title'], ...CLEAN_DATA.map((cells) => cells.slice(1))] });

    expect(report.errors).toMatchObject([{ rowNumber: 2, column: 'community', cause: 'missing_column' }]);
  });

  it('reports two columns for one field', async () => {
    const { report } = await planRows([buildVacantRow({ 租金: 2800 })]);

    expect(report.errors).toMatchObject([{ rowNumber: 1, columnLetter: 'G', cause: 'duplicate_column' }]);
  });

  it('reports a duplicate room with the row that has it first', async () => {
    const { report } = await planRows([buildVacantRow({ Room: '10a' }), buildVacantRow({ Room: '１０A' })]);

    expect(report.errors).toMatchObject([{ rowNumber: 3, cause: 'duplicate_room', firstRow: { rowNumber: 2 } }]);
  });

  it('addresses each error as the spreadsheet does', async () => {
    const data = buildSheetData([buildOccupiedRow({ Phone: '123', Deposit: 'paid' })]);

    const { report } = await planSheets({ 台账: [['Title'], [], ...data] });

    expect(report.errors).toEqual([
      { sheetName: '台账', rowNumber: 4, column: 'phone', columnLetter: 'H', value: '123', cause: 'invalid_phone' },
      { sheetName: '台账', rowNumber: 4, column: 'deposit', columnLetter: 'L', value: 'paid', cause: 'invalid_amount' },
    ]);
  });
});

describe('cells', () => {
  it.each([
    ['Start date', new Date('2027-01-09')],
    ['Start date', new Date('2027-01-09T23:30Z')],
    ['Start date', '2027/1/9'],
    ['Start date', '2027.1.9'],
    ['Start date', '2027年1月9日'],
    ['Start date', '２０２７－０１－０９'],
    ['Start date', '2027-01-09 00:00:00'],
    ['Start date', 20270109],
    ['Start date', '9 Jan 2027'],
    ['Start date', 'January 9, 2027'],
    ['Monthly rent', '¥3,000'],
    ['Monthly rent', '￥3000.00'],
    ['Monthly rent', '3000元'],
    ['Monthly rent', '3000元/月'],
    ['Monthly rent', 'RMB 3,000'],
    ['Monthly rent', 2999.9999999999995],
    ['Phone', 13800138000],
    ['Phone', '+86 138-0013-8000'],
    ['ID number', '110105 19491231 002x'],
    ['Room', 101],
    ['Floor', '1层'],
    ['Floor', null],
    ['City', null],
    ['Status', '已租'],
    ['Occupants', '1人'],
  ])('reads %s %j like a clean file', async (header, value) => {
    await expectCleanResult(await planRows([buildOccupiedRow({ [header]: value }), buildVacantRow({ Room: '102' })]));
  });

  it.each(['25/12/2027', '12/25/2027'])('reads the date %s, whose order is certain', async (text) => {
    const { changes } = await planRows([buildOccupiedRow({ 'End date': text })]);

    expect(changes.created.tenancies).toMatchObject([{ endDate: '2027-12-25' }]);
  });

  it.each(
    [
      ['Start date', '01/09/2027', 'ambiguous_date'],
      ['Start date', '27.1.9', 'ambiguous_date'],
      ['Start date', '2027-02-30', 'unreadable_date'],
      ['Start date', '1月9日', 'unreadable_date'],
      ['Start date', 2027.1, 'unreadable_date'],
      ['Start date', null, 'missing_value'],
      ['End date', '2027-01-09', 'end_not_after_start'],
      ['End date', '2030-01-10', 'lease_too_long'],
      ['ID number', 110105194912310000, 'rounded_number'],
      ['ID number', '1.10105E+17', 'rounded_number'],
      ['ID number', ID_NUMBER.slice(1), 'invalid_resident_id'],
      ['Monthly rent', '3.000', 'invalid_amount'],
      ['Monthly rent', '12,50', 'invalid_amount'],
      ['Monthly rent', '$3,000', 'invalid_amount'],
      ['Monthly rent', -1, 'invalid_amount'],
      ['Monthly rent', 10_000_001, 'amount_too_large'],
      ['Room', new Date('2027-03-01'), 'unexpected_date'],
      ['Room', null, 'missing_value'],
      ['Community', null, 'missing_value'],
      ['Tenant', null, 'missing_value'],
      ['Tenant', 'x'.repeat(101), 'name_too_long'],
      ['Tenant', '空置', 'status_conflict'],
      ['Note', 'x '.repeat(1001), 'note_too_long'],
      ['Floor', 0, 'invalid_floor'],
      ['Occupants', 11, 'invalid_occupants'],
      ['Area (m²)', 'large', 'invalid_area'],
      ['Status', 'Vacant', 'status_conflict'],
      ['Status', '已退租', 'unknown_status'],
      ['Document type', 'Library card', 'unknown_document_type'],
      ['Earlier terms', 'renewed twice', 'invalid_previous_terms'],
      ['Earlier terms', '2026-01-01 ~ 2026-12-31 ¥2,800', 'invalid_previous_terms'],
    ].map(([header, value, cause]) => ({ header, value, cause })),
  )('reports $header $value as $cause', async ({ header, value, cause }) => {
    const { report } = await planRows([buildOccupiedRow({ [header]: value })]);

    expect(report.errors).toMatchObject([{ rowNumber: 2, cause }]);
  });

  it('reports a rent that is merged across two rooms', async () => {
    const { report } = await planRows([
      buildOccupiedRow({ 'Monthly rent': { value: 6000, rowSpan: 2 } }),
      buildOccupiedRow({ Room: '102', 'Monthly rent': null }),
    ]);

    expect(report.errors).toMatchObject([{ rowNumber: 3, column: 'rent', cause: 'merged_amount' }]);
  });

  it.each(['空置', '-', '/', '无'])('reads the tenant %s as a vacant room', async (text) => {
    await expectCleanResult(
      await planRows([buildOccupiedRow(), buildVacantRow({ Room: '102', Tenant: text, Phone: '-' })]),
    );
  });
});

describe('values that a ledger leaves out', () => {
  it('derives the floor from the room number, with a warning', async () => {
    const { report, changes } = await planRows([{ Community: 'Maple Court', Building: 'A', Room: '1203' }]);

    expect(changes.created).toMatchObject({ buildings: [{ floors: 12 }], rooms: [{ floor: 12 }] });
    expect(report.warnings).toMatchObject([{ kind: 'derivedFloor' }]);
  });

  it('reports a room number that gives no floor', async () => {
    const { report } = await planRows([{ Community: 'Maple Court', Building: 'A', Room: '12' }]);

    expect(report.errors).toMatchObject([{ rowNumber: 2, column: 'floor', cause: 'unknown_floor' }]);
  });

  it('imports a tenant without ID number and phone as incomplete', async () => {
    const { report, changes } = await planRows([buildOccupiedRow({ Phone: null, 'ID number': null })]);

    expect(changes.created.tenants).toMatchObject([{ phone: null, idNumberLastFour: null }]);
    expect(report.warnings).toMatchObject([{ kind: 'incompleteTenant' }]);
  });

  it.each([
    ['missingDeposit', { Deposit: null }],
    ['wrongCheckCharacter', { 'ID number': '110105194912310000' }],
    ['overdueLease', { 'Start date': '2026-01-01', 'End date': '2026-12-31' }],
  ])('warns about %s', async (kind, overrides) => {
    const { report } = await planRows([buildOccupiedRow(overrides)]);

    expect(report.warnings).toMatchObject([{ kind, rowCount: 1, firstRows: [{ rowNumber: 2 }] }]);
  });

  it('accepts a lease that began long ago', async () => {
    const { changes } = await planRows([buildOccupiedRow({ 'Start date': '2015-03-01' })]);

    expect(changes.created.tenancies).toMatchObject([{ startDate: '2015-03-01', endDate: '2028-01-08' }]);
  });

  it('reads a passport number without a document type', async () => {
    const { changes } = await planRows([buildOccupiedRow({ 'ID number': 'E12345678' })]);

    expect(changes.created.tenants).toMatchObject([{ documentType: 'other' }]);
  });

  it('makes a building of each entrance', async () => {
    const { changes } = await planRows(
      ['1单元', '2单元'].map((entrance) => buildVacantRow({ Building: '3栋', 单元: entrance })),
    );

    expect(changes.created.buildings).toMatchObject([{ name: '3栋 1单元' }, { name: '3栋 2单元' }]);
  });

  it('keeps communities of one name in two cities apart', async () => {
    const { changes } = await planRows([buildVacantRow(), buildVacantRow({ City: 'Suzhou' })]);

    expect(changes.created.communities).toMatchObject([{ city: 'Hangzhou' }, { city: 'Suzhou' }]);
  });
});
