import { getDocumentAsync } from 'expo-document-picker';

export async function pickFile(check) {
  const type = ['.csv', '.tsv', '.txt', '.xlsx'];
  const [asset] = (await getDocumentAsync({ type, base64: false })).assets ?? [];
  if (!asset) return null;
  check(asset.size);
  return { name: asset.name, bytes: new Uint8Array(await asset.file.arrayBuffer()) };
}
