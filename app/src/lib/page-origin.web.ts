export const PAGE_ORIGIN: string | null = location.origin;
