import { mailtoLink, smsLink, type ComposerResult, type OutgoingMessage } from './message-links';

// A browser does not tell whether any app took the link.
async function follow(link: string): Promise<ComposerResult> {
  window.open(link, '_self');
  return 'opened';
}

export const composeSms = (message: OutgoingMessage): Promise<ComposerResult> => follow(smsLink(message));

export const composeMail = (message: OutgoingMessage): Promise<ComposerResult> => follow(mailtoLink(message));
