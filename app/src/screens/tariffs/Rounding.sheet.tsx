import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ListRow, ListSection, SwitchRow } from '@/components/List';
import { Sheet } from '@/components/Sheet';
import { RoundingField } from './components/RoundingField';
import { useTariffDraft } from './useTariffDraft';

/** The rarer options of the whole bill, behind one row. */
export function RoundingRow(): ReactElement {
  const { t } = useTranslation();
  const { typed, change } = useTariffDraft();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const title = t('tariffs.rounding.title');
  return (
    <>
      <ListRow icon={SlidersHorizontal} title={title} onPress={() => setOpen(true)} />
      <Sheet open={open} onClose={close} title={title} footer={<Button label={t('tariffs.done')} onPress={close} />}>
        <ListSection className="bg-fill">
          <SwitchRow
            title={t('tariffs.conversion.switch')}
            description={t('tariffs.conversion.switchHint')}
            checked={typed.converts}
            onChange={(converts) => change({ converts })}
          />
        </ListSection>
        <RoundingField
          of="quantity"
          label={t('tariffs.rounding.quantityRounding')}
          value={typed.quantityRounding}
          onChange={(quantityRounding) => change({ quantityRounding })}
        />
        <RoundingField
          of="line"
          label={t('tariffs.rounding.lineRounding')}
          value={typed.lineRounding}
          onChange={(lineRounding) => change({ lineRounding })}
        />
        <RoundingField
          of="total"
          label={t('tariffs.rounding.totalRounding')}
          value={typed.totalRounding}
          onChange={(totalRounding) => totalRounding && change({ totalRounding })}
        />
      </Sheet>
    </>
  );
}
