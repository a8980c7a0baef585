import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Heading } from '@/components/Text';
import { usePalette } from '@/theme/usePalette';

interface CardLinkProps {
  title: string;
  leading?: ReactNode;
  onPress: () => void;
  children: ReactNode;
}

/** A card's title and figures as one button that opens the detail. */
export function CardLink({ title, leading, onPress, children }: CardLinkProps): ReactElement {
  return (
    <Pressable role="button" onPress={() => onPress()} className="gap-2 active:opacity-60">
      <View className="flex-row items-center gap-2">
        {leading}
        <Heading className="flex-1">{title}</Heading>
        <ChevronRight size={20} color={usePalette().muted} />
      </View>
      {children}
    </Pressable>
  );
}
