import { t } from 'i18next';
import { formatNumber } from '@/lib/format';

/** "12k", "1.5M". Hermes on iOS has no compact notation. */
export function formatCompact(value: number): string {
  const short = (divisor: number): string => formatNumber(value / divisor, { maximumSignificantDigits: 3 });
  const size = Math.abs(value);
  if (size >= 1e9) return t('statistics.chart.billions', { value: short(1e9) });
  if (size >= 1e6) return t('statistics.chart.millions', { value: short(1e6) });
  return size >= 1e4 ? t('statistics.chart.thousands', { value: short(1e3) }) : short(1);
}
