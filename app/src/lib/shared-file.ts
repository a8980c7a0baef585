export interface SharedFile {
  /** With its extension. It may hold any text that a user typed. */
  name: string;
  mimeType: string;
  /** Text is written as UTF-8. */
  content: string | Uint8Array<ArrayBuffer>;
}

/** File systems allow 255 bytes, and a character takes up to four. */
const MAX_STEM_LENGTH = 60;

export function safeFileName(name: string): string {
  const dot = name.lastIndexOf('.');
  const stem = name
    .slice(0, dot)
    .replace(/[\\/:*?"<>|%#^[\]{}`\s\u0000-\u001f]+/g, ' ')
    .replace(/^[ .]+/, '');
  return ([...stem].slice(0, MAX_STEM_LENGTH).join('').trim() || 'file') + name.slice(dot);
}
