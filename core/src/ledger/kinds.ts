import type { Meter } from '../schemas';
import { monthsLater, type Day } from '../values';

export type KindFields = Pick<Meter, 'source' | 'counts' | 'exportZones'>;

/** What applies to a kind of meter. */
export interface KindTraits {
  /** What a meter stores to be of this kind. Its `source` never changes. */
  stored: Pick<Meter, 'source' | 'counts'>;
  /** Otherwise its entries are worked out, and it adds to no utility's consumption. */
  takesReadings: boolean;
  /** Otherwise it has no unit, and its lines are fixed or per cent. */
  hasUse: boolean;
  /** A device with digits, which can have a multiplier and roll over, and be verified, replaced or reset. */
  hasDial: boolean;
  /** A value is never below the one before, unless something happened to the counter. */
  onlyRises: boolean;
  takesDeliveries: boolean;
  /** Some of its zones are `exportZones`. */
  feedsIn: boolean;
  /** A plain tariff cannot say what it costs. */
  needsLines: boolean;
}

const COUNTER: KindTraits = {
  stored: { source: 'counter', counts: 'up' },
  takesReadings: true,
  hasUse: true,
  hasDial: true,
  onlyRises: true,
  takesDeliveries: false,
  feedsIn: false,
  needsLines: false,
};
const UNREAD: KindTraits = { ...COUNTER, takesReadings: false, hasDial: false };

export const METER_KINDS = {
  counter: COUNTER,
  solar: { ...COUNTER, feedsIn: true, needsLines: true },
  net: { ...COUNTER, stored: { source: 'counter', counts: 'both' }, onlyRises: false },
  tank: {
    ...COUNTER,
    stored: { source: 'counter', counts: 'down' },
    hasDial: false,
    onlyRises: false,
    takesDeliveries: true,
  },
  derived: { ...UNREAD, stored: { source: 'derived', counts: 'up' } },
  service: { ...UNREAD, stored: { source: 'none', counts: 'up' }, hasUse: false, needsLines: true },
} satisfies Record<string, KindTraits>;

export type MeterKind = keyof typeof METER_KINDS;

export function kindOf({ source, counts, exportZones }: KindFields): MeterKind {
  if (source === 'none') return 'service';
  if (source === 'derived') return 'derived';
  if (counts === 'down') return 'tank';
  if (counts === 'both') return 'net';
  return exportZones.length > 0 ? 'solar' : 'counter';
}

export const traitsOf = (meter: KindFields): KindTraits => METER_KINDS[kindOf(meter)];

/** Whether someone should go and read it. */
export const isToBeRead = (meter: Meter): boolean => !meter.archived && traitsOf(meter).takesReadings;

/** The day from which the user is told of a meter's verification: a month ahead. */
export const verificationNoticeOn = ({ verifyBy, archived }: Pick<Meter, 'verifyBy' | 'archived'>): Day | null =>
  verifyBy && !archived ? monthsLater(verifyBy, -1) : null;
