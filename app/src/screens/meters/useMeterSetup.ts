import { METER_KINDS, type MeterKind, type Utility } from '@meters/core';
import { useFormContext } from 'react-hook-form';
import { today } from '@/lib/today';
import { useCurrency } from '@/stores/currency';
import { withFirstLines } from '../tariffs/bill-shapes';
import type { LineForm } from '../tariffs/line-form';
import { tariffFormOf } from '../tariffs/tariff-form';
import { typedMeter, type MeterForm } from './meter-form';
import { presetOf, USUAL_UTILITY, usualZones } from './presets';

interface MeterSetup {
  chooseKind(kind: MeterKind): void;
  chooseUtility(utility: Utility): void;
  /** Call once the number of zones has changed. */
  fitZones(): void;
  chooseFeedIn(exportZones: number[]): void;
}

const ZONE_COUNTS = [2, 3, 4];

/** The choices of a meter's form that other fields follow. What the user has typed stays. */
export function useMeterSetup(isNew: boolean): MeterSetup {
  const { getValues, clearErrors } = useFormContext<MeterForm>();
  const { setValue } = useFormContext();
  const currency = useCurrency();

  function set(fields: object, path = ''): void {
    for (const [name, value] of Object.entries(fields)) setValue(path + name, value, { shouldDirty: true });
  }

  function followPresets(utility: Utility, kind: MeterKind): void {
    const before = presetOf(getValues('utility'), getValues('kind'));
    for (const name of isNew ? (['name', 'unit', 'digitCapacity'] as const) : []) {
      if (getValues(name) === before[name]) set({ [name]: presetOf(utility, kind)[name] });
    }
    set({ utility, kind });
  }

  /** The lines for use follow the zones. Each keeps its price while its zones stay the same. */
  function chooseFeedIn(exportZones: number[]): void {
    set({ exportZones });
    const typed = getValues();
    if (!isNew || !METER_KINDS[typed.kind].needsLines) return;
    const { tariff } = typed;
    const fresh = withFirstLines(tariff, typedMeter(typed), currency, today());
    const roleOf = ({ kind, zones, isCredit }: LineForm): string => [kind, zones, isCredit].join();
    const lines = fresh.lines.map((line) => ({
      ...line,
      steps: (tariff.lines.find((old) => roleOf(old) === roleOf(line)) ?? line).steps,
    }));
    set(tariff.isItemised ? { lines } : fresh, 'tariff.');
  }

  function fitZones(): void {
    const { kind, zoneCount, zoneNames } = getValues();
    const usual = usualZones(kind, zoneCount);
    const presetNames = ZONE_COUNTS.flatMap((count) => usualZones('solar', count).zoneNames);
    if (isNew && zoneNames.every((name) => presetNames.includes(name))) set({ zoneNames: usual.zoneNames });
    chooseFeedIn(usual.exportZones);
  }

  function chooseKind(kind: MeterKind): void {
    const { kind: before, utility, zoneCount, tariff } = getValues();
    if (kind === before) return;
    const { feedsIn, hasDial } = METER_KINDS[kind];
    followPresets(isNew ? USUAL_UTILITY[kind] : utility, kind);
    if (isNew) set({ inputs: [], zoneCount: hasDial && !METER_KINDS[before].feedsIn ? zoneCount : 1 });
    if (isNew && METER_KINDS[before].needsLines) set(tariffFormOf(tariff.validFrom).tariff, 'tariff.');
    if (feedsIn) set({ zoneCount: Math.max(zoneCount, 2) });
    fitZones();
    clearErrors();
  }

  return { chooseKind, chooseFeedIn, fitZones, chooseUtility: (utility) => followPresets(utility, getValues('kind')) };
}
