import { acceptBill, billStatusOf, checkBill, deleteSupplierBill, withdrawAcceptance } from '@meters/core';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { useCommand } from '@/components/commands/useCommand';
import { DeleteSection } from '@/components/DeleteSection';
import { Notice } from '@/components/Notice';
import { PhotoField } from '@/components/photos/PhotoField';
import { usePhotoDraft } from '@/components/photos/usePhotoDraft';
import { MissingLayout } from '@/layouts/Missing.layout';
import { PageLayout } from '@/layouts/Page.layout';
import { useMoney } from '@/stores/currency';
import { usePhotos } from '@/stores/photos';
import { OwnLinesCard, VerdictCard } from './components/BillCards';
import { BillRemedies } from './components/BillRemedies';
import { withSupplier, type SupplierPageProps } from './components/WithSupplier';
import { billPeriod } from './supplier-text';
import { reportRefusal, SUPPLIER_DIALOGS } from './wording';

function BillCheckPage({ account, route, navigation }: SupplierPageProps<'BillCheck'>): ReactElement {
  const { t } = useTranslation();
  const run = useCommand();
  const money = useMoney();
  const photos = usePhotos();
  const { billId } = route.params;
  const draft = usePhotoDraft({ ownerType: 'supplierBill', ownerId: billId });
  const bill = account.bills.find(({ id }) => id === billId);
  if (!bill) return <MissingLayout />;
  const check = checkBill(account, bill);
  const status = billStatusOf(account, bill);

  const accept = (): void =>
    void run(acceptBill, billId, { done: t('suppliers.bill.accepted'), onRefusal: reportRefusal });
  const withdraw = {
    label: t('suppliers.bill.withdraw'),
    onPress: () => void run(withdrawAcceptance, billId, { done: t('common.saved'), onRefusal: reportRefusal }),
  };
  const remove = async (): Promise<void> => {
    if (await run(deleteSupplierBill, bill, { done: t('suppliers.bill.deleted'), ...SUPPLIER_DIALOGS }))
      navigation.goBack();
  };

  return (
    <PageLayout
      title={t('suppliers.bill.title')}
      subtitle={billPeriod(bill)}
      actions={
        <IconButton
          icon={Pencil}
          label={t('suppliers.bill.edit')}
          onPress={() => navigation.navigate('BillEditor', route.params)}
        />
      }
    >
      <VerdictCard bill={bill} check={check} status={status} />
      {status === 'accepted' && (
        <Notice text={t('suppliers.bill.acceptedText', { amount: money(check.difference) })} actions={[withdraw]} />
      )}
      {status === 'moved' && (
        <Notice
          kind="warning"
          text={t('suppliers.bill.movedText')}
          actions={[{ label: t('suppliers.bill.readjust'), onPress: accept }, withdraw]}
        />
      )}
      {check.meters.map((billed) => (
        <OwnLinesCard key={billed.ledger.meter.id} billed={billed} />
      ))}
      {status === 'differs' && <BillRemedies account={account} bill={bill} check={check} onAccept={accept} />}
      <Card>
        <PhotoField
          draft={draft}
          label={t('suppliers.bill.files')}
          hint={t('suppliers.bill.filesHint')}
          saved={photos(billId)}
        />
      </Card>
      <DeleteSection title={t('suppliers.bill.delete')} onPress={remove} />
    </PageLayout>
  );
}

export const BillCheckScreen = withSupplier<'BillCheck'>(BillCheckPage);
