import type { Fixed, Meter } from '@meters/core';
import { t } from 'i18next';
import { formatQuantity } from '@/lib/format';

export const zoneName = ({ zoneNames }: Pick<Meter, 'zoneNames'>, zone: number): string =>
  zoneNames[zone] || t('common.zone', { number: zone + 1 });

/** "100 / 50 kWh" */
export const formatConsumption = (consumption: readonly Fixed[], unit: string): string =>
  `${consumption.map((quantity) => formatQuantity(quantity)).join(' / ')} ${unit}`;
