import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from './Card';

interface ProgressCardProps {
  title: string;
  text: string;
  done: number;
  total: number;
}

export function ProgressBar({ title, done, total }: Omit<ProgressCardProps, 'text'>): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={title}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      className="h-2 overflow-hidden rounded-full bg-default"
    >
      <View className="h-full rounded-full bg-accent" style={{ width: `${(done / total) * 100}%` }} />
    </View>
  );
}

export function ProgressCard({ text, ...progress }: ProgressCardProps): ReactElement {
  return (
    <Card title={progress.title} subtitle={text}>
      <ProgressBar {...progress} />
    </Card>
  );
}
