// The words that a workbook's cells and sheet tabs use.
import type { DocumentType, RoomStatus } from '../entities';
import { getTextKey, indexSpellings, type Spellings } from './sheet';

export const ROOM_STATUS_SPELLINGS: Record<RoomStatus, Spellings> = {
  vacant: { en: 'Vacant', zh: '空置', aliases: ['Empty', 'Available', '空', '空房', '空闲', '待租', '未租', '未出租'] },
  occupied: { en: 'Occupied', zh: '已入住', aliases: ['Rented', 'Let', 'Leased', '在租', '在住', '已租', '已出租'] },
  maintenance: { en: 'Maintenance', zh: '维护中', aliases: ['Under maintenance', '维护', '维修', '维修中', '装修中'] },
};

export const DOCUMENT_TYPE_SPELLINGS: Record<DocumentType, Spellings> = {
  resident_id: { en: 'Resident ID', zh: '身份证', aliases: ['resident_id', 'ID card', '居民身份证'] },
  other: { en: 'Other document', zh: '其他证件', aliases: ['Other', 'Passport', '其他', '护照', '回乡证', '台胞证'] },
};

export const LEDGER_SHEET_NAMES = {
  rooms: { en: 'Rooms', zh: '房间' },
  instructions: { en: 'Instructions', zh: '填写说明' },
  tenancies: { en: 'Tenancies', zh: '租约记录' },
  credentials: { en: 'Credentials', zh: '门禁记录' },
  repairs: { en: 'Repairs', zh: '维修记录' },
};

/** The other sheets of a template or an export name rooms too, but are not lists of rooms. */
export function isReferenceSheetName(name: string): boolean {
  const { rooms, ...referenceSheetNames } = LEDGER_SHEET_NAMES;
  return Object.values(referenceSheetNames).some(({ en, zh }) => name === en || name === zh);
}

/** True for what people type in place of leaving a cell empty. */
export function isPlaceholder(text: string): boolean {
  return /^([-–—/\\]+|n\/a|none|无|暂无)$/.test(getTextKey(text));
}

export function isTotalsLabel(text: string): boolean {
  return /(^(sub|grand)?totals?|^sum|合计|小计|总计|汇总):?$/.test(getTextKey(text));
}

const ROOM_STATUSES_BY_KEY = indexSpellings(ROOM_STATUS_SPELLINGS);

export function isVacancyLabel(text: string): boolean {
  return ROOM_STATUSES_BY_KEY.get(getTextKey(text)) === 'vacant';
}
