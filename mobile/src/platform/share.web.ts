import { contentOf, safeFileName, type FileDocument } from './documents';

export async function shareText(text: string): Promise<'shared' | 'copied'> {
  if (navigator.share) {
    await navigator.share({ text }).catch((error: Error) => {
      // Closing the share sheet is no failure.
      if (error.name !== 'AbortError') throw error;
    });
    return 'shared';
  }
  if (!navigator.clipboard) throw new Error('This browser can share or copy only from an https:// address.');
  await navigator.clipboard.writeText(text);
  return 'copied';
}

export async function shareFile(shared: FileDocument): Promise<void> {
  const { fileName, mimeType } = shared;
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([contentOf(shared)], { type: mimeType }));
  link.download = safeFileName(fileName);
  link.click();
  // Safari reads the address some time after the click.
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
}
