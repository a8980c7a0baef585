import { toFixed, verificationNoticeOn, verifyByOf, type Ledger } from '@meters/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDay } from '@/lib/format';
import { useToday } from '@/lib/today';
import { Notice } from '../Notice';
import { listNames } from './kind-text';

/** What a meter needs because of its kind, and its verification. */
export function KindNotices({ ledger }: { ledger: Ledger }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { meter, tariffs, entries, inputs = [], awaited = [] } = ledger;
  const meterId = meter.id;
  const verifyBy = verifyByOf(ledger);
  const edit = (): void => navigation.navigate('MeterEditor', { meterId });
  const changeDate = [{ label: t('kinds.verification.change'), onPress: edit }];
  const noticeOn = verificationNoticeOn(meter);
  // Between two rounds it waits for all its inputs, which is no news.
  const isHeldUp =
    !meter.archived &&
    awaited.length > 0 &&
    (awaited.length < inputs.filter((input) => !input.meter.archived).length || entries.length === 0);
  // Only an import or another device can give a feed-in zone a plain rate.
  const charging = tariffs.find(({ zoneRates }) =>
    meter.exportZones.some((zone) => toFixed(zoneRates[zone] ?? '0') > 0n),
  );
  return (
    <>
      {isHeldUp && <Notice text={t('kinds.derived.waits', { names: listNames(awaited) })} />}
      {inputs.length < meter.inputs.length && (
        <Notice
          kind="warning"
          text={t('kinds.derived.lostInput')}
          actions={[{ label: t('kinds.derived.chooseInputs'), onPress: edit }]}
        />
      )}
      {charging && (
        <Notice
          kind="warning"
          text={t('kinds.solar.charged', { day: formatDay(charging.validFrom) })}
          actions={[
            {
              label: t('kinds.solar.openTariff'),
              onPress: () => navigation.navigate('TariffEditor', { meterId, tariffId: charging.id }),
            },
          ]}
        />
      )}
      {verifyBy && noticeOn && noticeOn <= today && (
        <Notice
          kind="warning"
          text={t(verifyBy < today ? 'kinds.verification.over' : 'kinds.verification.soon', {
            day: formatDay(verifyBy),
          })}
          actions={changeDate}
        />
      )}
      {noticeOn && !verifyBy && <Notice text={t('kinds.verification.replaced')} actions={changeDate} />}
    </>
  );
}
