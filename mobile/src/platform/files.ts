import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** Null when the user cancels. A file over the limit is refused before it is read. */
export async function pickTextFile(maxBytes: number): Promise<{ name: string; text: string } | null> {
  // No filter by type: phones and chat apps label CSV files in too many ways.
  const { assets } = await getDocumentAsync({ base64: false });
  const picked = assets?.[0];
  if (!picked) return null;
  // A browser hands over the file itself, a phone the address of a copy.
  const file = picked.file ?? new File(picked.uri);
  if (file.size > maxBytes) {
    throw new Error(
      `${picked.name} is too large. The limit is ${Math.floor(maxBytes / 1000).toLocaleString('en-IN')} kB.`,
    );
  }
  return { name: picked.name, text: await file.text() };
}
