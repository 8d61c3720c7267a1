import { defineStrings } from '../defineStrings';

/** `date` and `shortDate` are dayjs format strings. U+00A0 is a no-break space, which keeps a date on one line. */
export const formats = defineStrings({
  en: {
    locale: 'en-GB',
    date: 'D\u00A0MMM\u00A0YYYY',
    shortDate: 'D\u00A0MMM',
    dateTime: '{{date}}, {{time}}',
    justNow: 'just now',
    minutesAgo: '{{count}} min ago',
    hoursAgo: '{{count}} h ago',
    daysAgo_one: '1 day ago',
    daysAgo_other: '{{count}} days ago',
  },
  zh: {
    locale: 'zh-Hans-CN',
    date: 'YYYY年M月D日',
    shortDate: 'M月D日',
    dateTime: '{{date}} {{time}}',
    justNow: '刚刚',
    minutesAgo: '{{count}} 分钟前',
    hoursAgo: '{{count}} 小时前',
    daysAgo_one: '1 天前',
    daysAgo_other: '{{count}} 天前',
  },
});
