import { findEntry, traitsOf, type RowReader } from '@meters/core';
import type { ReactElement, ReactNode } from 'react';
import { ScreenHomeContext } from '@/stores/currency';
import { useOpenScope } from '@/stores/scope';
import { shownRows } from '@/stores/shown-rows';

function homeOfRow(rows: RowReader, id: string): string | undefined {
  // Asked first, since looking for an id among the readings and payments parses all of them after a launch.
  const named = rows.live('meter', id);
  if (named) return named.householdId;
  const ownId = rows.live('attachment', id)?.ownerId ?? id;
  const payment = rows.live('payment', ownId);
  const meter = rows.live('meter', (rows.live('reading', ownId) ?? payment)?.meterId ?? '');
  const supplier = rows.live('supplier', rows.live('supplierBill', ownId)?.supplierId ?? ownId);
  return (meter ?? supplier ?? payment)?.householdId ?? rows.live('household', id)?.id;
}

/** An entry of a derived meter or a service has no row. */
const homeOfEntry = (id: string): string | undefined =>
  [...shownRows.getState().ledgers.values()].find(
    (ledger) => !traitsOf(ledger.meter).takesReadings && findEntry(ledger, id),
  )?.meter.householdId;

/** Tells a screen which home it is about, by the first row of a home that its parameters name. */
export function ScreenHome({ params = {}, children }: { params?: object; children: ReactNode }): ReactElement {
  const rows = useOpenScope((opened) => opened?.store.records);
  const homeId = Object.values(params)
    .flat()
    .map((id: unknown) => (rows && typeof id === 'string' ? (homeOfRow(rows, id) ?? homeOfEntry(id)) : undefined))
    .find(Boolean);
  return <ScreenHomeContext value={homeId}>{children}</ScreenHomeContext>;
}
