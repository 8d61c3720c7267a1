import { defineStrings } from '../defineStrings';

export const repairs = defineStrings({ en: {}, zh: {} });
