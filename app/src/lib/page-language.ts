/** The language of the mail whose link opened the web app. A phone app has its own. */
export const LINKED_LANGUAGE: string | null = null;

/** Tells screen readers and the browser's translator which language the page is in. */
export const setPageLanguage: (language: string) => void = () => undefined;
