import { lastSoundEntry, traitsOf, versionBefore, type Ledger, type Tariff } from '@meters/core';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { MomentField } from '@/components/fields/MomentField';
import { ListRow, ListSection } from '@/components/List';
import { today } from '@/lib/today';
import { useCurrency } from '@/stores/currency';
import { countsGasByVolume, shapesFor, withShape, type BillShape } from '../bill-shapes';
import { ChoiceSheet } from '../Choice.sheet';
import { isFilledIn } from '../line-form';
import { RoundingRow } from '../Rounding.sheet';
import { typedTerms, type TariffMeter } from '../tariff-form';
import { TryBillRow } from '../TryBill.sheet';
import { useTariffDraft } from '../useTariffDraft';
import { ConversionCard } from './ConversionCard';
import { CycleFields } from './CycleFields';
import { LineList } from './LineList';
import { PlainPrices } from './PlainPrices';
import { TypicalMonth } from './TypicalMonth';

interface TariffFieldsProps {
  meter: TariffMeter;
  /** None while the meter is being created. */
  ledger?: Ledger;
  /** The version that a new one follows, for comparison. */
  inForce?: Tariff | null;
  /** Of the plain form's card. */
  title?: string;
  subtitle?: string;
  /** Off where the page itself says what the prices come to. */
  showsMonth?: boolean;
  autoFocus?: boolean;
}

/** The cards of a tariff, plain or itemised. They edit `tariff` in the surrounding form, and save nothing. */
export function TariffFields(props: TariffFieldsProps): ReactElement {
  const { meter, ledger, inForce, title, subtitle, showsMonth = true, autoFocus } = props;
  const { t } = useTranslation();
  const currency = useCurrency();
  const { control, typed, change } = useTariffDraft();
  const [choosesShape, setChoosesShape] = useState(false);
  const { hasUse, needsLines } = traitsOf(meter);
  const terms = typedTerms(typed, meter.zoneCount);

  function start(shape: BillShape): void {
    const lastRead = ledger && lastSoundEntry(ledger)?.reading.takenOn;
    change(withShape(typed, shape, meter, currency, lastRead ?? today()));
  }

  function itemise(shape?: BillShape): void {
    Keyboard.dismiss();
    if (typed.lines.some(isFilledIn)) change({ isItemised: true });
    else if (shape) start(shape);
    else setChoosesShape(true);
  }

  const splits = (typed.isItemised || typed.split) && versionBefore(ledger?.tariffs ?? [], typed.validFrom);
  const typicalMonth = showsMonth && hasUse && terms && <TypicalMonth meter={meter} ledger={ledger} terms={terms} />;
  // A new service's first price starts with its first bill.
  const validFrom = (hasUse || ledger) && (
    <MomentField
      control={control}
      name="tariff.validFrom"
      label={t('tariffs.validFrom')}
      hint={t(!hasUse ? 'kinds.service.validFrom' : splits ? 'tariffs.validFromDays' : 'tariffs.validFromReadings')}
    />
  );

  return (
    <>
      {typed.isItemised ? (
        <>
          {typed.converts && <ConversionCard unit={meter.unit} />}
          <LineList meter={meter} />
          {typicalMonth}
          <Card>
            {validFrom}
            <CycleFields hasBillDates={hasUse} />
          </Card>
          {hasUse && (
            <ListSection>
              <TryBillRow meter={meter} terms={terms} />
              <RoundingRow />
              {!needsLines && (
                <ListRow icon={Undo2} title={t('tariffs.toPlain')} onPress={() => change({ isItemised: false })} />
              )}
            </ListSection>
          )}
        </>
      ) : (
        <Card title={title} subtitle={subtitle}>
          <PlainPrices meter={meter} inForce={inForce} autoFocus={autoFocus} />
          {typicalMonth}
          {countsGasByVolume(meter) && (
            <Button variant="ghost" label={t('tariffs.perKwh')} onPress={() => itemise('gas')} />
          )}
          {validFrom}
          <Button variant="ghost" label={t('tariffs.moreLines')} onPress={itemise} className="-my-1" />
        </Card>
      )}
      <ChoiceSheet
        open={choosesShape}
        onClose={() => setChoosesShape(false)}
        title={t('tariffs.shapeTitle')}
        subtitle={t('tariffs.shapeNote')}
        choices={shapesFor(meter).map((shape) => ({
          title: t(`tariffs.shape.${shape}.title`),
          description: t(`tariffs.shape.${shape}.text`),
          onPress: () => start(shape),
        }))}
      />
    </>
  );
}
