import { daySchema, EARLIEST_DAY, isDayInBounds, latestDayFrom, yearOf } from '@meters/core';
import { t } from 'i18next';
import { today } from '@/lib/today';

/** What every date field takes. Stored rows take any day, so that one with a slip in it still opens. */
export const typedDay = daySchema.refine((day) => isDayInBounds(day, today()), {
  error: () => t('readings.dates.bounds', { first: yearOf(EARLIEST_DAY), last: yearOf(latestDayFrom(today())) }),
});
