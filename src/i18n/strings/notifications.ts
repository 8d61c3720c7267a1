import { defineStrings } from '../defineStrings';

export const notifications = defineStrings({ en: {}, zh: {} });
