/** Each unit as the app writes it, with the ways in which files and other languages do. */
const SPELLINGS: Record<string, string> = {
  kWh: 'kw[ ·-]?h|kilowatt[ -]?hours?|квт[ .*·/-]?(?:ч|год)',
  MWh: 'mwh|мвт[ .*·/-]?(?:ч|год)',
  Wh: 'wh',
  'm³': 'm\\^?[3³]|м[3³]|cbm|s?mc|куб\\.? ?м|cubic met(?:er|re)s?',
  'ft³': 'ft[3³]|cu\\.? ?ft|cubic feet',
  L: 'lit(?:er|re)s?|ltr|[lл](?![\\d-])',
  gal: 'gal(?:lons?)?',
  therms: 'therms?',
  CCF: 'ccf',
  HCF: 'hcf',
  GJ: 'gj|гдж',
  MJ: 'mj',
  Gcal: 'gcal|гкал',
};

const NOT_A_LETTER = '[^a-zà-žа-я]';

const PATTERNS = Object.entries(SPELLINGS).map(
  ([unit, spellings]) =>
    [unit, new RegExp(`(^|${NOT_A_LETTER})(?:in )?(?:${spellings})(?=${NOT_A_LETTER}|$)`, 'i')] as const,
);

/** The unit that a text names: `Gas (m3)` names m³. */
export const unitIn = (text: string): string | null => PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? null;

export const withoutUnits = (text: string): string =>
  PATTERNS.reduce((rest, [, pattern]) => rest.replace(pattern, '$1'), text).replace(/\(\s*\)|\[\s*\]/g, '');

/** `кВт·год` is kWh. A unit that the app does not know stays as it is. */
export const standardUnit = (unit: string): string =>
  (!(unit in SPELLINGS) && withoutUnits(unit).trim() === '' && unitIn(unit)) || unit.trim();

/** A unit as two are compared. */
export const unitKey = (unit: string): string => standardUnit(unit).toLowerCase();

export const isSameUnit = (a: string, b: string): boolean => a === b || unitKey(a) === unitKey(b);
