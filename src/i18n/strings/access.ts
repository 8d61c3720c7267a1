import { defineStrings } from '../defineStrings';

export const access = defineStrings({ en: {}, zh: {} });
