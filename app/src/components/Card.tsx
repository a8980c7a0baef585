import { Surface } from 'heroui-native/surface';
import { cn } from 'heroui-native/utils';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Heading, Muted } from './Text';

interface CardProps {
  title?: string;
  subtitle?: string;
  /** Sits at the end of the title's row. */
  accessory?: ReactNode;
  className?: string;
  children?: ReactNode;
}

export function Card({ title, subtitle, accessory, className, children }: CardProps): ReactElement {
  return (
    <Surface className={cn('gap-4', className)}>
      {title !== undefined && (
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <Heading>{title}</Heading>
            {subtitle ? <Muted>{subtitle}</Muted> : null}
          </View>
          {accessory}
        </View>
      )}
      {children}
    </Surface>
  );
}
