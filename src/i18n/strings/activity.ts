import { defineStrings } from '../defineStrings';

export const activity = defineStrings({ en: {}, zh: {} });
