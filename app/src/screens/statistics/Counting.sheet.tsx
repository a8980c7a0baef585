import type { Counting } from '@meters/core';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Segmented } from '@/components/fields/Segmented';
import { Sheet } from '@/components/Sheet';
import { Muted, Strong } from '@/components/Text';
import type { Preference } from '@/stores/preferences';
import { consumptionCounting, costCounting } from './hooks/useSubject';

const WAYS: readonly Counting[] = ['reading', 'days'];

function Choice({ label, preference }: { label: string; preference: Preference<Counting> }): ReactElement {
  const { t } = useTranslation();
  const counting = preference.useValue();
  const options = WAYS.map((value) => ({ value, label: t(`statistics.counting.${value}.name`) }));
  return (
    <View className="gap-2">
      <Strong>{label}</Strong>
      <Segmented label={label} options={options} value={counting} onChange={preference.remember} />
      <Muted>{t(`statistics.counting.${counting}.text`)}</Muted>
    </View>
  );
}

/** The header's button for the two ways of counting, and its sheet. */
export function CountingButton(): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const title = t('statistics.counting.title');
  return (
    <>
      <IconButton icon={SlidersHorizontal} label={title} onPress={() => setOpen(true)} />
      <Sheet open={open} onClose={() => setOpen(false)} title={title} subtitle={t('statistics.counting.scope')}>
        <Choice label={t('statistics.cost')} preference={costCounting} />
        <Choice label={t('statistics.consumption.title')} preference={consumptionCounting} />
      </Sheet>
    </>
  );
}
