import { mailtoLink, smsLink, type ComposerResult, type OutgoingMessage } from './message-links';

// Where a website can be the mail app, it would replace this one. Elsewhere a new tab would stay behind, blank.
const TARGET = 'registerProtocolHandler' in navigator ? '_blank' : '_self';

// A browser does not tell whether any app took the link.
async function follow(link: string): Promise<ComposerResult> {
  window.open(link, TARGET, 'noopener');
  return 'opened';
}

export const composeSms = (message: OutgoingMessage): Promise<ComposerResult> => follow(smsLink(message));

export const composeMail = (message: OutgoingMessage): Promise<ComposerResult> => follow(mailtoLink(message));
