import { parentLinks, type Deletion, type FieldValues, type TableName } from '@meters/core';
import type { ReactElement, ReactNode } from 'react';
import { ScreenHomeContext } from '@/stores/currency';
import { currentStore } from '@/stores/scope';

function homeOf(table: TableName, id: string): string | undefined {
  if (table === 'household') return id;
  const row: FieldValues | undefined = currentStore().records.stored(table, id);
  return (
    row &&
    parentLinks(table)
      .map((parent) => homeOf(parent.table, String(row[parent.field])))
      .find(Boolean)
  );
}

/** Deletions of every home are shown together, so each gives its own home's currency to the sums inside it. */
export function DeletionHome({ deletion, children }: { deletion: Deletion; children: ReactNode }): ReactElement {
  const [{ table, row }] = deletion.chosen;
  return <ScreenHomeContext value={homeOf(table, row.id)}>{children}</ScreenHomeContext>;
}
