import { ListGroup } from 'heroui-native/list-group';
import { Separator } from 'heroui-native/separator';
import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View, type PressableProps } from 'react-native';
import { usePalette } from '@/theme/usePalette';
import { useRoom } from '@/theme/useRoom';
import { NOT_PRESSABLE } from './not-pressable';
import { Body, Muted } from './Text';

interface ListSectionProps {
  title?: string;
  footnote?: string;
  /** `bg-fill` suits a list inside a sheet or a card. */
  className?: string;
  children: ReactNode;
}

/** A grouped list under a muted heading. */
export function ListSection({ title, footnote, className, children }: ListSectionProps): ReactElement {
  return (
    <View className="gap-2">
      {title !== undefined && (
        <Muted role="heading" className="px-4 font-medium">
          {title}
        </Muted>
      )}
      <ListGroup className={cn('p-0', className)}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={(child as ReactElement).key ?? index}>
            {index > 0 && <Separator thickness={1} className="mx-4" />}
            {child}
          </Fragment>
        ))}
      </ListGroup>
      {footnote ? <Muted className="px-4">{footnote}</Muted> : null}
    </View>
  );
}

interface RowContent {
  title: string;
  description?: string | null;
  /** A line under the description that should not be missed. */
  warning?: string | null;
  icon?: LucideIcon;
  /** Takes the icon's place. */
  leading?: ReactNode;
  /** Not a control: the whole row is one. */
  trailing?: ReactNode;
  danger?: boolean;
  className?: string;
}

function Row({
  title,
  description,
  warning,
  icon: Icon,
  leading,
  trailing,
  danger,
  className,
  ...press
}: RowContent & PressableProps): ReactElement {
  const { foreground, dangerText } = usePalette();
  // With very large text, the words need the icon's room.
  const { isCramped } = useRoom();
  return (
    <ListGroup.Item
      {...(press.onPress ? press : NOT_PRESSABLE)}
      className={cn(
        'min-h-14 py-3',
        press.onPress ? 'active:bg-fill' : 'cursor-auto',
        press.disabled && 'opacity-50',
        className,
      )}
    >
      {!isCramped && (leading ?? (Icon && <Icon size={22} color={danger ? dangerText : foreground} />))}
      <ListGroup.ItemContent>
        <Body tone={danger ? 'danger' : 'normal'} className="font-medium">
          {title}
        </Body>
        {description ? <Muted>{description}</Muted> : null}
        {warning ? <Muted tone="warning">{warning}</Muted> : null}
      </ListGroup.ItemContent>
      {trailing}
    </ListGroup.Item>
  );
}

export function ListRow({
  onPress,
  value,
  trailing,
  ...row
}: RowContent & { value?: string; onPress?: () => void }): ReactElement {
  const { isNarrow } = useRoom();
  const description = [isNarrow && value, row.description].filter(Boolean).join('\n');
  const end = (
    <>
      {value && !isNarrow ? (
        <Body tone="muted" className="max-w-1/2 text-right">
          {value}
        </Body>
      ) : null}
      {trailing}
      {onPress && !row.danger && <ListGroup.ItemSuffix />}
    </>
  );
  return <Row {...row} description={description} role="button" onPress={onPress && (() => onPress())} trailing={end} />;
}

type ToggleProps = RowContent & { checked: boolean; onChange: (checked: boolean) => void; disabled?: boolean };

/** Only drawn, since its row is the control. heroui's Switch in a row fails axe's `nested-interactive`, even when hidden. */
export function SwitchPicture({ checked }: { checked: boolean }): ReactElement {
  return (
    <View className={cn('h-7 w-12 rounded-full p-0.5', checked ? 'items-end bg-accent' : 'items-start bg-muted/50')}>
      <View className="size-6 rounded-full bg-white" />
    </View>
  );
}

export function SwitchRow({ checked, onChange, ...row }: ToggleProps): ReactElement {
  return (
    <Row
      {...row}
      role="switch"
      aria-label={row.title}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      trailing={<SwitchPicture checked={checked} />}
    />
  );
}

/** One of several that can be on, or with `single`, the one choice of a list. */
export function CheckRow({
  checked,
  onChange,
  single,
  trailing,
  ...row
}: ToggleProps & { single?: boolean }): ReactElement {
  const { surface } = usePalette();
  const mark = (
    <>
      {trailing}
      <View
        className={cn(
          'size-6 items-center justify-center',
          single ? 'rounded-full' : 'rounded-lg',
          checked ? 'bg-link' : 'border-2 border-muted',
        )}
      >
        {checked && <Check size={16} strokeWidth={3} color={surface} />}
      </View>
    </>
  );
  return (
    <Row
      {...row}
      role={single ? 'radio' : 'checkbox'}
      aria-checked={checked}
      onPress={() => onChange(single || !checked)}
      trailing={mark}
    />
  );
}
