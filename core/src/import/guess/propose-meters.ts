import { isGarbled, restoreDefused } from '../../csv/cell-text';
import { distinct, grouped, mostly } from '../../csv/lists';
import { cellAt } from '../../csv/table';
import { UTILITY_PRESETS } from '../../ledger';
import { MAX_NAME_LENGTH, MAX_ZONES } from '../../schemas';
import { withoutUnits } from '../../values';
import type { ImportHome, MeterChoice } from '../draft';
import { exportedCell, isOwnExport } from '../own-export';
import { wordsOf } from '../words';
import { sampleRows } from './date-columns';
import type { Series } from './find-series';
import { FILLER, METER, READING, USE } from './heading-words';
import { utilitiesIn, utilityNamed, utilityOfUnit, ZONE } from './meter-words';

type Zones = MeterChoice['zones'];

const LONGEST_ZONE_NAME = 40;
const LONGEST_UNIT = 12;
const ROOM_FOR_NUMBER = 4;

export const titleOf = ({ label, heading }: Series): string => `${label} ${heading}`;

const isNamedByLabel = ({ label, heading }: Series): boolean =>
  /\D{3}/.test(label) && !utilityNamed(heading) && !/\d/.test(heading);

/** The words of a heading that can be part of a name, as they are written. */
const namingWords = (text: string): string[] =>
  withoutUnits(text)
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .split(/[\s_()[\]:,]+/)
    .map((word) => word.replace(/^[./-]+|[/-]+$/g, ''))
    .filter(
      (word) => /[^!-/]/.test(word) && !isGarbled(word) && ![READING, USE, FILLER].some((words) => words.isIn(word)),
    );

/** What the zones of one meter have in common: `Power day` and `Night` are alike, `Export day` is another meter. */
function meterKeyOf(series: Series, withNumbers: boolean): string {
  const rest = [ZONE, READING, USE, FILLER, METER].reduce(
    (text, words) => words.without(text),
    wordsOf(titleOf(series)),
  );
  const words = rest
    .split(' ')
    .filter((word) => (withNumbers ? word : /\D/.test(word)) && utilitiesIn(word).length === 0);
  return [series.table.name, series.dateColumn, series.utility, ...words].join();
}

/** A reading needs every zone, so counters that are seldom filled together are better off as meters of their own. */
function areReadTogether(zones: Zones): boolean {
  const { table } = zones[0];
  if (zones.some((zone) => zone.table !== table || !zone.likely.readings)) return true;
  const filled = sampleRows(table.rows).map((row) => zones.filter(({ column }) => cellAt(row, column)).length);
  return mostly(filled.filter(Boolean), (count) => count === zones.length);
}

const isOneMeter = (zones: Zones): boolean =>
  zones.length <= MAX_ZONES &&
  distinct(zones.map((zone) => ZONE.foundIn(titleOf(zone)).join())).length === zones.length &&
  areReadTogether(zones);

/** A number may belong to the zone, as in `Low (1)` and `High (2)`, or tell two meters with zones apart. */
function groupZones(series: readonly Series[]): Zones[] {
  const keyOf = (each: Series): unknown =>
    isOwnExport(each.table) ? each.table : ZONE.isIn(titleOf(each)) ? meterKeyOf(each, false) : each;
  const unlessOneMeter =
    (split: (each: Series) => unknown) =>
    (zones: Zones): Zones[] =>
      isOwnExport(zones[0].table) || isOneMeter(zones) ? [zones] : grouped(zones, split);
  return grouped(series, keyOf)
    .flatMap(unlessOneMeter((each) => meterKeyOf(each, true)))
    .flatMap(unlessOneMeter((each) => each));
}

const capitalised = (words: readonly string[]): string =>
  words.join(' ').replace(/^./, (letter) => letter.toUpperCase());

/** The words that the headings of all zones share name the meter, and the others name each zone. */
function namesOf(zones: Zones): { shared: string[]; zoneNames: string[] } {
  const { table, label } = zones[0];
  const titles = zones.map((zone) => namingWords(isNamedByLabel(zone) ? zone.label : titleOf(zone)));
  const shared = isOwnExport(table)
    ? [label]
    : (titles[0] ?? []).filter((word) => titles.every((title) => title.includes(word)));
  const exported = restoreDefused(exportedCell(table, 'Zones')).split(' / ');
  const own = titles.map((title) => capitalised(title.filter((word) => !shared.includes(word))));
  const zoneNames = zones.length === 1 ? [] : exported.length === zones.length ? exported : own;
  return { shared, zoneNames: zoneNames.map((name) => name.slice(0, LONGEST_ZONE_NAME)) };
}

export const withZones = (choice: MeterChoice, zones: Zones): MeterChoice => ({
  ...choice,
  zones,
  zoneNames: namesOf(zones).zoneNames,
  start: zones.length === choice.zones.length ? choice.start : null,
});

export function choiceOf(zones: Zones, home: ImportHome, known = zones[0].utility): MeterChoice {
  const [first] = zones;
  const utility = known ?? utilityOfUnit(first.unit) ?? 'other';
  const { shared, zoneNames } = namesOf(zones);
  const isName = (words: string[]): boolean => words.some((word) => /\D{2}/.test(word) && !METER.isIn(word));
  const ofSheet = utility === 'other' ? namingWords(first.table.name) : [];
  const usual = [home.nameOf(utility), ...shared.filter((word) => /\d/.test(word))];
  const name = (isOwnExport(first.table) && first.label) || capitalised([shared, ofSheet].find(isName) ?? usual);
  return {
    zones,
    meterId: null,
    name: name.slice(0, MAX_NAME_LENGTH - ROOM_FOR_NUMBER),
    utility,
    unit: home.unitName(first.unit || UTILITY_PRESETS[utility].unit || home.plainUnit).slice(0, LONGEST_UNIT),
    zoneNames,
    start: null,
  };
}

/** A new meter for each column, or for each set of columns that are its zones. No two get one name. */
export function proposeMeters(series: readonly Series[], home: ImportHome): MeterChoice[] {
  const choices = groupZones(series).map((zones) => choiceOf(zones, home));
  return choices.map((choice) => {
    const namesakes = choices.filter(({ name }) => name === choice.name);
    const sheets = namesakes.map(({ zones }) => zones[0].table.name);
    const place = namesakes.indexOf(choice);
    const mark = distinct(sheets).length === sheets.length ? sheets[place] : place + 1;
    return namesakes.length > 1 ? { ...choice, name: `${choice.name} ${mark}`.slice(0, MAX_NAME_LENGTH) } : choice;
  });
}
