/** One feature's texts. The compiler checks that Chinese has the same keys as English. */
export function defineStrings<Strings>(strings: { en: Strings; zh: NoInfer<Strings> }) {
  return strings;
}
