/** Letters whose stroke or shape Unicode does not split off as an accent. */
const PLAIN_FORMS: Record<string, string> = { ł: 'l', ø: 'o', đ: 'd', ı: 'i', ß: 'ss', ς: 'σ', '’': "'" };

/** Text as a search compares it: without case or accents. */
export const foldForSearch = (text: string): string =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036fłøđıßς’]/g, (character) => PLAIN_FORMS[character] ?? '');
