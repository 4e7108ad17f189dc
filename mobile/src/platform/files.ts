import { refuseLargeFile } from '@dairy/domain';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** Null when the user cancels. A file over the limit is refused before it is read. */
export async function pickFile(): Promise<{ name: string; bytes: Uint8Array } | null> {
  // No filter by type: phones and chat apps label CSV files in too many ways.
  const { assets } = await getDocumentAsync({ base64: false });
  const picked = assets?.[0];
  if (!picked) return null;
  // A browser hands over the file itself, a phone the address of a copy.
  const file = picked.file ?? new File(picked.uri);
  refuseLargeFile(file.size);
  return { name: picked.name, bytes: new Uint8Array(await file.arrayBuffer()) };
}
