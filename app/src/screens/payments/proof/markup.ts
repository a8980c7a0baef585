/** Text that is already HTML. */
export class Markup {
  constructor(readonly source: string) {}
}

type Insert = Markup | string | number | false | null | undefined | readonly Insert[];

function render(insert: Insert): string {
  if (insert instanceof Markup) return insert.source;
  if (Array.isArray(insert)) return insert.map(render).join('');
  if (insert === false || insert == null) return '';
  return String(insert).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Escapes whatever is inserted, so that a user's text stays text. */
export const markup = (fixed: TemplateStringsArray, ...inserts: Insert[]): Markup =>
  new Markup(fixed.map((part, index) => part + render(inserts[index])).join(''));
