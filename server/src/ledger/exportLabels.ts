import type {
  CredentialState,
  CredentialType,
  RepairCategory,
  RepairPriority,
  RepairStatus,
  Tenancy,
} from '@lintel/domain';

import type { Label } from './outputCells';

/** The headers of the sheets that an import does not read. */
export const EXPORT_HEADERS = {
  status: { en: 'Status', zh: '状态' },
  checkInMeterNote: { en: 'Meters at check-in', zh: '入住抄表' },
  movedOutAt: { en: 'Move-out date', zh: '退租日期' },
  depositDeduction: { en: 'Deduction', zh: '押金扣除' },
  deductionReason: { en: 'Deduction reason', zh: '扣除原因' },
  meterNote: { en: 'Meters at move-out', zh: '退租抄表' },
  holderName: { en: 'Holder', zh: '持有人' },
  type: { en: 'Type', zh: '类型' },
  validFrom: { en: 'Valid from', zh: '生效时间' },
  validTo: { en: 'Expires', zh: '失效时间' },
  revokedAt: { en: 'Revoked', zh: '收回时间' },
  createdAt: { en: 'Reported', zh: '报修时间' },
  reportedBy: { en: 'Reported by', zh: '报修人' },
  category: { en: 'Category', zh: '类别' },
  priority: { en: 'Priority', zh: '优先级' },
  description: { en: 'Description', zh: '问题描述' },
  assignee: { en: 'Assignee', zh: '负责人' },
  cost: { en: 'Cost', zh: '费用' },
} satisfies Record<string, Label>;

export const TENANCY_STATUS_LABELS: Record<Tenancy['status'], Label> = {
  active: { en: 'Current', zh: '在租' },
  ended: { en: 'Moved out', zh: '已退租' },
};

export const CREDENTIAL_TYPE_LABELS: Record<CredentialType | 'visitor', Label> = {
  passcode: { en: 'Passcode', zh: '开门密码' },
  fingerprint: { en: 'Fingerprint', zh: '指纹' },
  face: { en: 'Face', zh: '人脸' },
  visitor: { en: 'Visitor passcode', zh: '访客密码' },
};

export const CREDENTIAL_STATE_LABELS: Record<CredentialState | 'expired', Label> = {
  pending: { en: 'Pending', zh: '下发中' },
  enrolling: { en: 'Enrolling', zh: '待录入' },
  active: { en: 'Active', zh: '已生效' },
  expired: { en: 'Expired', zh: '已过期' },
  failed: { en: 'Failed', zh: '失败' },
  revoking: { en: 'Revoking', zh: '收回中' },
  revoked: { en: 'Revoked', zh: '已收回' },
};

export const REPAIR_CATEGORY_LABELS: Record<RepairCategory, Label> = {
  plumbing: { en: 'Plumbing', zh: '水暖' },
  electrical: { en: 'Electrical', zh: '电路' },
  door_lock: { en: 'Door lock', zh: '门锁' },
  appliance: { en: 'Appliance', zh: '家电' },
  other: { en: 'Other', zh: '其他' },
};

export const REPAIR_PRIORITY_LABELS: Record<RepairPriority, Label> = {
  low: { en: 'Low', zh: '不急' },
  normal: { en: 'Normal', zh: '普通' },
  urgent: { en: 'Urgent', zh: '紧急' },
};

export const REPAIR_STATUS_LABELS: Record<RepairStatus, Label> = {
  open: { en: 'Open', zh: '待派单' },
  assigned: { en: 'Assigned', zh: '已派单' },
  in_progress: { en: 'In progress', zh: '维修中' },
  done: { en: 'Done', zh: '已完成' },
  closed: { en: 'Closed', zh: '已关闭' },
  cancelled: { en: 'Cancelled', zh: '已取消' },
};
