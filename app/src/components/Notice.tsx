import { cn } from 'heroui-native/utils';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { usePalette } from '@/theme/usePalette';
import { useAlert } from './feedback/announce';
import { Muted, Strong } from './Text';

const KINDS = {
  info: { icon: Info, background: 'bg-accent/10', color: 'link' },
  warning: { icon: TriangleAlert, background: 'bg-warning/15', color: 'warningText' },
  danger: { icon: CircleAlert, background: 'bg-danger/10', color: 'dangerText' },
} as const;

export interface NoticeAction {
  label: string;
  onPress: () => void;
}

interface NoticeProps {
  kind?: keyof typeof KINDS;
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
  const { icon: Icon, background, color } = KINDS[kind];
  const palette = usePalette();
  useAlert(isAlert ? [title, text].filter(Boolean).join('. ') : undefined);
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      className={cn('flex-row gap-3 rounded-2xl p-3', background, actions.length > 0 && 'pb-0.5')}
    >
      <View className="pt-0.5">
        <Icon size={18} color={palette[color]} />
      </View>
      <View className="flex-1 gap-0.5">
        {title ? <Strong>{title}</Strong> : null}
        {text ? <Muted tone="normal">{text}</Muted> : null}
        {children}
        {actions.length > 0 && (
          <View className="flex-row flex-wrap gap-x-5">
            {actions.map(({ label, onPress }) => (
              <Pressable
                key={label}
                role="button"
                onPress={() => onPress()}
                className="min-h-11 min-w-11 max-w-full justify-center py-1.5 active:opacity-60"
              >
                <Muted tone="link" className="font-semibold">
                  {label}
                </Muted>
              </Pressable>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}
