const HOME_NETWORK = /^(localhost|(127|10|192\.168|172\.(1[6-9]|2\d|3[01]))\.[\d.]+|[\w-]+\.local)(:|\/|$)/i;

/** A server's address as typed or pasted, in the one form by which its accounts are known. None if it is no address. */
export function parseServerAddress(typed: string): string | null {
  const text = typed.trim();
  if (/\s/.test(text)) return null;
  try {
    // A server on the home network has no certificate.
    const url = new URL(text.includes('://') ? text : `${HOME_NETWORK.test(text) ? 'http' : 'https'}://${text}`);
    return /^https?:$/.test(url.protocol) && url.hostname && !url.username ? url.origin : null;
  } catch {
    // Throwing is how `URL` says that the text is no address.
    return null;
  }
}
