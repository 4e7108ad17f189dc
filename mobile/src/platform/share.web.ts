import { t } from '@dairy/domain';
import { contentOf, safeFileName, type FileDocument } from './documents';

/** Browsers keep both the share sheet and `navigator.clipboard` for HTTPS. */
function copyOverPlainHttp(text: string): void {
  const fill = (event: ClipboardEvent): void => {
    event.clipboardData!.setData('text/plain', text);
    event.preventDefault();
  };
  document.addEventListener('copy', fill);
  const isCopied = document.execCommand('copy');
  document.removeEventListener('copy', fill);
  if (!isCopied) throw new Error(t('This browser can share or copy only from an https:// address.'));
}

export async function shareText(text: string): Promise<'shared' | 'copied'> {
  if (navigator.share) {
    await navigator.share({ text }).catch((error: Error) => {
      // Closing the share sheet is no failure.
      if (error.name !== 'AbortError') throw error;
    });
    return 'shared';
  }
  if (navigator.clipboard) await navigator.clipboard.writeText(text);
  else copyOverPlainHttp(text);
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
