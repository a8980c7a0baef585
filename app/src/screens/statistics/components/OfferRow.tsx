import type { Ledger } from '@meters/core';
import { useNavigation } from '@react-navigation/native';
import Scale from 'lucide-react-native/icons/scale';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, ListSection } from '@/components/List';
import { MeterIcon } from '@/components/MeterIcon';
import { Sheet } from '@/components/Sheet';

/** Leads to the comparison of tariffs, and asks for which meter if there are several. */
export function OfferRow({ ledgers, onLeave }: { ledgers: readonly Ledger[]; onLeave?: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [choosing, setChoosing] = useState(false);
  const [first, second] = ledgers;

  function compare({ meter }: Ledger): void {
    setChoosing(false);
    onLeave?.();
    navigation.navigate('TariffOffer', { meterId: meter.id });
  }

  return (
    <>
      <ListRow
        icon={Scale}
        title={t('statistics.offer.ask')}
        onPress={() => (first && !second ? compare(first) : setChoosing(true))}
      />
      <Sheet open={choosing} onClose={() => setChoosing(false)} title={t('statistics.offer.whichMeter')}>
        <ListSection className="bg-fill">
          {ledgers.map((ledger) => (
            <ListRow
              key={ledger.meter.id}
              leading={<MeterIcon meter={ledger.meter} size={32} />}
              title={ledger.meter.name}
              onPress={() => compare(ledger)}
            />
          ))}
        </ListSection>
      </Sheet>
    </>
  );
}
