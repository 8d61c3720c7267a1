/* A phone draws neither synthetic bold on top of a bold font file nor a focus ring inside a field. */
* {
  font-synthesis: none;
}
input,
textarea {
  outline: none;
}
#root {
  max-width: 480px;
  margin: 0 auto;
}

/* A phone takes bold Chinese glyphs from its system font. A browser has to be told to. */
@font-face {
  font-family: Inter_600SemiBold;
  src: local('PingFang SC Semibold'), local('Noto Sans CJK SC Bold'), local('Microsoft YaHei Bold');
  unicode-range: U+3000-9FFF, U+FF00-FFEF;
}
@font-face {
  font-family: Poppins_600SemiBold;
  src: local('PingFang SC Semibold'), local('Noto Sans CJK SC Bold'), local('Microsoft YaHei Bold');
  unicode-range: U+3000-9FFF, U+FF00-FFEF;
}
