import { periodAround, type Forecast, type Meter, type Period, type Subject } from '@meters/core';
import { t as translate } from 'i18next';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Segmented } from '@/components/fields/Segmented';
import { Sheet } from '@/components/Sheet';
import { Muted } from '@/components/Text';
import { TintedIcon, UtilityIcon } from '@/components/TintedIcon';
import { useToday } from '@/lib/today';
import { FactRow } from './components/FactRow';
import { useForecast } from './hooks/useForecast';
import { meterNames, spanName, subjectName } from './text';

/** One sentence for each method in use, naming its meters where they differ. */
function restsOn({ bases }: Forecast): string[] {
  const meters = new Map<string, Meter[]>();
  for (const { meter, basis } of bases) {
    const text =
      basis.kind === 'bills'
        ? translate('statistics.forecast.bills')
        : translate(`statistics.forecast.${basis.kind}`, {
            count: basis.kind === 'seasons' ? basis.years : basis.days,
          });
    meters.set(text, [...(meters.get(text) ?? []), meter]);
  }
  return [...meters].map(([text, using]) => (meters.size > 1 ? `${meterNames(using)}: ${text}` : text));
}

function ForecastRow({ subject, period }: { subject: Subject; period: Period }): ReactElement {
  const { t } = useTranslation();
  const { forecastFor, formatRoughly } = useForecast(subject);
  const forecast = forecastFor(period);
  const { quantity } = subject;
  const isOpen = forecast && forecast.low !== forecast.high;
  return (
    <View accessible>
      <FactRow
        leading={
          quantity ? <UtilityIcon utility={quantity.utility} size={28} /> : <TintedIcon icon={Wallet} size={28} />
        }
        name={subjectName(subject)}
        value={forecast ? `≈\u00a0${formatRoughly(forecast.expected)}` : t('statistics.forecast.tooThin')}
      />
      {isOpen && (
        <Muted className="text-right text-xs">
          {t('statistics.forecast.range', { low: formatRoughly(forecast.low), high: formatRoughly(forecast.high) })}
        </Muted>
      )}
    </View>
  );
}

interface ForecastsProps {
  subjects: readonly [Subject, ...Subject[]];
  period: Period;
}

function Forecasts({ subjects, period: given }: ForecastsProps): ReactElement {
  const { t } = useTranslation();
  const month = periodAround('month', useToday());
  const [kind, setKind] = useState(given.kind);
  const period = kind === 'month' ? month : given;
  const forecast = useForecast(subjects[0]).forecastFor(period);
  const notes = [
    ...(forecast ? restsOn(forecast) : []),
    forecast?.usesNewTariff && t('statistics.forecast.newTariff'),
    forecast?.startsLate && t('statistics.forecast.startsLate'),
    t('statistics.forecast.howSure'),
  ];
  return (
    <>
      {given.kind !== 'month' && (
        <Segmented
          label={t('statistics.period.label')}
          options={[month, given].map((one) => ({ value: one.kind, label: spanName(one) }))}
          value={kind}
          onChange={setKind}
        />
      )}
      <View className="gap-3 rounded-3xl bg-fill p-4">
        {subjects.map((subject) => (
          <ForecastRow key={subject.key} subject={subject} period={period} />
        ))}
      </View>
      <Muted className="px-4">{notes.filter(Boolean).join(' ')}</Muted>
    </>
  );
}

export function ForecastSheet({
  open,
  onClose,
  ...props
}: ForecastsProps & { open: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet open={open} onClose={onClose} title={t('statistics.forecast.title')}>
      <Forecasts {...props} />
    </Sheet>
  );
}
