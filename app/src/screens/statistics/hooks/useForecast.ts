import { forecastOf, toFloat, type Fixed, type Forecast, type Span, type Subject } from '@meters/core';
import { formatWholeMoney } from '@/lib/format';
import { REGION_HEMISPHERE } from '@/lib/hemisphere';
import { useToday } from '@/lib/today';
import { useCurrency } from '@/stores/currency';
import { useSubject } from './useSubject';

/** Above this, a forecast's cents would claim more than it knows. */
const WHOLE_FROM = 20;

interface Forecaster {
  /** Counted as the page counts, so that it carries on from the total on show. */
  forecastFor: (period: Span) => Forecast | null;
  formatRoughly: (value: Fixed) => string;
}

export function useForecast(subject: Subject): Forecaster {
  const today = useToday();
  const currency = useCurrency();
  const { counting, format } = useSubject(subject);
  return {
    forecastFor: (period) => forecastOf(subject, period, today, { counting, hemisphere: REGION_HEMISPHERE }),
    formatRoughly: (value) =>
      subject.quantity || Math.abs(toFloat(value)) < WHOLE_FROM ? format(value) : formatWholeMoney(value, currency),
  };
}
