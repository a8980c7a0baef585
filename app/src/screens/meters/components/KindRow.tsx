import { METER_KINDS, type Ledger, type MeterKind } from '@meters/core';
import type { LucideIcon } from 'lucide-react-native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Cylinder from 'lucide-react-native/icons/cylinder';
import Gauge from 'lucide-react-native/icons/gauge';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Shapes from 'lucide-react-native/icons/shapes';
import Sigma from 'lucide-react-native/icons/sigma';
import Sun from 'lucide-react-native/icons/sun';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ListRow, ListSection } from '@/components/List';
import { ChoiceSheet } from '../../tariffs/Choice.sheet';
import { useMeterSetup } from '../useMeterSetup';

const ICONS: Record<MeterKind, LucideIcon> = {
  counter: Gauge,
  solar: Sun,
  net: ArrowUpDown,
  tank: Cylinder,
  derived: Sigma,
  service: ReceiptText,
};

/** Feed-in needs a zone of its own, and zones are fixed once there are readings. */
function canBecome({ meter, entries }: Ledger, kind: MeterKind): boolean {
  const { stored, feedsIn } = METER_KINDS[kind];
  return stored.source === meter.source && !(feedsIn && meter.zoneCount === 1 && entries.length > 0);
}

/** The one way to the other kinds of meter. */
export function KindRow({ kind, ledger }: { kind: MeterKind; ledger: Ledger | undefined }): ReactElement | null {
  const { t } = useTranslation();
  const { chooseKind } = useMeterSetup(!ledger);
  const [open, setOpen] = useState(false);
  const offered = (Object.keys(METER_KINDS) as MeterKind[]).filter((one) => !ledger || canBecome(ledger, one));
  if (offered.length < 2) return null;
  const row =
    kind === 'counter' && !ledger
      ? { icon: Shapes, title: t('kinds.others') }
      : { icon: ICONS[kind], title: t(`kinds.names.${kind}.title`), description: t('kinds.label') };
  return (
    <>
      <ListSection>
        <ListRow
          {...row}
          onPress={() => {
            Keyboard.dismiss();
            setOpen(true);
          }}
        />
      </ListSection>
      <ChoiceSheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('kinds.choose')}
        choices={offered.map((one) => ({
          icon: ICONS[one],
          title: t(`kinds.names.${one}.title`),
          description: t(`kinds.names.${one}.text`),
          onPress: () => chooseKind(one),
        }))}
      />
    </>
  );
}
