import type { Fixed } from '@meters/core';
import type { ReactElement, ReactNode } from 'react';
import { Card } from '@/components/Card';
import { TotalFigure } from '@/components/TotalFigure';
import { useMoney } from '@/stores/currency';

/** A payment's sum, large, over what explains it. */
export function TotalCard({ total, children }: { total: Fixed; children: ReactNode }): ReactElement {
  const money = useMoney();
  return (
    <Card className="items-center gap-2 py-6">
      <TotalFigure>{money(total)}</TotalFigure>
      {children}
    </Card>
  );
}
