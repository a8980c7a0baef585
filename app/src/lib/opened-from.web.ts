const { href, origin, pathname, search } = location;

// A mailed link's token is in the fragment, which must not stay in the address bar or the history.
history.replaceState(history.state, '', pathname + search);

export const PAGE_ORIGIN: string | null = origin;

export const openingUrl = async (): Promise<string | null> => href;
