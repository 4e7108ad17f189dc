import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { safeFileName, type TextDocument } from './documents';

/** `shared` means that the share sheet was shown: Android does not tell whether anything was sent. */
export async function shareText(text: string): Promise<'shared' | 'copied'> {
  await Share.share({ message: text });
  return 'shared';
}

export async function shareFile({ fileName, mimeType, text }: TextDocument): Promise<void> {
  const file = new File(Paths.cache, safeFileName(fileName));
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}
