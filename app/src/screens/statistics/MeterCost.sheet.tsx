import {
  allInPrice,
  dataExtent,
  hasInstalments,
  lastDayOfSpan,
  partsOfPeriod,
  periodAround,
  roundToPlaces,
  shiftSpan,
  sum,
  toFloat,
  traitsOf,
  type Counting,
  type Fixed,
  type MeterCost,
  type Period,
} from '@meters/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { blend } from '@/components/charts/colors';
import { ColumnChart } from '@/components/charts/ColumnChart';
import { lineName } from '@/components/ledger/line-text';
import { ListSection } from '@/components/List';
import { Sheet } from '@/components/Sheet';
import { Figure, Muted, Strong } from '@/components/Text';
import { useCurrency, useMoney } from '@/stores/currency';
import { usePalette } from '@/theme/usePalette';
import { FactRow } from './components/FactRow';
import { OfferRow } from './components/OfferRow';
import { DOT, formatPrice, monthName, spanName } from './text';

const PRICE_MONTHS = 24;
const MONTHS_BETWEEN_TICKS = 4;

interface MeterCostProps {
  cost: MeterCost;
  period: Period;
  counting: Counting;
}

/** What a unit cost with everything in it, in the two years up to the period's end. A tap reads out a month. */
function PriceChart({ cost: { ledger }, period, counting }: MeterCostProps): ReactElement | null {
  const { t } = useTranslation();
  const { utility, surface } = usePalette();
  const currency = useCurrency();
  const [pickedFrom, setPickedFrom] = useState<string>();
  const [lastDay = period.from] = [lastDayOfSpan(period), dataExtent([ledger])?.lastRead].sort();
  const last = periodAround('month', lastDay);
  const all = partsOfPeriod({ from: shiftSpan(last, -PRICE_MONTHS).to, to: last.to }).map((span) => ({
    span,
    price: allInPrice(ledger, span, counting),
  }));
  const priced = all.filter(({ price }) => price !== null);
  const picked = priced.find(({ span }) => span.from === pickedFrom) ?? priced.at(-1);
  if (!picked || priced.length < 2) return null;

  const months = all.slice(all.findIndex(({ price }) => price !== null));
  const color = utility[ledger.meter.utility];
  const describe = ({ span, price }: (typeof all)[number]): string =>
    `${spanName(span)}: ${price === null ? t('statistics.noData') : formatPrice(price, currency)}`;
  const groups = months.map((month, index) => ({
    tick: index % MONTHS_BETWEEN_TICKS === 1 ? monthName(month.span, 'short') : undefined,
    bars: [
      {
        parts:
          month.price === null
            ? null
            : [{ value: toFloat(month.price), color: month === picked ? color : blend(color, surface, 0.5) }],
        label: describe(month),
        onPress: () => setPickedFrom(month.span.from),
      },
    ],
  }));
  const title = t('statistics.money.priceOverTime', { unit: ledger.meter.unit });
  return (
    <View className="gap-2">
      <View>
        <Strong>{title}</Strong>
        <Muted>{describe(picked)}</Muted>
      </View>
      <ColumnChart label={title} groups={groups} />
    </View>
  );
}

function CostByLine({
  cost: { ledger, total, due, lines, adjustments, allInPrice: price },
}: MeterCostProps): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const currency = useCurrency();
  const { meter } = ledger;
  const rows = lines.map(({ line, amount }): [string, Fixed] => [lineName(meter, line), roundToPlaces(amount, 2)]);
  if (adjustments !== 0n) rows.push([t('statistics.why.cause.adjustments'), adjustments]);
  const rounding = total - sum(rows.map(([, amount]) => amount));
  if (rounding !== 0n) rows.push([t('statistics.why.cause.rounding'), rounding]);
  return (
    <>
      <View>
        <Figure>{money(total)}</Figure>
        {price !== null && (
          <Muted>{t('statistics.money.allIn', { price: formatPrice(price, currency), unit: meter.unit })}</Muted>
        )}
        <Muted>
          {t('statistics.money.paid', { amount: money(total - due) }) + DOT}
          <Muted tone={due > 0n ? 'warning' : 'muted'}>
            {due > 0n
              ? t(hasInstalments(ledger.account) ? 'suppliers.instalment.deferredSum' : 'statistics.money.due', {
                  amount: money(due),
                })
              : t('statistics.money.nothingDue')}
          </Muted>
        </Muted>
      </View>
      {rows.length > 1 && (
        <View className="gap-1.5 rounded-3xl bg-fill p-4">
          {rows.map(([name, amount], index) => (
            <FactRow key={index} name={name} value={money(amount)} />
          ))}
        </View>
      )}
    </>
  );
}

type MeterCostSheetProps = Omit<MeterCostProps, 'cost'> & { cost: MeterCost | undefined; onClose: () => void };

/** One meter's cost line by line, and its price over time. */
export function MeterCostSheet({ cost, onClose, ...shown }: MeterCostSheetProps): ReactElement {
  return (
    <Sheet
      open={cost !== undefined}
      onClose={onClose}
      title={cost?.ledger.meter.name ?? ''}
      subtitle={spanName(shown.period)}
    >
      {cost && (
        <>
          <CostByLine cost={cost} {...shown} />
          <PriceChart cost={cost} {...shown} />
          {!cost.ledger.meter.archived && traitsOf(cost.ledger.meter).hasUse && (
            <ListSection className="bg-fill">
              <OfferRow ledgers={[cost.ledger]} onLeave={onClose} />
            </ListSection>
          )}
        </>
      )}
    </Sheet>
  );
}
