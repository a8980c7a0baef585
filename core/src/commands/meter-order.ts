import { update } from '../rows';
import type { Meter } from '../schemas';
import { plainCommand } from './command';

/** Two meters of a home change places in its order. */
export const swapMeters = plainCommand(({ rows, view }, [a, b]: readonly [Meter, Meter]) => {
  const household = rows.live('household', a.householdId);
  const meterOrder = [...view.ledgers.values()]
    .filter(({ meter }) => meter.householdId === a.householdId)
    .map(({ meter: { id } }) => (id === a.id ? b.id : id === b.id ? a.id : id));
  return household ? [update('household', household, { meterOrder })] : [];
});
