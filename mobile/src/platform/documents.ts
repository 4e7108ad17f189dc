export interface HtmlDocument {
  html: string;
  /** With or without `.pdf`. */
  fileName: string;
}

export interface TextDocument {
  fileName: string;
  mimeType: string;
  text: string;
}

export type FileDocument = TextDocument | (Omit<TextDocument, 'text'> & { bytes: Uint8Array<ArrayBuffer> });

export const contentOf = (file: FileDocument): string | Uint8Array<ArrayBuffer> =>
  'text' in file ? file.text : file.bytes;

/** Names may hold a supplier's name, which must not become a path or outgrow a file system's 255 bytes. */
export function safeFileName(name: string): string {
  const plain = name.replace(/[\u0000-\u001f\\/:*?"<>|%#]+/g, '-').replace(/^[.\s]+/, '');
  const letters = [...plain];
  return letters.length > 60 ? [...letters.slice(0, 30), ...letters.slice(-30)].join('') : plain;
}

export function withoutPdfEnding(fileName: string): string {
  return safeFileName(fileName.replace(/\.pdf$/i, ''));
}
