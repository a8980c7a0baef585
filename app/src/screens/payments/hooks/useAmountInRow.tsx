import type { Fixed } from '@meters/core';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Strong } from '@/components/Text';
import { useMoney } from '@/stores/currency';

const NARROW_BELOW = 360;

type AmountInRow = (amount: Fixed, description?: string) => { description?: string; trailing?: ReactElement };

/** Puts a row's amount at its end, or under its title where that would leave the title no room. */
export function useAmountInRow(): AmountInRow {
  const money = useMoney();
  const { width, fontScale } = useWindowDimensions();
  return (amount, description) =>
    width / fontScale < NARROW_BELOW
      ? { description: [money(amount), description].filter(Boolean).join('\n') }
      : { description, trailing: <Strong>{money(amount)}</Strong> };
}
