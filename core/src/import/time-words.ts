import { vocabulary } from './words';

export const DATE = vocabulary(`
  *date dates dated *datum* data dato fecha giorno tarih päivä* pvm dátum дата timestamp datetime when *日付 *日期 날짜`);

export const YEAR = vocabulary('year yr jahr jaar année an año ano anno anul år vuosi rok év yıl год рік 年');

export const MONTH = vocabulary(`
  month mon mo monat maand mois mes mês mese månad måned kuukausi miesiąc měsíc mesiac hónap luna ay месяц місяць 月`);

export const DAY = vocabulary('day tag dag jour día giorno päivä dzień den deň nap zi ziua gün день число 日');

export const TIME = vocabulary(`
  time* hour* hr interval* period* zeit* uhrzeit stunde tijd* uur heure hora ora tid timme godzina čas время час
  moment epoch unix ts`);

export const START = vocabulary('start* from begin* von ab van vanaf début desde inicio dal från fra od с начал* з');

export const END = vocabulary(
  'end ending ende enddat* to until bis tot eind* fin hasta fim al fine till til do по конец',
);

/** When a row was written down, which need not be when the meter was read. */
export const ENTERED = vocabulary('created updated modified entered inserted submitted revision erstellt erfasst');
