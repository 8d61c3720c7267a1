import { defineStrings } from '../defineStrings';

export const dashboard = defineStrings({
  en: {
    account: 'Staff and settings',
    occupancy: 'Occupancy',
    occupiedRooms: '{{occupied}} of {{total}} rooms',
    openRepairs: 'Open repairs',
    failedToSync: 'Failed to sync',
  },
  zh: {
    account: '员工与设置',
    occupancy: '入住率',
    occupiedRooms: '{{occupied}} / {{total}} 间',
    openRepairs: '待处理维修',
    failedToSync: '同步失败',
  },
});
