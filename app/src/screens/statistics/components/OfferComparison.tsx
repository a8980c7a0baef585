import { abs, roundToPlaces, sum, type Fixed, type Meter, type YearAtPrices } from '@meters/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { useLiveRegion } from '@/components/feedback/announce';
import { lineName } from '@/components/ledger/line-text';
import { Figure, Muted } from '@/components/Text';
import { useMoney } from '@/stores/currency';
import { PINNED_TEXT, useRoom } from '@/theme/useRoom';
import { directionOf, spanName } from '../text';

interface Years {
  now: YearAtPrices;
  /** None while the typed prices are not complete. */
  offer: YearAtPrices | null;
}

const TONES = { less: 'success', more: 'warning', same: 'normal' } as const;
const LINE_ORDER = ['unit', 'fixed', 'minimum', 'percent'];

/** Stays in view above the keyboard, and follows each key. */
export function OfferVerdict({ now, offer }: Years): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const difference = offer ? offer.total - now.total : 0n;
  const direction = directionOf(difference);
  const verdict = t(`statistics.offer.${offer ? direction : 'prompt'}`, { amount: money(abs(difference)) });
  useLiveRegion(verdict);
  return (
    <View className="items-center rounded-3xl bg-surface px-4 py-3">
      <Figure aria-live="polite" tone={TONES[direction]} className="text-center text-2xl">
        {verdict}
      </Figure>
      <Muted {...PINNED_TEXT} className="text-center text-xs">
        {t('statistics.offer.basis', { period: spanName(now.span) })}
      </Muted>
    </View>
  );
}

/** Both tariffs line by line. Lines of one name share a row. */
export function OfferLines({ meter, now, offer }: Years & { meter: Meter }): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const { isNarrow } = useRoom();
  const years = [now, offer];
  const lines = [...new Map(years.flatMap((year) => year?.lines ?? []).map(({ key, line }) => [key, line]))].sort(
    ([, a], [, b]) => LINE_ORDER.indexOf(a.kind) - LINE_ORDER.indexOf(b.kind),
  );
  const roundings = years.map((year) =>
    year ? year.total - sum(year.lines.map(({ amount }) => roundToPlaces(amount, 2))) : 0n,
  );
  const print = (amounts: (Fixed | undefined)[]): string[] =>
    amounts.map((amount) => (amount === undefined ? '–' : money(amount)));
  const rows = [
    [t('statistics.offer.line'), t('statistics.offer.today'), t('statistics.offer.offer')],
    ...lines.map(([key, line]) => [
      lineName(meter, line),
      ...print(years.map((year) => year?.lines.find((total) => total.key === key)?.amount)),
    ]),
    ...(roundings.some(Boolean) ? [[t('statistics.why.cause.rounding'), ...print(roundings)]] : []),
    [t('statistics.total'), ...print(years.map((year) => year?.total))],
  ];

  return (
    <Card>
      <View role="table" aria-label={t('statistics.offer.title')} className="gap-2">
        {rows.map((cells, row) => {
          const isTotal = row === rows.length - 1;
          return (
            <View
              key={row}
              role="row"
              className={`flex-row flex-wrap gap-x-2 ${isTotal ? 'border-t border-separator pt-2' : ''}`}
            >
              {cells.map((text, column) => (
                <View
                  key={column}
                  role={row === 0 ? 'columnheader' : column === 0 ? 'rowheader' : 'cell'}
                  className={column > 0 ? 'flex-3 items-end' : isNarrow ? 'w-full' : 'flex-4'}
                >
                  <Muted tone={row === 0 ? 'muted' : 'normal'} className={row === 0 || isTotal ? 'font-semibold' : ''}>
                    {text}
                  </Muted>
                </View>
              ))}
            </View>
          );
        })}
      </View>
    </Card>
  );
}
