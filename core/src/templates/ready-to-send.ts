import { isSound, type Entry } from '../ledger';
import { daysBetween, type Day } from '../values';
import { sentStatusOf } from './sent-status';

/** The shortest month. A reading this old is the last round's, not this one's. */
const OLD_AFTER_DAYS = 28;

export type SendDoubt = 'sent' | 'needs-review' | 'old';

/** Why a reading should go into a message only if the user picks it. */
export function doubtAboutSending(entry: Entry, today: Day): SendDoubt | null {
  const status = sentStatusOf(entry.reading);
  if (status === 'sent') return 'sent';
  if (!isSound(entry)) return 'needs-review';
  const isOld = entry.cycleEnd ? entry.cycleEnd <= today : daysBetween(entry.reading.takenOn, today) >= OLD_AFTER_DAYS;
  // A correction is worth sending however old the reading is.
  return status === 'unsent' && isOld ? 'old' : null;
}
