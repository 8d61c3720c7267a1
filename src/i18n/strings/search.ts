import { defineStrings } from '../defineStrings';

export const search = defineStrings({
  en: {
    title: 'Search',
    placeholder: 'Room, tenant or phone',
    prompt: 'Find a room or a person',
    promptMessage: 'Type a room such as 301 or A-301, a name, or any part of a phone number. It works offline too.',
    noResultsMessage: 'Check the spelling, or try the last four digits of the phone number.',
    resultCount_one: '1 result',
    resultCount_other: '{{count}} results',
  },
  zh: {
    title: '搜索',
    placeholder: '搜索房号、姓名或手机号',
    prompt: '找房间，找住户',
    promptMessage: '输入房号（如 301、2栋301）、姓名或手机号中的任意几位，离线也能搜索。',
    noResultsMessage: '请检查输入，或试试手机号后四位。',
    resultCount_one: '1 条结果',
    resultCount_other: '{{count}} 条结果',
  },
});
