import type { Fixed, Meter, Reading } from '@meters/core';
import { t } from 'i18next';
import { formatDay, formatQuantity, formatValues } from '@/lib/format';

export const zoneName = ({ zoneNames }: Pick<Meter, 'zoneNames'>, zone: number): string =>
  zoneNames[zone] || t('common.zone', { number: zone + 1 });

/** "100 / 50 kWh" */
export const formatConsumption = (consumption: readonly Fixed[], unit: string): string =>
  `${consumption.map((quantity) => formatQuantity(quantity)).join(' / ')} ${unit}`;

/** "1100 / 550 on 15 Feb 2024" */
export const describeReading = ({ values, takenOn }: Pick<Reading, 'values' | 'takenOn'>): string =>
  t('readings.valueOn', { value: formatValues(values), day: formatDay(takenOn) });
