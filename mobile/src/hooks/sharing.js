import { setStringAsync } from 'expo-clipboard';
import { shareText } from '@/platform/share';
import { toast } from './feedback';

export async function share(text) {
  if ((await shareText(text)) === 'copied') toast('Copied');
}

export async function copy(text) {
  await setStringAsync(text);
  toast('Copied');
}
