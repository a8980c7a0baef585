import type { DeletionQuestion } from '@meters/core';
import { t } from 'i18next';

export const describeGoing = (going: DeletionQuestion['going']): Record<'meters' | 'readings', string> => ({
  meters: t('meters.meterCount', { count: going.meter ?? 0 }),
  readings: t('meters.readingCount', { count: going.reading ?? 0 }),
});
