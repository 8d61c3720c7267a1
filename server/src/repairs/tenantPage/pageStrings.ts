import { type Language, LIMITS } from '@lintel/domain';

import { MAX_UPLOAD_MEGABYTES, PHOTOS_PER_REPORT } from '../tenantPhotos';

const en = {
  locale: 'en-GB',
  languageName: 'English',
  appName: 'Lintel',
  title: 'Report a repair',
  categoryLabel: 'What needs fixing?',
  category: {
    plumbing: 'Plumbing',
    electrical: 'Electrical',
    door_lock: 'Door lock',
    appliance: 'Appliance',
    other: 'Other',
  },
  descriptionLabel: 'Describe the problem',
  descriptionPlaceholder: 'What happened, where, and when can we come?',
  urgentLabel: 'This is urgent',
  urgentHint: 'A leak, no power, or a door that will not lock',
  photosLabel: 'Photos',
  photosHint: `Optional, up to ${PHOTOS_PER_REPORT}`,
  addPhoto: 'Add photo',
  removePhoto: 'Remove photo',
  notAPhoto: 'That file was not added, because it is not a photo we can read. Use JPEG, PNG or WebP.',
  submit: 'Send report',
  sending: 'Sending…',
  safetyHint: 'For a fire or a smell of gas, leave the room and call the emergency services first.',
  sent: 'Report sent',
  sentMessage: 'Open this link any time to check progress.',
  reportAnother: 'Report another',
  latestReport: 'Latest report',
  reports: 'Your reports',
  noReports: 'Nothing yet. What you send appears here with its progress.',
  status: {
    open: 'Received',
    assigned: 'Assigned',
    in_progress: 'Being fixed',
    done: 'Fixed',
    closed: 'Fixed',
    cancelled: 'Cancelled',
  },
  linkEnded: 'This link no longer works',
  unavailable: 'This page cannot open right now',
  connectionError: 'The report was not sent. Check your connection and try again.',
  errors: {
    not_found: 'It may be incomplete, or the tenancy has ended. Ask your property manager for a new one.',
    invalid_request: `Choose what needs fixing, and describe it in up to ${LIMITS.noteLength} characters.`,
    photo_invalid: 'One file is not a photo we can read. Use JPEG, PNG or WebP.',
    photo_too_large: `A photo can be at most ${MAX_UPLOAD_MEGABYTES} MB. Choose a smaller one.`,
    photo_limit_exceeded: `Add at most ${PHOTOS_PER_REPORT} photos.`,
    rate_limited: 'Too many tries. Try again later, or call your property manager.',
    internal_error: 'Something went wrong on our side. Try again in a moment.',
  },
};

export type PageStrings = typeof en;
export type PageErrorCode = keyof PageStrings['errors'];

const zh: PageStrings = {
  locale: 'zh-Hans-CN',
  languageName: '中文',
  appName: '门楣',
  title: '我要报修',
  categoryLabel: '哪里需要维修？',
  category: { plumbing: '水暖', electrical: '电路', door_lock: '门锁', appliance: '家电', other: '其他' },
  descriptionLabel: '问题描述',
  descriptionPlaceholder: '请说明问题、位置和方便上门的时间',
  urgentLabel: '情况紧急',
  urgentHint: '如漏水、停电、房门无法上锁',
  photosLabel: '照片',
  photosHint: `选填，最多 ${PHOTOS_PER_REPORT} 张`,
  addPhoto: '添加照片',
  removePhoto: '移除照片',
  notAPhoto: '该文件无法识别为照片，未能添加。请使用 JPEG、PNG 或 WebP 格式。',
  submit: '提交报修',
  sending: '正在提交…',
  safetyHint: '如遇火情或燃气泄漏，请先撤离并拨打紧急电话。',
  sent: '报修已提交',
  sentMessage: '随时打开此链接即可查看进度。',
  reportAnother: '继续报修',
  latestReport: '最近一次报修',
  reports: '我的报修',
  noReports: '还没有报修。提交后可在这里查看进度。',
  status: {
    open: '已收到',
    assigned: '已派单',
    in_progress: '维修中',
    done: '已修好',
    closed: '已修好',
    cancelled: '已取消',
  },
  linkEnded: '链接已失效',
  unavailable: '页面暂时无法打开',
  connectionError: '报修未能提交，请检查网络后重试。',
  errors: {
    not_found: '链接可能不完整，或租约已结束。请联系房东或管家获取新链接。',
    invalid_request: `请选择类别并填写问题描述，最多 ${LIMITS.noteLength} 个字。`,
    photo_invalid: '有文件无法识别为照片，请使用 JPEG、PNG 或 WebP 格式。',
    photo_too_large: `每张照片不能超过 ${MAX_UPLOAD_MEGABYTES} MB，请换一张。`,
    photo_limit_exceeded: `最多添加 ${PHOTOS_PER_REPORT} 张照片。`,
    rate_limited: '操作过于频繁，请稍后再试，或致电房东、管家。',
    internal_error: '服务器出现问题，请稍后重试。',
  },
};

export const PAGE_STRINGS: Record<Language, PageStrings> = { en, zh };

export function isPageErrorCode(errorCode: string): errorCode is PageErrorCode {
  return errorCode in en.errors;
}
