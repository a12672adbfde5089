import { setStringAsync } from 'expo-clipboard';

/** Most desktop browsers have no share sheet, so there the text is copied. */
export async function shareText(text) {
  try {
    await navigator.share({ text });
  } catch (error) {
    if (error.name !== 'AbortError') return setStringAsync(text).then(() => 'copied');
  }
  return 'shared';
}

export async function shareCsv(name, contents) {
  const href = URL.createObjectURL(new Blob([contents], { type: 'text/csv' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

// A browser makes a PDF from its print dialog.
export const sharePdf = null;

// Downloads are the person's own files.
export const forgetSharedFiles = () => {};
