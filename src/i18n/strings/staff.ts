import { defineStrings } from '../defineStrings';

export const staff = defineStrings({ en: {}, zh: {} });
