import { meterTable } from '@meters/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { TextField } from '@/components/fields/TextField';
import { useRoom } from '@/theme/useRoom';
import { shownFactors } from '../tariff-form';
import { useTariffDraft } from '../useTariffDraft';
import { BillFigure } from './BillFigure';

export function ConversionCard({ unit }: { unit: string }): ReactElement {
  const { t } = useTranslation();
  const { control, typed } = useTariffDraft();
  const cell = useRoom().isCramped ? 'w-full px-1' : 'w-1/2 px-1';
  return (
    <Card title={t('tariffs.conversion.title', { unit })} subtitle={t('tariffs.conversion.note')}>
      <View className="-mx-1 flex-row flex-wrap gap-y-3">
        {shownFactors(typed).map((_, index) => (
          <BillFigure
            key={index}
            name={`tariff.factors.${index}`}
            label={t('tariffs.conversion.factor', { number: index + 1 })}
            placeholder={index > 0 ? t('meters.optional') : undefined}
            className={cell}
          />
        ))}
        <BillFigure
          name="tariff.divisor"
          label={t('tariffs.conversion.divisor')}
          placeholder={t('meters.optional')}
          className={cell}
        />
        <TextField
          control={control}
          name="tariff.billedUnit"
          label={t('tariffs.conversion.unit')}
          maxLength={meterTable.fields.shape.unit.maxLength ?? undefined}
          autoCapitalize="none"
          autoCorrect={false}
          className={cell}
        />
      </View>
    </Card>
  );
}
