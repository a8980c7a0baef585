/** The address that the app was loaded from. A phone app has none. */
export const PAGE_ORIGIN: string | null = null;
