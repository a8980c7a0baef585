import type { Attachment, Reading, TableName } from '@meters/core';
import type { Edit } from './edit';
import type { RecordReader } from './record-index';

const remove = (table: TableName, id: string): Edit => ({ table, id, deleted: true });

/** A receipt stays while any reading of its payment does, whatever becomes of its owner. */
function photosLostWith(records: RecordReader, readings: readonly Reading[]): Attachment[] {
  const ids = new Set(readings.map(({ id }) => id));
  const payments = new Set(readings.map(({ paymentId }) => paymentId));
  const atRisk = records
    .allLive('attachment')
    .filter(({ ownerId, paymentId }) => ids.has(ownerId) || (paymentId && payments.has(paymentId)));
  if (atRisk.length === 0) return [];

  const survivors = records.allLive('reading').filter(({ id }) => !ids.has(id));
  const needed = new Set(survivors.flatMap(({ id, paymentId }) => (paymentId ? [id, paymentId] : [id])));
  return atRisk.filter(({ ownerId, paymentId }) => !needed.has(ownerId) && !(paymentId && needed.has(paymentId)));
}

/** The edits that delete a row and all that is under it, parent first. */
export function deletionOf(records: RecordReader, table: TableName, id: string): Edit[] {
  const meters = table === 'household' ? records.allLive('meter').filter(({ householdId }) => householdId === id) : [];
  const meterIds = table === 'meter' ? [id] : meters.map((meter) => meter.id);
  const tariffs = meterIds.flatMap((meterId) => records.liveOfMeter('tariff', meterId));
  const readings = meterIds.flatMap((meterId) => records.liveOfMeter('reading', meterId));
  const itself = table === 'reading' ? records.live('reading', id) : undefined;
  const photos =
    table === 'note'
      ? records.allLive('attachment').filter(({ ownerId }) => ownerId === id)
      : photosLostWith(records, itself ? [itself] : readings);
  return [
    remove(table, id),
    ...meters.map((row) => remove('meter', row.id)),
    ...tariffs.map((row) => remove('tariff', row.id)),
    ...readings.map((row) => remove('reading', row.id)),
    ...photos.map((row): Edit => ({ ...remove('attachment', row.id), fields: { orphaned: true } })),
  ];
}
