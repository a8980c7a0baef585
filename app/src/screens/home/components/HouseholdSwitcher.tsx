import type { Household } from '@meters/core';
import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { CheckRow, ListRow, ListSection } from '@/components/List';
import { Sheet } from '@/components/Sheet';
import { UnsyncedMark } from '@/components/sync/UnsyncedMark';
import { Muted, Title } from '@/components/Text';
import { chosenHouseholdId } from '@/stores/household';
import { useRows } from '@/stores/shown-rows';
import { usePalette } from '@/theme/usePalette';
import { PINNED_TEXT } from '@/theme/useRoom';

export function HouseholdSwitcher({ household }: { household: Household }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { muted } = usePalette();
  const households = useRows((rows) => rows.households);
  const [open, setOpen] = useState(false);

  function choose(householdId: string): void {
    setOpen(false);
    chosenHouseholdId.remember(householdId);
  }
  function edit(householdId?: string): void {
    setOpen(false);
    navigation.navigate('HouseholdEditor', { householdId });
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('home.switch', { name: household.name })}
        onPress={() => setOpen(true)}
        className="min-h-11 justify-center active:opacity-60"
      >
        <View className="flex-row items-center gap-1.5">
          <Title numberOfLines={1} maxFontSizeMultiplier={1.1} className="shrink">
            {household.name}
          </Title>
          <View>
            <ChevronDown size={24} color={muted} />
          </View>
          <UnsyncedMark table="household" id={household.id} />
        </View>
        {household.addressLabel ? (
          <Muted {...PINNED_TEXT} numberOfLines={1}>
            {household.addressLabel}
          </Muted>
        ) : null}
      </Pressable>
      <Sheet open={open} onClose={() => setOpen(false)} title={t('home.households')}>
        <ListSection className="bg-fill">
          {households.map(({ id, name, addressLabel }) => (
            <CheckRow
              key={id}
              single
              title={name}
              description={addressLabel}
              checked={id === household.id}
              onChange={() => choose(id)}
            />
          ))}
        </ListSection>
        <ListSection className="bg-fill">
          <ListRow
            icon={Pencil}
            title={t('meters.household.edit')}
            description={household.name}
            onPress={() => edit(household.id)}
          />
          <ListRow icon={Plus} title={t('meters.household.add')} onPress={() => edit()} />
        </ListSection>
      </Sheet>
    </>
  );
}
