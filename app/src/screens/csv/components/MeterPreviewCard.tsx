import { kindOf } from '@meters/core';
import {
  canRunBackwards,
  type ImportDraft,
  type ImportHome,
  type MeterChoice,
  type MeterPreview,
} from '@meters/core/src/import';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { describeUse } from '@/components/ledger/kind-text';
import { SwitchRow } from '@/components/List';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Heading, Muted, Strong } from '@/components/Text';
import { UtilityIcon } from '@/components/TintedIcon';
import { formatDay } from '@/lib/format';
import { seriesName } from '../import-text';
import { MeterChoiceForm } from './MeterChoiceForm';
import { MeterWarnings } from './MeterWarnings';
import { StartRow } from './StartRow';
import { ValueChart } from './ValueChart';

interface MeterPreviewCardProps {
  preview: MeterPreview;
  draft: ImportDraft;
  home: ImportHome;
  /** None leaves the meter out. */
  onChange: (choice: MeterChoice | null) => void;
}

function Summary({ preview: { plan, meter } }: { preview: MeterPreview }): ReactElement {
  const { t } = useTranslation();
  const [first, last] = [plan.readings[0], plan.readings.at(-1)];
  if (!first || !last) {
    const known = plan.skipped.some(({ cause }) => cause === 'already-there');
    return <Notice kind={known ? 'info' : 'warning'} text={t(known ? 'csv.preview.allKnown' : 'csv.preview.none')} />;
  }
  const quantity = describeUse(meter, plan.consumption);
  const span = { count: plan.readings.length, from: formatDay(first.takenOn), to: formatDay(last.takenOn) };
  return (
    <View>
      {plan.entries.some(({ previous }) => previous) && (
        <Strong>{kindOf(meter) === 'solar' ? quantity : t('csv.preview.used', { quantity })}</Strong>
      )}
      <Muted>{t(first === last ? 'csv.preview.single' : 'csv.preview.span', span)}</Muted>
    </View>
  );
}

export function MeterPreviewCard({ preview, draft, home, onChange }: MeterPreviewCardProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const { choice, meter, file, target } = preview;
  const isNet = kindOf(meter) === 'net';
  const mayBeNet =
    'fields' in target &&
    (isNet || (kindOf(meter) === 'counter' && preview.plan.drops.length > 1 && canRunBackwards(choice)));
  const columns = choice.zones.map(seriesName).join(', ');

  function finish(changed: MeterChoice | null): void {
    setOpen(false);
    onChange(changed);
  }

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <UtilityIcon utility={meter.utility} />
        <View className="flex-1">
          <Heading numberOfLines={2}>{meter.name}</Heading>
          <Muted numberOfLines={3}>
            {t('fields' in target ? 'csv.meter.isNew' : 'csv.meter.isStored', { columns })}
          </Muted>
        </View>
        <IconButton icon={Pencil} label={t('csv.meter.change', { name: meter.name })} onPress={() => setOpen(true)} />
      </View>
      {file.questions.length === 0 && (
        <>
          <ValueChart readings={file.readings} utility={meter.utility} showsUse={file.use !== undefined} />
          <Summary preview={preview} />
          {file.use && <StartRow meter={meter} use={file.use} onChange={(start) => onChange({ ...choice, start })} />}
          {mayBeNet && (
            <SwitchRow
              title={t('kinds.importAsNet.title')}
              description={t('kinds.importAsNet.text')}
              checked={isNet}
              onChange={(runsBackwards) => onChange({ ...choice, runsBackwards })}
              className="-mx-4 -my-2"
            />
          )}
          <MeterWarnings preview={preview} />
        </>
      )}
      <Sheet open={open} onClose={() => setOpen(false)} title={meter.name}>
        <MeterChoiceForm opened={choice} draft={draft} home={home} onDone={finish} />
      </Sheet>
    </Card>
  );
}
