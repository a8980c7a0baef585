import {
  abs,
  COST_CAUSES,
  figureOf,
  type Comparison,
  type CostCauses,
  type CostExplanation,
  type MeterCauses,
  type Span,
} from '@meters/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { earlierColor } from '@/components/charts/colors';
import { RowBar } from '@/components/charts/RowBar';
import { lineName } from '@/components/ledger/line-text';
import { MeterIcon } from '@/components/MeterIcon';
import { Sheet } from '@/components/Sheet';
import { Muted } from '@/components/Text';
import { useMoney } from '@/stores/currency';
import { usePalette } from '@/theme/usePalette';
import { FactRow, SmallFactRow } from './components/FactRow';
import { directionOf, shareOf, signed, spanName } from './text';

const NOT_LIKE_FOR_LIKE = ['days', 'otherMeters', 'rounding'];

const causesIn = (causes: CostCauses): (typeof COST_CAUSES)[number][] =>
  COST_CAUSES.filter((cause) => causes[cause] !== 0n);

/** Savings grow to the left of a shared zero, and rises to the right. */
function CauseBars({ causes }: { causes: CostCauses }): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const palette = usePalette();
  const values = COST_CAUSES.map((cause) => causes[cause]);
  const least = values.reduce((low, value) => (value < low ? value : low), 0n);
  const range = values.reduce((high, value) => (value > high ? value : high), 0n) - least;
  return (
    <>
      {causesIn(causes).map((cause) => {
        const value = causes[cause];
        const ownColor = value < 0n ? palette.successText : palette.link;
        const color = NOT_LIKE_FOR_LIKE.includes(cause) ? earlierColor(palette) : ownColor;
        return (
          <View key={cause} className="gap-1.5">
            <FactRow name={t(`statistics.why.cause.${cause}`)} value={signed(value, money)} />
            <RowBar
              offset={shareOf((value < 0n ? value : 0n) - least, range)}
              parts={[{ share: shareOf(abs(value), range), color }]}
            />
          </View>
        );
      })}
    </>
  );
}

/** A meter's causes, each with the lines of its bill that moved. */
function MeterBlock({ causes }: { causes: MeterCauses }): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const { meter, lines, difference } = causes;
  return (
    <View className="gap-1.5 rounded-3xl bg-fill p-4">
      <FactRow leading={<MeterIcon meter={meter} size={28} />} name={meter.name} value={signed(difference, money)} />
      {causesIn(causes).map((cause) => (
        <View key={cause} className="gap-0.5">
          <SmallFactRow isMain name={t(`statistics.why.cause.${cause}`)} value={signed(causes[cause], money)} />
          {lines
            .filter(
              (one) => one.cause === cause && (one.line.tariff.lines || (cause === 'price' && meter.zoneCount > 1)),
            )
            .map(({ line, change }, index) => (
              <SmallFactRow key={index} name={lineName(meter, line)} value={signed(change, money)} />
            ))}
        </View>
      ))}
    </View>
  );
}

interface CausesProps {
  comparison: Comparison;
  explanation: CostExplanation;
}

/** From the earlier total to the later, cause by cause. */
function Causes({ comparison, explanation }: CausesProps): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const { subject, period, against, counting, limitedTo } = comparison;
  const { meters } = explanation;
  const hasDetail = meters.length > 1 || meters.some(({ lines }) => lines.some(({ line }) => line.tariff.lines));
  const totalOf = (span: Span): ReactElement => (
    <View className="rounded-2xl bg-fill p-3">
      <FactRow name={spanName(span)} value={money(figureOf(subject, span, counting)?.total ?? 0n)} />
    </View>
  );
  return (
    <>
      {totalOf(against)}
      <View className="gap-3 px-3">
        <CauseBars causes={explanation} />
      </View>
      {totalOf(period)}
      {limitedTo && <Muted className="px-3">{t('statistics.why.compared', { days: spanName(limitedTo) })}</Muted>}
      {hasDetail && meters.map((causes) => <MeterBlock key={causes.meter.id} causes={causes} />)}
    </>
  );
}

export function CausesSheet({
  open,
  onClose,
  ...props
}: CausesProps & { open: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const { use, price, fees, tax } = props.explanation;
  // A year in progress has cost less than the whole year before, which is no news.
  const isLimited = props.comparison.limitedTo !== null;
  const difference = isLimited ? use + price + fees + tax : props.explanation.difference;
  const subtitle = t(`statistics.${isLimited ? 'why.likeForLike' : 'change'}.${directionOf(difference)}`, {
    amount: money(abs(difference)),
    period: spanName(props.comparison.against),
  });
  return (
    <Sheet open={open} onClose={onClose} title={t('statistics.why.title')} subtitle={subtitle}>
      <Causes {...props} />
    </Sheet>
  );
}
