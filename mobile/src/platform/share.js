import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export async function shareText(message) {
  await Share.share({ message });
  return 'shared';
}

export async function shareCsv(name, bytes) {
  const file = new File(Paths.cache, name);
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

/** Exports hold guest data. They stay until sign-out, since another app may still be reading one. */
export function forgetSharedFiles() {
  for (const file of Paths.cache.list()) if (file.name.endsWith('.csv')) file.delete();
}
