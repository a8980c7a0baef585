import type { ReactElement } from 'react';
import { Strong } from '@/components/Text';
import { useRoom } from '@/theme/useRoom';

type AmountInRow = (amount: string, description?: string) => { description?: string; trailing?: ReactElement };

/** Puts a row's amount at its end, or under its title where that would leave the title no room. */
export function useAmountInRow(): AmountInRow {
  const { isNarrow } = useRoom();
  return (amount, description) =>
    isNarrow
      ? { description: [amount, description].filter(Boolean).join('\n') }
      : { description, trailing: <Strong>{amount}</Strong> };
}
