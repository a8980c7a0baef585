import { Alert } from 'heroui-native/alert';
import { cn } from 'heroui-native/utils';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useAlert } from './feedback/announce';
import { LinkButton } from './LinkButton';
import { Muted, Strong } from './Text';

const TINTS = { info: 'bg-accent/10', success: 'bg-success/15', warning: 'bg-warning/15', danger: 'bg-danger/10' };

export interface NoticeAction {
  label: string;
  onPress: () => void;
}

interface NoticeProps {
  kind?: keyof typeof TINTS;
  title?: string;
  text?: string;
  actions?: readonly NoticeAction[];
  /** Is read out as it appears. */
  isAlert?: boolean;
  children?: ReactNode;
}

/** A banner inside a page, a card or a sheet, with the ways to settle it. */
export function Notice({
  kind = 'info',
  title,
  text,
  actions = [],
  isAlert = kind === 'danger',
  children,
}: NoticeProps): ReactElement {
  useAlert(isAlert ? [title, text].filter(Boolean).join('. ') : undefined);
  return (
    <Alert
      status={kind === 'info' ? 'accent' : kind}
      role={isAlert ? 'alert' : undefined}
      // The library names an alert by its title, which most notices lack.
      aria-labelledby={undefined}
      aria-describedby={undefined}
      className={cn('rounded-2xl', TINTS[kind], actions.length > 0 && 'pb-0.5')}
    >
      <Alert.Indicator className="pt-0.5" />
      <Alert.Content className="gap-0.5">
        {title ? <Strong>{title}</Strong> : null}
        {text ? <Muted tone="normal">{text}</Muted> : null}
        {children}
        {actions.length > 0 && (
          <View className="flex-row flex-wrap gap-x-5">
            {actions.map((action) => (
              <LinkButton key={action.label} {...action} />
            ))}
          </View>
        )}
      </Alert.Content>
    </Alert>
  );
}
