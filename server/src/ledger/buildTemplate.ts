import { type Language, LEDGER_HEADERS, LEDGER_SHEET_NAMES, type LedgerColumn } from '@lintel/domain';

import { createWorkbookWriter, type OutputColumn } from './createWorkbookWriter';
import { AMOUNT_STYLE, buildTextCell, type CellStyle, DATE_STYLE, type Label, TEXT_STYLE } from './outputCells';

const REQUIRED = { en: 'Required', zh: '必填' };
const REQUIRED_WITH_TENANT = { en: 'Required with a tenant', zh: '有租客时必填' };
const OPTIONAL = { en: 'Optional', zh: '选填' };

interface TemplateColumn {
  column: LedgerColumn;
  /** Formats the whole column, so that Excel does not round an ID number as it is typed. */
  style?: CellStyle;
  requirement: Label;
  hint: Label;
}

// prettier-ignore
const TEMPLATE_COLUMNS: TemplateColumn[] = [
  { column: 'community', style: TEXT_STYLE, requirement: REQUIRED,
    hint: { en: 'Maple Court. Cells may be merged down the column.', zh: '如：枫林苑。可以纵向合并单元格。' } },
  { column: 'city', style: TEXT_STYLE, requirement: OPTIONAL,
    hint: { en: 'Hangzhou. Once for each community is enough.', zh: '如：杭州。每个小区填一次即可。' } },
  { column: 'building', style: TEXT_STYLE, requirement: REQUIRED,
    hint: { en: 'Building A. Cells may be merged down the column.', zh: '如：1栋。可以纵向合并单元格。' } },
  { column: 'room', style: TEXT_STYLE, requirement: REQUIRED,
    hint: { en: '301. One row for each room, vacant ones included.', zh: '如：301。每个房间一行，空置房也要填。' } },
  { column: 'floor', requirement: OPTIONAL,
    hint: { en: 'If empty, room 301 is put on floor 3.', zh: '不填则按房号推算，301 即 3 层。' } },
  { column: 'area', requirement: OPTIONAL,
    hint: { en: '42.5', zh: '如：42.5' } },
  { column: 'status', style: TEXT_STYLE, requirement: OPTIONAL,
    hint: { en: 'Vacant, Occupied or Maintenance.', zh: '空置、已入住或维护中。' } },
  { column: 'tenantName', style: TEXT_STYLE, requirement: REQUIRED_WITH_TENANT,
    hint: { en: 'Li Na. Leave it empty for a vacant room.', zh: '如：李娜。空置房留空。' } },
  { column: 'phone', style: TEXT_STYLE, requirement: OPTIONAL,
    hint: { en: '13800138000. Start a foreign number with +.', zh: '如：13800138000。境外号码以 + 开头。' } },
  { column: 'documentType', style: TEXT_STYLE, requirement: OPTIONAL,
    hint: { en: 'Resident ID or Other document.', zh: '身份证或其他证件。' } },
  { column: 'idNumber', style: TEXT_STYLE, requirement: OPTIONAL,
    hint: { en: 'Keep the column formatted as Text, or Excel rounds the number.', zh: '请保持“文本”格式，否则 Excel 会把末几位变成 0。' } },
  { column: 'occupants', requirement: OPTIONAL,
    hint: { en: '1 to 10. If empty, 1.', zh: '1 到 10，不填为 1。' } },
  { column: 'startDate', style: DATE_STYLE, requirement: REQUIRED_WITH_TENANT,
    hint: { en: '2027-01-09, with the year first.', zh: '如：2027-01-09，年份在前。' } },
  { column: 'endDate', style: DATE_STYLE, requirement: REQUIRED_WITH_TENANT,
    hint: { en: 'The last day of the lease.', zh: '租期的最后一天。' } },
  { column: 'rent', style: AMOUNT_STYLE, requirement: REQUIRED_WITH_TENANT,
    hint: { en: '3000, in yuan.', zh: '如：3000，单位为元。' } },
  { column: 'deposit', style: AMOUNT_STYLE, requirement: OPTIONAL,
    hint: { en: 'In yuan. If empty, 0.', zh: '单位为元，不填为 0。' } },
  { column: 'note', style: TEXT_STYLE, requirement: OPTIONAL,
    hint: { en: 'A note about the tenant.', zh: '关于租客的备注。' } },
];

/** The examples are on a sheet of their own, so that none is imported by mistake. */
export async function buildTemplate(language: Language): Promise<Buffer> {
  const roomColumns = TEMPLATE_COLUMNS.map(({ column, style }) => ({
    header: LEDGER_HEADERS[column],
    width: column === 'idNumber' ? 22 : 16,
    emptyCellStyle: style,
    buildCell: () => null,
  }));
  const instructionColumns: OutputColumn<TemplateColumn>[] = [
    { header: { en: 'Column', zh: '列名' }, width: 18, buildCell: ({ column }) => LEDGER_HEADERS[column][language] },
    { header: { en: 'Needed?', zh: '是否必填' }, width: 24, buildCell: ({ requirement }) => requirement[language] },
    { header: { en: 'Example', zh: '填写示例' }, width: 64, buildCell: ({ hint }) => buildTextCell(hint[language]) },
  ];
  const writer = createWorkbookWriter(language);
  await writer.writeSheet({ name: LEDGER_SHEET_NAMES.rooms, columns: roomColumns }, []);
  await writer.writeSheet({ name: LEDGER_SHEET_NAMES.instructions, columns: instructionColumns }, TEMPLATE_COLUMNS);
  return writer.finishWorkbook();
}
