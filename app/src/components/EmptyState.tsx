import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Body, Heading } from './Text';
import { TintedIcon } from './TintedIcon';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  text: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, children }: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-3 px-4 py-10">
      <TintedIcon icon={icon} size={72} className="mb-2 rounded-3xl" />
      <Heading className="text-center text-2xl font-bold">{title}</Heading>
      <Body tone="muted" className="text-center">
        {text}
      </Body>
      {children && <View className="mt-3 w-full gap-3">{children}</View>}
    </View>
  );
}
