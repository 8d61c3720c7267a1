import { getTextKey, indexSpellings, type Spellings } from './sheet';

// prettier-ignore
export const LEDGER_HEADERS = {
  community: { en: 'Community', zh: '小区', aliases: [
    'Community name', 'Property', 'Property name', 'Estate', '小区名称', '小区名', '社区', '楼盘', '项目', '项目名称', '公寓名称',
  ] },
  city: { en: 'City', zh: '城市', aliases: ['所在城市'] },
  address: { en: 'Address', zh: '地址', aliases: ['Community address', '小区地址', '详细地址'] },
  building: { en: 'Building', zh: '楼栋', aliases: [
    'Building name', 'Building no', 'Building number', 'Block', '楼栋号', '楼栋名称', '楼号', '栋', '栋号', '幢', '幢号', '楼座',
  ] },
  entrance: { en: 'Entrance', zh: '单元', aliases: ['单元号'] },
  buildingFloors: { en: 'Floors in building', zh: '总楼层', aliases: ['Total floors', '总层数'] },
  floor: { en: 'Floor', zh: '楼层', aliases: ['Floor no', 'Floor number', '层', '所在楼层'] },
  room: { en: 'Room', zh: '房号', aliases: [
    'Room no', 'Room number', 'Unit', 'Unit no', 'Unit number', '房间', '房间号', '房间编号', '门牌号', '室号',
  ] },
  area: { en: 'Area (m²)', zh: '面积（m²）', aliases: ['Area m2', '建筑面积', '房间面积', '房屋面积'] },
  listedRent: { en: 'Listed rent', zh: '挂牌租金', aliases: ['Asking rent', '挂牌价'] },
  status: { en: 'Status', zh: '房间状态', aliases: ['Room status', '状态', '房态', '出租状态'] },
  tenantName: { en: 'Tenant', zh: '租客姓名', aliases: [
    'Tenant name', 'Name', 'Full name', '租客', '姓名', '租户', '租户姓名', '承租人', '住户', '住户姓名', '房客',
  ] },
  phone: { en: 'Phone', zh: '手机号', aliases: [
    'Phone no', 'Phone number', 'Mobile', 'Mobile number', 'Tel', 'Telephone', 'Tenant phone',
    '手机', '手机号码', '电话', '电话号码', '联系电话', '联系方式', '租客电话',
  ] },
  documentType: { en: 'Document type', zh: '证件类型', aliases: ['ID type', '证件类别'] },
  idNumber: { en: 'ID number', zh: '证件号码', aliases: [
    'ID no', 'ID card', 'ID card number', 'Resident ID', 'Document number', '证件号', '身份证', '身份证号', '身份证号码',
  ] },
  occupants: { en: 'Occupants', zh: '入住人数', aliases: ['Headcount', '人数', '居住人数'] },
  startDate: { en: 'Start date', zh: '起租日', aliases: [
    'Start', 'Lease start', 'Lease start date', 'Move-in date', 'Check-in date',
    '起租日期', '起租时间', '开始', '开始日期', '开始时间', '起始日期', '租期开始', '合同开始日期', '入住日期', '入住时间',
  ] },
  endDate: { en: 'End date', zh: '到期日', aliases: [
    'End', 'Lease end', 'Lease end date', 'Expiry date',
    '到期日期', '到期时间', '结束', '结束日期', '结束时间', '截止日期', '终止日期', '租期结束', '合同结束日期', '合同到期日',
  ] },
  rent: { en: 'Monthly rent', zh: '月租金', aliases: ['Rent', 'Rent per month', 'Rent monthly', '租金', '月租', '房租'] },
  deposit: { en: 'Deposit', zh: '押金', aliases: ['Security deposit', '保证金'] },
  previousTerms: { en: 'Earlier terms', zh: '历史租期', aliases: [] },
  note: { en: 'Note', zh: '备注', aliases: ['Notes', 'Remark', 'Remarks', 'Comments'] },
} satisfies Record<string, Spellings>;

export type LedgerColumn = keyof typeof LEDGER_HEADERS;

/** Only Lintel's own units: `Rent (yearly)` and `租金（万元）` must not be read as yuan a month. */
const HEADER_SUFFIX = /[(/]((元|¥|rmb|cny|yuan)(\/(月|month))?|m2|sqm|平方米|平米|人|必填|选填|required|optional)\)?$/;

function getHeaderKey(header: string): string {
  return getTextKey(header)
    .replace(/[*_.:#-]/g, '')
    .replace(HEADER_SUFFIX, '');
}

const COLUMNS_BY_HEADER_KEY = indexSpellings(LEDGER_HEADERS, getHeaderKey);

export function findColumn(header: string): LedgerColumn | undefined {
  return COLUMNS_BY_HEADER_KEY.get(getHeaderKey(header));
}
