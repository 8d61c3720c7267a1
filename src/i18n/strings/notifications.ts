import { defineStrings } from '../defineStrings';

export const notifications = defineStrings({
  en: {
    title: 'Notifications',
    bellUnread: 'Notifications, {{count}} unread',
    unreadCount: '{{count}} unread',
    unread: 'New',
    markAllRead: 'Mark all as read',
    kind: { urgent: 'Urgent repair', assigned: 'Assigned to you', tenant_report: 'Tenant report' },
    urgentAssigned: 'Urgent repair for you',
    empty: 'No notifications',
    emptyMessage: 'Urgent repairs, your assignments and tenant reports appear here.',
  },
  zh: {
    title: '通知',
    bellUnread: '通知，{{count}} 条未读',
    unreadCount: '{{count}} 条未读',
    unread: '未读',
    markAllRead: '全部标为已读',
    kind: { urgent: '紧急报修', assigned: '有报修派给您', tenant_report: '租客提交了报修' },
    urgentAssigned: '有紧急报修派给您',
    empty: '暂无通知',
    emptyMessage: '有新的报修或派单时，会在此提醒。',
  },
});
