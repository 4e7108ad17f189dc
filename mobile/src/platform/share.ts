import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { contentOf, safeFileName, type FileDocument } from './documents';

/** `shared` means that the share sheet was shown: Android does not tell whether anything was sent. */
export async function shareText(text: string): Promise<'shared' | 'copied'> {
  await Share.share({ message: text });
  return 'shared';
}

export async function shareFile(shared: FileDocument): Promise<void> {
  const { fileName, mimeType } = shared;
  const file = new File(Paths.cache, safeFileName(fileName));
  file.create({ overwrite: true });
  file.write(contentOf(shared));
  await shareAsync(file.uri, { mimeType });
}
