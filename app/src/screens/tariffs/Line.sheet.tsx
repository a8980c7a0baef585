import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { usePalette } from '@/theme/usePalette';
import { LineOptions } from './components/LineOptions';
import { typedLineName, type LineForm } from './line-form';
import type { TariffMeter } from './tariff-form';
import { useTariffDraft } from './useTariffDraft';

interface LineSheetProps {
  meter: TariffMeter;
  /** None while the sheet is closed. */
  lineKey: number | null;
  onClose: () => void;
  onMove: (from: number, to: number) => void;
  onRemove: (index: number) => void;
}

/** Each part of the sheet finds its line itself, since it still shows while it slides away from a removed one. */
function useLine(lineKey: number | null): { line: LineForm | undefined; index: number; count: number } {
  const { lines } = useTariffDraft().typed;
  const index = lines.findIndex((line) => line.lineKey === lineKey);
  return { line: lines[index], index, count: lines.length };
}

function Options({ meter, lineKey }: LineSheetProps): ReactElement | undefined {
  const { line, index } = useLine(lineKey);
  return line && <LineOptions key={index} meter={meter} line={line} index={index} />;
}

function Actions({ lineKey, onClose, onMove, onRemove }: LineSheetProps): ReactElement {
  const { t } = useTranslation();
  const { dangerText } = usePalette();
  const { line, index, count } = useLine(lineKey);

  function remove(): void {
    onClose();
    onRemove(index);
  }

  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon={Trash}
        color={dangerText}
        label={t('tariffs.line.remove')}
        disabled={!line || count === 1}
        onPress={remove}
      />
      <IconButton
        icon={ArrowUp}
        label={t('tariffs.line.up')}
        disabled={index < 1}
        onPress={() => onMove(index, index - 1)}
      />
      <IconButton
        icon={ArrowDown}
        label={t('tariffs.line.down')}
        disabled={!line || index === count - 1}
        onPress={() => onMove(index, index + 1)}
      />
      <Button label={t('tariffs.done')} onPress={onClose} className="flex-1" />
    </View>
  );
}

export function LineSheet(props: LineSheetProps): ReactElement {
  const { t } = useTranslation();
  const { line, index, count } = useLine(props.lineKey);
  return (
    <Sheet
      open={line !== undefined}
      onClose={props.onClose}
      title={line ? typedLineName(props.meter, line) : ''}
      subtitle={t('tariffs.line.place', { number: index + 1, total: count })}
      footer={<Actions {...props} />}
    >
      <Options {...props} />
    </Sheet>
  );
}
