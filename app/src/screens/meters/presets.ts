import {
  MAX_DIGITS,
  MAX_ZONES,
  METER_KINDS,
  UTILITY_PRESETS,
  type Meter,
  type MeterKind,
  type Utility,
} from '@meters/core';
import { t } from 'i18next';
import { unitName } from '@/lib/unit-name';

export const USUAL_UTILITY: Record<MeterKind, Utility> = {
  counter: 'electricity',
  solar: 'electricity',
  net: 'electricity',
  tank: 'heating',
  derived: 'cold-water',
  service: 'other',
};

/** What a new meter starts with. */
export function presetOf(utility: Utility, kind: MeterKind): Pick<Meter, 'name' | 'unit' | 'digitCapacity'> {
  const unit = unitName(UTILITY_PRESETS[utility].unit);
  const digitCapacity = METER_KINDS[kind].hasDial ? UTILITY_PRESETS[utility].digitCapacity : MAX_DIGITS;
  // Every meter stores a unit, but a service's is never shown.
  if (kind === 'service') return { name: '', unit: '—', digitCapacity };
  if (kind === 'derived')
    return { name: utility.endsWith('water') ? t('kinds.derived.sewage') : '', unit, digitCapacity };
  if (kind === 'tank' && utility === 'heating')
    return { name: t('kinds.tank.oil'), unit: t('kinds.tank.litres'), digitCapacity };
  return { name: utility === 'other' ? '' : t(`common.utility.${utility}`), unit, digitCapacity };
}

/** The zones that such a meter usually has. Feed-in comes last. */
export function usualZones(kind: MeterKind, zoneCount: number): Pick<Meter, 'zoneNames' | 'exportZones'> {
  const { feedsIn } = METER_KINDS[kind];
  const used = feedsIn && zoneCount === 2 ? [t('kinds.solar.used')] : [t('meters.dayZone'), t('meters.nightZone')];
  const fedIn =
    zoneCount === MAX_ZONES ? [t('kinds.solar.fedInByDay'), t('kinds.solar.fedInByNight')] : [t('kinds.solar.fedIn')];
  const names = feedsIn ? [...used, ...fedIn] : used;
  return {
    zoneNames: Array.from({ length: MAX_ZONES }, (_, zone) => names[zone] ?? ''),
    exportZones: [...names.keys()].slice(used.length),
  };
}
