import type { Hemisphere } from '@meters/core';
import { getLocales } from 'expo-localization';

/** Countries and territories whose cold season, if they have one, is in the middle of the year. */
const SOUTHERN_REGIONS =
  'AO AQ AR AU BO BR BW CL FJ FK LS MG MU MW MZ NA NC NF NZ PE PF PG PY RE SH SZ TZ UY ZA ZM ZW'.split(' ');

export const REGION_HEMISPHERE: Hemisphere = SOUTHERN_REGIONS.includes(getLocales()[0].regionCode ?? '')
  ? 'south'
  : 'north';
