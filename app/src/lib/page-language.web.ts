export const LINKED_LANGUAGE: string | null = new URLSearchParams(location.search).get('lang');

export function setPageLanguage(language: string): void {
  document.documentElement.lang = language;
}
