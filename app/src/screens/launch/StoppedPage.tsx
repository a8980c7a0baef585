import DatabaseZap from 'lucide-react-native/icons/database-zap';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { COLUMN } from '@/layouts/column';

interface StoppedPageProps {
  title: string;
  text: string;
  action: { label: string; onPress: () => void };
}

/** Stands in for the whole app while it cannot run. */
export function StoppedPage({ title, text, action }: StoppedPageProps): ReactElement {
  return (
    <View className="flex-1 justify-center bg-background">
      <View style={COLUMN}>
        <EmptyState icon={DatabaseZap} title={title} text={text}>
          <Button {...action} />
        </EmptyState>
      </View>
    </View>
  );
}
