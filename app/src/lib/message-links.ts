export interface OutgoingMessage {
  /** One phone number or one e-mail address. */
  recipient: string;
  subject?: string;
  body: string;
}

/** No composer says reliably whether the message left, so `opened` is all that can be known. */
export type ComposerResult = 'opened' | 'unavailable';

// Mail and SMS apps read "+" as a plus, where a web form means a space.
const query = (fields: Record<string, string>): string => new URLSearchParams(fields).toString().replace(/\+/g, '%20');

export const mailtoLink = ({ recipient, subject = '', body }: OutgoingMessage): string =>
  `mailto:${encodeURIComponent(recipient).replace('%40', '@')}?${query({ subject, body: body.replace(/\r?\n/g, '\r\n') })}`;

export const smsLink = ({ recipient, body }: OutgoingMessage): string =>
  `sms:${encodeURIComponent(recipient).replace('%2B', '+')}?${query({ body })}`;
