import Clipboard from '@react-native-clipboard/clipboard';
import {Share} from 'react-native';

export async function copyText(text: string) {
  Clipboard.setString(text);
}

/** Opens the system's share sheet; null where there is none. */
export const shareText: ((text: string) => Promise<unknown>) | null = text =>
  Share.share({message: text});
