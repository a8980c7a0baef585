import { t } from 'i18next';

const WORDED_UNITS = ['kWh', 'm³', 'GJ', 'MWh', 'Gcal', 'L'] as const;

/** What a new meter's unit starts as. From then on it is the user's text, like the meter's name. */
export function unitName(unit: string): string {
  const known = WORDED_UNITS.find((each) => each === unit);
  return known ? t(`common.units.${known}`) : unit;
}
