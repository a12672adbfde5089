import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { PAGE_MARGINS } from './print';

function newFile(name) {
  const file = new File(Paths.cache, name);
  if (file.exists) file.delete();
  return file;
}

export async function shareText(message) {
  await Share.share({ message });
  return 'shared';
}

/** `contents` is text or bytes. */
export async function shareCsv(name, contents) {
  const file = newFile(name);
  file.write(contents);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

export async function sharePdf(name, html) {
  const { uri } = await printToFileAsync({ html, margins: PAGE_MARGINS });
  const file = newFile(name);
  await new File(uri).move(file);
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

/** Exports hold guest data. They stay until sign-out, since another app may still be reading one. */
export function forgetSharedFiles() {
  for (const file of Paths.cache.list()) if (/\.(csv|pdf)$/.test(file.name)) file.delete();
}
