import { defineStrings } from '../defineStrings';

export const tenants = defineStrings({ en: {}, zh: {} });
