import {
  askUser,
  defineCommand,
  refuse,
  reviewEdits,
  type CommandContext,
  type EffectsQuestion,
  type FeeBasisQuestion,
  type Plan,
  type Question,
  type ReadingQuestion,
  type ReadingRefusal,
  type Steps,
} from '../commands';
import { readingOn } from '../ledger';
import { DELETED_FOR_GOOD, parentLinks, type Edit } from '../rows';
import { MAX_PHOTOS_PER_OWNER, type Fields, type FieldValues, type TableName } from '../schemas';
import type { Day } from '../values';
import { allDeletions, keyOfDeletion, rowsOfDeletion, type Deletion, type TableRow } from './deletions';
import { restoreReadings } from './restore-readings';

export interface RestoreParentQuestion extends Question<'restore'> {
  kind: 'restore-parent';
  parent: TableRow;
}

export type RestoreRefusal = { kind: 'date-taken'; day: Day } | { kind: 'too-many-photos' };

/**
 * The text that "Delete for good" takes out of a row, since a deleted row itself stays on every device. Names and figures
 * stay: another device may be restoring the row at that moment, and blank figures would give it wrong amounts.
 */
const BLANKED: { [T in TableName]?: Partial<Fields<T>> } = {
  household: { addressLabel: null },
  supplier: { customerNumber: null },
  meter: { serial: null },
  payment: { note: '' },
  note: { title: '', body: '' },
  attachment: { fileName: null },
  template: { recipient: '', subject: null, body: '' },
};

const withAllNeeded = (deletion: Deletion): Deletion[] => [...[...deletion.needs].flatMap(withAllNeeded), deletion];

/**
 * What was deleted for good is restored only for the sake of another device's work. Its rows no longer tell which of them
 * the user had deleted before, so only those come back that hold such work or are its parents.
 */
function rowsToRestore({ deletedAt, chosen, children, hidden }: Deletion): TableRow[] {
  if (deletedAt !== DELETED_FOR_GOOD) return chosen.concat(children);
  const needed = new Set<unknown>();
  const needParentsOf = ({ table, row }: TableRow): void =>
    parentLinks(table).forEach(({ field }) => needed.add((row as FieldValues)[field]));
  hidden.forEach(needParentsOf);
  const kept: TableRow[] = [];
  for (const child of [...children].reverse()) {
    if (!needed.has(child.row.id) && child.row.updatedAt <= chosen[0].row.updatedAt) continue;
    // The server has erased a photo's file, and stamped its row in doing so.
    if (child.table === 'attachment') continue;
    needParentsOf(child);
    kept.unshift(child);
  }
  return chosen.concat(kept);
}

const restoringEdit = ({ table, row: { id } }: TableRow): Edit => ({ table, id, deleted: false });

/** Format 1 kept a payment in its reading, and deleting that added the sum to a later one, where it still counts. */
function isPassedOnPayment({ rows }: CommandContext, { table, row }: TableRow): boolean {
  const reading = table === 'payment' && row.id === row.readingId && rows.stored('reading', row.id);
  if (!reading || reading.deletedAt !== row.deletedAt) return false;
  return rows
    .liveWhere('payment', 'meterId', reading.meterId)
    .some(({ id, paid }) => paid && (rows.stored('reading', id)?.takenOn ?? '') >= reading.takenOn);
}

/** Something else may have taken a deleted row's place since. */
function* refuseTakenPlaces({ rows, view }: CommandContext, chosen: TableRow[]): Steps<never, RestoreRefusal, void> {
  const photoCounts = new Map<string, number>();
  for (const { table, row } of chosen) {
    if (table === 'reading') {
      const ledger = view.ledgers.get(row.meterId);
      if (ledger && readingOn(ledger, row.takenOn)) yield* refuse({ kind: 'date-taken', day: row.takenOn });
    } else if (table === 'attachment') {
      const count = photoCounts.get(row.ownerId) ?? rows.liveWhere(table, 'ownerId', row.ownerId).length;
      if (count >= MAX_PHOTOS_PER_OWNER) yield* refuse({ kind: 'too-many-photos' });
      photoCounts.set(row.ownerId, count + 1);
    }
  }
}

type RestoringSteps = Steps<
  RestoreParentQuestion | ReadingQuestion | FeeBasisQuestion | EffectsQuestion,
  RestoreRefusal | ReadingRefusal,
  Plan
>;

/** Brings back all that went in one deletion, and any parent without which it would stay out of sight. */
export const restoreDeleted = defineCommand(function* (context, { key }: { key: string }): RestoringSteps {
  const deletion = allDeletions(context.rows).find((one) => keyOfDeletion(one) === key);
  if (!deletion) return { edits: [] };
  const deletions = [...new Set(withAllNeeded(deletion))];
  yield* refuseTakenPlaces(
    context,
    deletions.flatMap(({ chosen }) => chosen),
  );
  for (const { chosen } of deletions.slice(0, -1)) {
    yield* askUser<RestoreParentQuestion>({ kind: 'restore-parent', choices: ['restore'], parent: chosen[0] });
  }
  const items = deletions.flatMap(rowsToRestore);
  const readingEdits = yield* restoreReadings(
    context,
    items.flatMap(({ table, row }) => (table === 'reading' ? row : [])),
  );
  return yield* reviewEdits(
    context,
    items
      .filter((item) => item.table !== 'reading' && !isPassedOnPayment(context, item))
      .map(restoringEdit)
      .concat(readingEdits),
  );
});

/** Brings back rows that a backup holds and that were deleted since, however long ago. */
export const bringBackFromBackup = defineCommand(function* (
  context,
  { revivals }: { revivals: readonly Edit[] },
): Steps<ReadingQuestion | FeeBasisQuestion | EffectsQuestion, ReadingRefusal, Plan> {
  const readings = revivals.flatMap(({ table, id }) => (table === 'reading' && context.rows.stored(table, id)) || []);
  const others = revivals.filter(({ table }) => table !== 'reading');
  return yield* reviewEdits(context, [...others, ...(yield* restoreReadings(context, readings))]);
});

/** Takes a deletion out of "Recently deleted" on every device, with those that could come back only through it. */
export const deleteForGood = defineCommand(function* ({ rows }, { key }: { key: string }) {
  const going = allDeletions(rows).filter((one) => withAllNeeded(one).some((needed) => keyOfDeletion(needed) === key));
  const items = going.flatMap(rowsOfDeletion);
  const photos = items.filter(({ table }) => table === 'attachment').length;
  yield* askUser({ kind: 'delete-for-good', choices: ['delete'], photos });
  return {
    edits: items.map(({ table, row }): Edit => ({
      table,
      id: row.id,
      fields: BLANKED[table],
      deleted: true,
      forGood: true,
    })),
  };
});
