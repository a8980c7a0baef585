import type { Template } from '../schemas';
import {
  keywordText,
  TEMPLATE_KEYWORDS,
  type MessageFormat,
  type MessageReading,
  type TemplateKeyword,
} from './keywords';

export interface MessagePart {
  text: string;
  /** In braces, but no keyword and no end of a whole block. It stays as typed. */
  unknown: boolean;
}

export interface RenderedText {
  text: string;
  parts: MessagePart[];
}

export interface RenderedMessage {
  /** Empty for an SMS. */
  subject: RenderedText;
  body: RenderedText;
  /** Each unknown keyword once, in order. */
  unknown: string[];
  /** Readings that lack an amount or a consumption that the template asks for. */
  incomplete: MessageReading[];
}

// Both have one group, so `split` leaves what they match at the odd positions.
const BLOCK = /\{#meters\}((?:(?!\{#meters\})[\s\S])*?)\{\/meters\}/;
const BRACED = /(\{[^{}\n]*\})/;

const KEYWORD_BY_TAG = new Map(TEMPLATE_KEYWORDS.map((keyword) => [`{${keyword}}`, keyword]));

const plain = (text: string): MessagePart => ({ text, unknown: false });

type Fill = (text: string, scope: readonly MessageReading[]) => MessagePart[];

/** A block's line and what surrounds its copies. A tag that stands on a line of its own leaves no empty line. */
function trimBlock(before: string, inside: string, after: string): { lead: string; line: string; trail: string } {
  const opened = inside.replace(/^ *\n/, '');
  const line = opened.replace(/\n *$/, '');
  return {
    lead: opened !== inside && /[^\n]$/.test(before) ? '\n' : '',
    line,
    trail: line !== opened && !/^ *(\n|$)/.test(after) ? '\n' : '',
  };
}

function renderText(
  source: string,
  chosen: readonly MessageReading[],
  fill: Fill,
  separatorAfter: (line: string) => string,
): RenderedText {
  const pieces = source.split(BLOCK);
  const parts = pieces
    .flatMap((piece, index) => {
      if (index % 2 === 0) return fill(piece, chosen);
      // A neighbouring block counts as text on the same line.
      const before = (index > 1 ? '}' : '') + pieces[index - 1];
      const after = pieces[index + 1] + (index + 2 < pieces.length ? '{' : '');
      const { lead, line, trail } = trimBlock(before, piece, after);
      const scopes = chosen.length > 0 ? chosen.map((reading) => [reading]) : [[]];
      const copies = scopes.flatMap((scope, copy) => [
        plain(copy > 0 ? separatorAfter(line) : ''),
        ...fill(line, scope),
      ]);
      return [plain(lead), ...copies, plain(trail)];
    })
    .filter(({ text }) => text !== '');
  return { parts, text: parts.map(({ text }) => text).join('') };
}

/** Fills in a template. Text that a keyword inserts is never read as a keyword. */
export function renderMessage(
  { channel, subject, body }: Pick<Template, 'channel' | 'subject' | 'body'>,
  chosen: readonly MessageReading[],
  format: MessageFormat,
): RenderedMessage {
  const used = new Set<TemplateKeyword>();
  const unknown = new Set<string>();
  const fill: Fill = (text, scope) =>
    text.split(BRACED).map((piece, index) => {
      if (index % 2 === 0) return plain(piece);
      const keyword = KEYWORD_BY_TAG.get(piece);
      if (!keyword) {
        unknown.add(piece);
        return { text: piece, unknown: true };
      }
      used.add(keyword);
      return plain(keywordText(keyword, scope, chosen, format));
    });

  const subjectLine = channel === 'email' ? (subject ?? '').replace(/\r?\n/g, ' ') : '';
  return {
    subject: renderText(subjectLine, chosen, fill, (line) => (/[ ,;]$/.test(line) ? '' : ', ')),
    body: renderText(body.replace(/\r\n/g, '\n'), chosen, fill, () => '\n'),
    unknown: [...unknown],
    incomplete: chosen.filter(
      ({ entry }) =>
        (entry.amount === null && (used.has('amount') || used.has('total'))) ||
        (entry.consumption === null && used.has('consumption')),
    ),
  };
}
