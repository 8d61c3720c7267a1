const NAME_PARTS = {
  en: {
    familyNames: 'Li Wang Zhang Liu Chen Yang Zhao Huang Zhou Wu Xu Sun Ma Zhu Hu Guo He Lin Gao'.split(' '),
    givenNames: 'Na Wei Jing Lei Min Yang Juan Tao Yue Hao Fei Bo Rui Qi Mei Ke Hang Yu Tong Ping Xue Kun Yi'.split(
      ' ',
    ),
    separator: ' ',
  },
  zh: {
    familyNames: [...'李王张刘陈杨赵黄周吴徐孙马朱胡郭何林高'],
    givenNames: '娜 伟 静 磊 敏 洋 娟 涛 悦 浩然 子涵 博文 思远 雨桐 梅 嘉怡 航 宇轩 婷 建平 雪 志强 一鸣'.split(' '),
    separator: '',
  },
};

/** An invented person, different for each `index`. */
export function createSamplePerson(index: number, language: keyof typeof NAME_PARTS) {
  const { familyNames, givenNames, separator } = NAME_PARTS[language];
  const digits = String((index + 1) * 7_654_321)
    .padStart(8, '0')
    .slice(-8);
  return {
    name: [familyNames[index % familyNames.length], givenNames[(index * 5) % givenNames.length]].join(separator),
    phone: `139${digits}`,
    idNumber: `330106${1975 + (index % 28)}0615${digits.slice(0, 4)}`,
  };
}
