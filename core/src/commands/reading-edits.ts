import { asConfirmed, replacementAfter, type Dial, type Ledger } from '../ledger';
import { insert, update, type Edit, type RowReader } from '../rows';
import type { Reading } from '../schemas';
import type { Day } from '../values';

/** Stores a reading's measurement. One that another device has deleted meanwhile comes back, since it was just typed. */
export function measurementEdit(rows: RowReader, reading: Reading): Edit {
  const { id, meterId, takenOn, values, rollover, rolloverDigits, replacement, added, confirmedUse } = reading;
  const fields = { takenOn, values, rollover, rolloverDigits, replacement, added, confirmedUse };
  const stored = rows.stored('reading', id);
  if (!stored) return insert('reading', id, { meterId, ...fields });
  return { ...update('reading', stored, fields), ...(stored.deletedAt !== null && { deleted: false }) };
}

/** Writes down the use of each event that has none stored, before an edit near it could raise that use. */
export const confirmStoredEvents = ({ meter, entries }: Ledger): Edit[] =>
  entries.flatMap((entry) => {
    const { confirmedUse } = asConfirmed(meter, entry);
    return confirmedUse === entry.reading.confirmedUse ? [] : [update('reading', entry.reading, { confirmedUse })];
  });

/** Records the device in use after a day: on the replacement that retires it, or else on the meter. */
export function dialEdit(ledger: Ledger, day: Day, dial: Dial): Edit {
  const { serial, digitCapacity, multiplier: oldMultiplier } = dial;
  const later = replacementAfter(ledger, day)?.reading;
  if (!later?.replacement) return update('meter', ledger.meter, dial);
  return update('reading', later, {
    replacement: {
      ...later.replacement,
      oldSerial: serial,
      oldCapacity: digitCapacity,
      ...(oldMultiplier && { oldMultiplier }),
    },
  });
}
