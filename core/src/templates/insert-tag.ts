import { BLOCK_END, BLOCK_START, type TemplateKeyword } from './keywords';

export interface TextRange {
  start: number;
  end: number;
}

/** A keyword replaces the selection. A block wraps it, and leaves the cursor inside. */
export function insertTag(
  text: string,
  selection: TextRange,
  tag: TemplateKeyword | 'block',
): { text: string; cursor: number } {
  // Android reports a selection that was made backwards with its ends swapped.
  const start = Math.min(selection.start, selection.end);
  const end = Math.max(selection.start, selection.end);
  const [inserted, closing] = tag === 'block' ? [BLOCK_START + text.slice(start, end), BLOCK_END] : [`{${tag}}`, ''];
  const head = text.slice(0, start) + inserted;
  return { text: head + closing + text.slice(end), cursor: head.length };
}
