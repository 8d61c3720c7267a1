import { defineStrings } from '../defineStrings';

export const ledger = defineStrings({ en: {}, zh: {} });
