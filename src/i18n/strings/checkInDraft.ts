import { defineStrings } from '../defineStrings';

export const checkInDraft = defineStrings({
  en: { restored: 'Your check-in is as you left it' },
  zh: { restored: '已恢复未完成的入住信息' },
});
