export const LINK_KINDS = ['sign-in', 'verify', 'reset'] as const;
export type LinkKind = (typeof LINK_KINDS)[number];

/** A mailed one-time link. Opening it spends nothing: the app posts the token. */
export interface MailedLink {
  kind: LinkKind;
  token: string;
  /** The address of the server that issued the token, as the link claims it. */
  server: string;
}

// The token is in the fragment, which reaches no log, proxy or Referer header.
const pathOf = ({ kind, token }: MailedLink, query = ''): string => `link/${kind}${query}#token=${token}`;

/** With a language, the page opens in it. */
export const webLinkUrl = (link: MailedLink, language?: string): string =>
  `${link.server}/${pathOf(link, language && `?lang=${language}`)}`;

export const phoneLinkUrl = (link: MailedLink): string => `householdmeters://${pathOf(link)}&server=${link.server}`;

const SERVER = String.raw`https?://[^\s/?#@\\]+`;
const PATH = String.raw`link/(${LINK_KINDS.join('|')})/?(?:\?[^#\s]*)?#token=([\w.-]+)`;
const LINK = new RegExp(`^(?:(${SERVER})/${PATH}|householdmeters://${PATH}&server=(${SERVER}))$`);

/** Reads either form of link, as opened or pasted. */
export function parseMailedLink(url: string): MailedLink | null {
  const [, webServer, webKind, webToken, kind = webKind, token = webToken, server = webServer] =
    LINK.exec(url.trim()) ?? [];
  return kind && token && server ? { kind: kind as LinkKind, token, server } : null;
}
