import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** Gives `{ name, bytes }`, or null if nothing was chosen. `check(size)` may refuse it unread. */
export async function pickFile(check) {
  // Any type, since Android's providers do not agree on that of a CSV file.
  const [asset] = (await getDocumentAsync()).assets ?? [];
  if (!asset) return null;
  const copy = new File(asset.uri);
  try {
    check(asset.size);
    return { name: asset.name, bytes: await copy.bytes() };
  } finally {
    // The picker's copy would keep guest data on the phone after signing out.
    copy.delete();
  }
}
