import {
  contradicts,
  traitsOf,
  versionOn,
  type BillCheck,
  type SupplierAccount,
  type SupplierBill,
} from '@meters/core';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import FileCheck from 'lucide-react-native/icons/file-check';
import Plus from 'lucide-react-native/icons/plus';
import Send from 'lucide-react-native/icons/send';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ListRow, ListSection } from '@/components/List';
import { formatDay } from '@/lib/format';
import { useToday } from '@/lib/today';
import { useMoney } from '@/stores/currency';
import { useDocument } from '../../payments/proof/useDocument';
import { signed } from '../../statistics/text';
import { ownReadingsDocument } from '../documents/own-readings';

interface BillRemediesProps {
  account: SupplierAccount;
  bill: SupplierBill;
  check: BillCheck;
  onAccept: () => void;
}

/** The ways to settle a bill's difference. */
export function BillRemedies({ account, bill, check, onAccept }: BillRemediesProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const money = useMoney();
  const today = useToday();
  const evidence = useDocument(() => ownReadingsDocument(account, bill, check, money));
  const counters = check.meters.filter(({ ledger }) => traitsOf(ledger.meter).takesReadings);

  const unread = counters.flatMap(({ ledger: { meter }, ends }) =>
    ends.flatMap(({ day, entry }) => (entry || day > today ? [] : { meter, day })),
  );
  const disputed = counters.filter(({ ledger, ends }) => ends.some((end) => contradicts(ledger, end)));
  const toSend = (disputed.length > 0 ? disputed : counters).flatMap(({ ledger, ends: [start, end] }) => {
    const { entry } = contradicts(ledger, start) && !contradicts(ledger, end) ? start : end;
    return entry ? { meter: ledger.meter, readingId: entry.reading.id } : [];
  });
  return (
    <ListSection title={t('suppliers.bill.next')}>
      {unread.map(({ meter, day }) => (
        <ListRow
          key={meter.id + day}
          icon={Plus}
          title={t('suppliers.bill.addReading', { meter: meter.name, day: formatDay(day) })}
          onPress={() => navigation.navigate('ReadingEditor', { meterId: meter.id, takenOn: day })}
        />
      ))}
      {toSend.map(({ meter, readingId }) => (
        <ListRow
          key={readingId}
          icon={Send}
          title={t('suppliers.bill.send', { meter: meter.name })}
          description={t('suppliers.bill.sendHint')}
          onPress={() => navigation.navigate('Send', { meterIds: [meter.id], readingId })}
        />
      ))}
      {counters.length > 0 && (
        <ListRow
          icon={FileCheck}
          title={t('suppliers.bill.evidence')}
          description={t('suppliers.bill.evidenceHint')}
          trailing={evidence.busy && <ActivityIndicator aria-hidden />}
          onPress={evidence.make}
        />
      )}
      {check.meters.map(({ ledger: { meter, tariffs } }) => (
        <ListRow
          key={meter.id}
          icon={Tag}
          title={t('suppliers.bill.correct', { meter: meter.name })}
          onPress={() => {
            const tariffId = versionOn(tariffs, bill.lastDay)?.id;
            navigation.navigate('TariffEditor', {
              meterId: meter.id,
              ...(tariffId ? { tariffId } : { validFrom: bill.firstDay }),
            });
          }}
        />
      ))}
      <ListRow
        icon={Check}
        title={t('suppliers.bill.accept')}
        description={t('suppliers.bill.acceptHint', { amount: signed(check.difference, money) })}
        onPress={onAccept}
      />
    </ListSection>
  );
}
