// index.html links the fonts, so that a browser fetches only the alphabets that it has to show.
export const fontFiles = {};

export const fonts = {
  regular: { fontFamily: '"IBM Plex Sans", sans-serif', fontWeight: '400' },
  bold: { fontFamily: '"IBM Plex Sans", sans-serif', fontWeight: '700' },
  mono: { fontFamily: '"JetBrains Mono", monospace', fontWeight: '700' },
};
