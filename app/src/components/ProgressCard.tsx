import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from './Card';

interface ProgressCardProps {
  title: string;
  text: string;
  done: number;
  total: number;
}

export function ProgressCard({ title, text, done, total }: ProgressCardProps): ReactElement {
  return (
    <Card title={title} subtitle={text}>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={total}
        aria-valuenow={done}
        className="h-2 overflow-hidden rounded-full bg-fill"
      >
        <View className="h-full rounded-full bg-accent" style={{ width: `${(done / total) * 100}%` }} />
      </View>
    </Card>
  );
}
