import { t } from 'i18next';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { IconButton } from '@/components/Button';
import { FieldError } from '@/components/fields/Field';
import { canBeInCents, centsText } from '@/components/ledger/line-text';
import { Muted } from '@/components/Text';
import { useCurrency } from '@/stores/currency';
import { useRoom } from '@/theme/useRoom';
import { isTyped, shownSteps, typedLineName, type LineForm } from '../line-form';
import type { TariffMeter, TypedTariff } from '../tariff-form';
import { useTariffDraft } from '../useTariffDraft';
import { BillFigure } from './BillFigure';

/** "p/kWh", "EUR/month" or "%" */
function priceUnit(line: LineForm, unit: string, inCents: boolean, currency: string): string {
  if (line.kind === 'percent') return '%';
  const money = inCents && canBeInCents(line) ? centsText(currency, 'sign') : currency;
  const per = line.kind === 'unit' ? unit : t(`tariffs.per.${line.kind === 'fixed' ? line.per : 'bill'}`);
  return per ? `${money}/${per}` : money;
}

/** The options that are set in a line's sheet, so that none of them acts unseen. */
function optionsText(meter: TariffMeter, line: LineForm, { lines }: TypedTariff): string {
  const chosen = lines.filter(({ lineKey }) => line.of?.includes(lineKey)).map((other) => typedLineName(meter, other));
  return [
    line.pricing !== 'price' && t(`tariffs.line.pricingHint.${line.pricing}`),
    line.pricing !== 'price' && t(`tariffs.line.limitsHint.${line.limitsPer}`),
    line.kind === 'percent' &&
      (line.of ? t('tariffs.line.ofSome', { names: chosen.join(', ') || '—' }) : t('tariffs.line.ofAll')),
    isTyped(line.times) && t('tariffs.line.timesSet', { times: line.times }),
    line.isCredit && t('tariffs.line.creditSet'),
    (line.rounding !== 'usual' || line.quantityRounding) && t('tariffs.line.roundingSet'),
  ]
    .filter(Boolean)
    .join(' ');
}

interface LineFieldsProps {
  meter: TariffMeter;
  index: number;
  onOpen: () => void;
}

export function LineFields({ meter, index, onOpen }: LineFieldsProps): ReactElement | null {
  const currency = useCurrency();
  const { isCramped } = useRoom();
  const { control, typed } = useTariffDraft();
  const timesError = useFormState({ control }).errors.tariff?.lines?.[index]?.times?.message;
  const line = typed.lines[index];
  if (!line) return null;

  const name = typedLineName(meter, line);
  const unit = typed.converts ? typed.billedUnit.trim() || t('bill.someUnit') : meter.unit;
  const suffix = priceUnit(line, unit, typed.inCents, currency);
  const hint = optionsText(meter, line, typed);
  const at = `tariff.lines.${index}.steps` as const;
  const isStepped = line.pricing !== 'price';

  return (
    <View className="gap-3 px-4 py-3">
      <View className="flex-row gap-2">
        {isStepped ? (
          <View className="flex-1 px-1">
            <Muted tone="normal" className="font-medium">
              {name}
            </Muted>
            <Muted>{hint}</Muted>
          </View>
        ) : (
          <BillFigure name={`${at}.0.price`} label={name} suffix={suffix} hint={hint} className="flex-1" />
        )}
        <IconButton
          icon={Ellipsis}
          label={t('tariffs.line.options', { name })}
          onPress={onOpen}
          className={isStepped ? undefined : 'mt-7'}
        />
      </View>
      {isStepped &&
        shownSteps(line).map((_, step) => (
          <View key={step} className={isCramped ? 'gap-2' : 'flex-row gap-2'}>
            <BillFigure
              name={`${at}.${step}.upTo`}
              label={t('tariffs.line.upTo', { unit })}
              aria-label={t('tariffs.line.stepLimit', { name, number: step + 1, unit })}
              placeholder={step > 0 ? t('tariffs.line.noLimit') : undefined}
              className={isCramped ? undefined : 'flex-1'}
            />
            <BillFigure
              name={`${at}.${step}.price`}
              label={suffix}
              aria-label={t('tariffs.line.stepPrice', { name, number: step + 1, unit: suffix })}
              className={isCramped ? undefined : 'flex-1'}
            />
          </View>
        ))}
      {timesError && (
        <FieldError label={name} error={t('tariffs.line.timesError', { error: timesError })} className="px-1" />
      )}
    </View>
  );
}
