import { isRefusal } from '../src';
import { draftImport, importFile, openFile, previewImport, withFigures, type Work } from '../src/import';
import { makeWorld } from './world';

const NAMES = { 'cold-water': 'Cold water', 'hot-water': 'Hot water', other: 'Meter' };
const nameOf = (utility) => NAMES[utility] ?? utility[0].toUpperCase() + utility.slice(1);

function finishWork<Result>(work: Work<Result>): Result {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}

/** What the import screen shows for a file, once `answers` are given and all else is left as it was guessed. */
export async function previewFile({ fileName = 'readings.csv', bytes, answers = {} }, world, meterId?) {
  const home = {
    ledgers: [...world.view.ledgers.values()],
    meterId,
    today: world.today,
    nameOf,
    unitName: String,
    plainUnit: 'units',
  };
  const guessed = finishWork(draftImport(await openFile(new Uint8Array(bytes)), fileName, home));
  if (isRefusal(guessed)) return { refusal: guessed, meters: [], questions: [], skipped: [] };

  const { figures, start, dayOfMonth, dateOrder, decimalMark, splitNumber } = answers;
  const draft = figures ? withFigures(guessed, figures, home) : guessed;
  const said = {
    'day-of-month': dayOfMonth,
    'date-order': dateOrder,
    'decimal-mark': decimalMark,
    'split-number': splitNumber,
  };
  const settled = {
    ...draft,
    answers: { ...draft.answers, ...Object.fromEntries(Object.entries(said).filter(([, answer]) => answer)) },
    meters: draft.meters.map((meter) =>
      start == null ? meter : { ...meter, start: meter.zones.map(() => String(start)) },
    ),
  };
  return {
    figures: draft.figures,
    columns: draft.series,
    ...finishWork(previewImport(settled, home, world.view.currency ?? 'EUR')),
  };
}

/**
 * Imports a file into a new home by the app's own guesses. Gives one list of "day value" for each counter or zone.
 * Where the app would stop or warn instead, the result also has its `refusal`, `questions` or `garbled` lines.
 */
export async function runImport({ fileName, bytes, answers, today = new Date().toISOString().slice(0, 10) }) {
  const world = makeWorld([], today);
  const { refusal, meters, columns, questions, skipped } = await previewFile({ fileName, bytes, answers }, world);
  if (refusal) return { series: [], refusal };
  const open = questions.filter(({ answer }) => answer === null);
  if (open.length > 0) return { series: [], questions: open.map(({ kind }) => kind) };

  await world.run(importFile, { home: { name: 'Home', currency: 'EUR' }, meters }, { 'import-payments': 'unpaid' });
  const saved = [...world.view.ledgers.values()].flatMap(({ meter, entries }) =>
    Array.from({ length: meter.zoneCount }, (_, zone) =>
      entries.map(({ reading }) => `${reading.takenOn} ${reading.values[zone]}`),
    ),
  );
  const zones = meters.flatMap(({ choice, plan }) => (plan.readings.length > 0 ? choice.zones : []));
  const series = columns.filter((column) => zones.includes(column)).map((column) => saved[zones.indexOf(column)]);
  const garbled = skipped.filter(({ cause }) => cause === 'garbled').map(({ line }) => line);
  return { series, ...(garbled.length > 0 && { garbled }) };
}
