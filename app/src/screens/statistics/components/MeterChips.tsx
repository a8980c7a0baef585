import { UTILITIES, type Ledger } from '@meters/core';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { ChipRow } from '@/components/fields/ChipRow';
import { Chip } from '@/components/fields/Chips';
import { CheckRow, ListSection } from '@/components/List';
import { MeterIcon } from '@/components/MeterIcon';
import { Sheet } from '@/components/Sheet';
import { UTILITY_ICONS } from '@/components/TintedIcon';
import { meterFilter, type MeterFilter } from '../hooks/useMeterFilter';

interface MeterChipsProps {
  all: readonly Ledger[];
  shown: readonly Ledger[];
  filter: MeterFilter;
}

export function MeterChips({ all, shown, filter }: MeterChipsProps): ReactElement | null {
  const { t } = useTranslation();
  const [ticked, setTicked] = useState<string[] | null>(null);
  if (all.length < 2) return null;

  const utilities = UTILITIES.filter((utility) => all.some(({ meter }) => meter.utility === utility));
  const isChosen = Array.isArray(filter);
  const chosenName = shown.length === 1 ? shown[0]?.meter.name : t('statistics.filter.some', { count: shown.length });
  function apply(): void {
    meterFilter.remember(ticked && ticked.length > 0 ? ticked : 'all');
    setTicked(null);
  }

  return (
    <>
      <ChipRow>
        <Chip
          role="button"
          icon={ListFilter}
          label={(isChosen && chosenName) || t('statistics.filter.meters')}
          selected={isChosen}
          onPress={() => setTicked(filter === 'all' ? [] : shown.map(({ meter }) => meter.id))}
        />
        <View role="radiogroup" aria-label={t('statistics.filter.label')} className="flex-row gap-2">
          <Chip
            role="radio"
            label={t('statistics.filter.all')}
            selected={filter === 'all'}
            onPress={() => meterFilter.remember('all')}
          />
          {utilities.map((utility) => (
            <Chip
              key={utility}
              role="radio"
              icon={UTILITY_ICONS[utility]}
              label={t(`common.utility.${utility}`)}
              selected={filter === utility}
              onPress={() => meterFilter.remember(utility)}
            />
          ))}
        </View>
      </ChipRow>
      <Sheet
        open={ticked !== null}
        onClose={() => setTicked(null)}
        title={t('statistics.filter.choose')}
        footer={
          <Button
            label={
              ticked?.length ? t('statistics.filter.show', { count: ticked.length }) : t('statistics.filter.showAll')
            }
            onPress={apply}
          />
        }
      >
        <ListSection className="bg-fill">
          {all.map(({ meter }) => (
            <CheckRow
              key={meter.id}
              title={meter.name}
              description={meter.archived ? t('statistics.filter.archived') : null}
              leading={<MeterIcon meter={meter} size={32} />}
              checked={ticked?.includes(meter.id) ?? false}
              onChange={(checked) =>
                setTicked((ids) => ids && (checked ? [...ids, meter.id] : ids.filter((id) => id !== meter.id)))
              }
            />
          ))}
        </ListSection>
      </Sheet>
    </>
  );
}
