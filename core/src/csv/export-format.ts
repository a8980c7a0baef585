import type { Ledger } from '../ledger';
import { labelKey } from './cell-text';
import type { DecimalMark } from './numbers';

export interface ExportSettings {
  /** The device's. Where it is a comma, spreadsheets expect semicolons between cells. */
  decimalMark: DecimalMark;
  currency: string;
}

/** Without it, Excel reads the file in a legacy encoding and garbles `m³`. */
export const BYTE_ORDER_MARK = '\ufeff';

export const DELIMITERS: Record<DecimalMark, string> = { '.': ',', ',': ';' };

/** Meters that share a name are numbered, so that a filter can still tell their rows apart. */
export function distinctName(ledgers: readonly Ledger[], { meter }: Ledger): string {
  const namesakes = ledgers.filter((other) => labelKey(other.meter.name) === labelKey(meter.name));
  return namesakes.length > 1 ? `${meter.name} (${namesakes.findIndex((o) => o.meter === meter) + 1})` : meter.name;
}
