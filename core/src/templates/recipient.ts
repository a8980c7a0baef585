import type { Template } from '../schemas';

const MIN_PHONE_DIGITS = 5;
/** The longest international number has 15 digits, and a dialling prefix adds up to four. */
const MAX_PHONE_DIGITS = 19;

export type RecipientProblem = 'not-an-address' | 'not-a-number' | 'too-few-digits' | 'too-many-digits';

export type ParsedRecipient = { address: string; problem?: never } | { address?: never; problem: RecipientProblem };

// Contacts apps wrap what they copy in invisible direction marks.
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
const PHONE_PUNCTUATION = /[\s()./\u2010-\u2015-]/g;
const NAMED_ADDRESS = /^[^<>@]*<([^<>]*)>$/;
const MAILBOX = /^[^\s@.,;:<>()"\\]+(\.[^\s@.,;:<>()"\\]+)*$/;
const DOMAIN = /^([a-z\d\u00c0-\uffff-]+\.)+[a-z\d\u00c0-\uffff-]{2,}$/i;

function parsePhone(text: string): ParsedRecipient {
  // In "+44 (0)20 …" the zero is dialled only without the country code.
  const address = text
    .replace(/^(tel|sms):/i, '')
    .replace(/^(\+\d{1,3}\s*)\(0\)/, '$1')
    .replace(PHONE_PUNCTUATION, '');
  if (!/^\+?\d*$/.test(address)) return { problem: 'not-a-number' };
  const digits = address.replace('+', '').length;
  if (digits < MIN_PHONE_DIGITS) return { problem: 'too-few-digits' };
  return digits > MAX_PHONE_DIGITS ? { problem: 'too-many-digits' } : { address };
}

function parseEmail(text: string): ParsedRecipient {
  const address = text.replace(NAMED_ADDRESS, '$1').replace(/^mailto:/i, '');
  const [mailbox = '', domain = '', ...rest] = address.split('@');
  return MAILBOX.test(mailbox) && DOMAIN.test(domain) && rest.length === 0
    ? { address }
    : { problem: 'not-an-address' };
}

/** The number or address to hand to a composer, from the way that people type or paste one. */
export function parseRecipient({ channel, recipient }: Pick<Template, 'channel' | 'recipient'>): ParsedRecipient {
  const text = recipient.normalize('NFKC').replace(INVISIBLE, '').trim();
  return channel === 'sms' ? parsePhone(text) : parseEmail(text);
}
