export const FONT_COPYRIGHTS = [
  'Noto Serif JP © 2017–2024 Adobe',
  'Noto Sans JP © 2014–2021 Adobe, with Reserved Font Name ‘Source’',
  'Outfit © 2021 The Outfit Project Authors',
];
