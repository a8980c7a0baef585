import { isSameFee, MAX_TARIFF_LINES, traitsOf } from '@meters/core';
import type { LucideIcon } from 'lucide-react-native';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Stairs from 'lucide-react-native/icons/chart-no-axes-column-increasing';
import Gauge from 'lucide-react-native/icons/gauge';
import Percent from 'lucide-react-native/icons/percent';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Segmented } from '@/components/fields/Segmented';
import { centsText } from '@/components/ledger/line-text';
import { ListRow, ListSection } from '@/components/List';
import { Body } from '@/components/Text';
import { currencyDigits } from '@/lib/format';
import { useCurrency } from '@/stores/currency';
import { NEW_LINES, newLinesFor, placeFor, type NewLine } from '../bill-shapes';
import { ChoiceSheet } from '../Choice.sheet';
import { blankLine } from '../line-form';
import { LineSheet } from '../Line.sheet';
import type { TariffMeter } from '../tariff-form';
import { useTariffDraft } from '../useTariffDraft';
import { LineFields } from './LineFields';

const ICONS: Record<NewLine, LucideIcon> = {
  unit: Gauge,
  steps: Stairs,
  fixed: CalendarDays,
  tax: Percent,
  discount: BadgePercent,
  minimum: ArrowUpToLine,
};

/** The bill's lines in its own order, each with its figures in view and its options in a sheet. */
export function LineList({ meter }: { meter: TariffMeter }): ReactElement {
  const { t } = useTranslation();
  const currency = useCurrency();
  const { control, typed, change } = useTariffDraft();
  const { fields, insert, move, remove } = useFieldArray({ control, name: 'tariff.lines' });
  const [adding, setAdding] = useState(false);
  const [openKey, setOpenKey] = useState<number | null>(null);
  const { lines } = typed;
  const isFull = lines.length >= MAX_TARIFF_LINES;
  const note = isSameFee(meter.fixedFee, null) ? t('tariffs.lines.note') : t('tariffs.lines.noteWithFee');

  function add(added: NewLine): void {
    const lineKey = Math.max(0, ...lines.map((line) => line.lineKey)) + 1;
    insert(placeFor(added, lines), blankLine(lineKey, NEW_LINES[added]), { shouldFocus: false });
  }

  return (
    <View>
      <ListSection
        title={t('tariffs.lines.title')}
        footnote={isFull ? t('tariffs.lines.full', { count: MAX_TARIFF_LINES }) : note}
      >
        {((currencyDigits(currency) === 2 && traitsOf(meter).hasUse) || typed.inCents) && (
          <View className="flex-row flex-wrap items-center justify-between gap-2 px-4 py-3">
            <Body aria-hidden className="font-medium">
              {t('tariffs.lines.pricesIn')}
            </Body>
            <Segmented
              label={t('tariffs.lines.pricesIn')}
              options={[
                { value: false, label: currency },
                { value: true, label: centsText(currency, 'name') },
              ]}
              value={typed.inCents}
              onChange={(inCents) => change({ inCents })}
              className="w-44"
            />
          </View>
        )}
        {fields.map(({ id, lineKey }, index) => (
          <LineFields key={`${id} ${index}`} meter={meter} index={index} onOpen={() => setOpenKey(lineKey)} />
        ))}
        {!isFull && <ListRow icon={Plus} title={t('tariffs.lines.add')} onPress={() => setAdding(true)} />}
      </ListSection>
      <ChoiceSheet
        open={adding}
        onClose={() => setAdding(false)}
        title={t('tariffs.lines.add')}
        choices={newLinesFor(meter).map((added) => ({
          title: t(`tariffs.newLine.${added}.title`),
          description: t(`tariffs.newLine.${added}.text`),
          icon: ICONS[added],
          onPress: () => add(added),
        }))}
      />
      <LineSheet meter={meter} lineKey={openKey} onClose={() => setOpenKey(null)} onMove={move} onRemove={remove} />
    </View>
  );
}
