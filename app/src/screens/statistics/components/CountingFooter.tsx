import type { Counting, Subject } from '@meters/core';
import { cn } from 'heroui-native/utils';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CheckRow, ListSection } from '@/components/List';
import { Sheet } from '@/components/Sheet';
import { countingOf } from '../hooks/useSubject';
import { LinkButton } from './LinkButton';

const WAYS: readonly Counting[] = ['days', 'reading'];

interface CountingFooterProps {
  subject: Subject;
  className?: string;
  /** Another control, at the end of the row. */
  children?: ReactNode;
}

/** Says how a section counts, and switches it. One choice holds for all costs, and one for all consumption. */
export function CountingFooter({ subject, className, children }: CountingFooterProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const preference = countingOf(subject);
  const counting = preference.useValue();
  const title = t(subject.quantity ? 'statistics.counting.consumption' : 'statistics.counting.cost');
  const label = t(`statistics.counting.${counting}.name`);
  return (
    <View className={cn('-mb-3 -mt-2 flex-row flex-wrap justify-between gap-x-4', className)}>
      <LinkButton
        icon={ArrowLeftRight}
        tone="muted"
        label={label}
        spoken={`${title}: ${label}`}
        onPress={() => setOpen(true)}
      />
      {children}
      <Sheet open={open} onClose={() => setOpen(false)} title={title}>
        <ListSection className="bg-fill">
          {WAYS.map((way) => (
            <CheckRow
              key={way}
              single
              title={t(`statistics.counting.${way}.name`)}
              description={t(`statistics.counting.${way}.text`)}
              checked={way === counting}
              onChange={() => {
                preference.remember(way);
                setOpen(false);
              }}
            />
          ))}
        </ListSection>
      </Sheet>
    </View>
  );
}
