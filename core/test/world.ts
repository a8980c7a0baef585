import { answerCommand, CHANGED_FIELDS, EMPTY_VIEW, refreshView, RowIndex, toMoney, withEdits } from '../src';

/** Ids that pass the schemas and sort in the order of their numbers. */
export const idOf = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

/** The first answer that lets a command go on, however unlikely it is. */
export const sayYes = ({ kind, choices, outcomes }) => (kind === 'misfit' && Object.keys(outcomes)[0]) || choices[0];

/** Rows in memory on which tests run the real commands. */
export function makeWorld(edits = [], today = '2026-12-31') {
  const rows = new RowIndex();
  let ticks = 0;
  const world = {
    rows,
    today,
    view: { ...EMPTY_VIEW, today },
    /** The questions of the last command. */
    asked: [],
    context: () => ({
      rows,
      view: world.view,
      today: world.today,
      now: new Date(Date.parse(world.today) + ++ticks * 10).toISOString(),
      newId: () => idOf(1_000_000 + ++ticks),
    }),
    save(saved) {
      for (const { table, fields = {} } of saved) CHANGED_FIELDS[table].parse(fields);
      const after = withEdits(world, saved, world.context().now);
      after.rows.own().forEach((row) => rows.put(row));
      world.view = after.view;
    },
    /** Saves the plan if there is one. `choices` maps a question's kind to its answer, or is a function. */
    async run(command, input, choices = {}) {
      world.asked = [];
      const outcome = await answerCommand(command, input, world.context, (question) => {
        world.asked.push(question);
        return typeof choices === 'function' ? choices(question) : choices[question.kind];
      });
      if (outcome.plan) world.save(outcome.plan.edits);
      return outcome;
    },
    /** Lets the days pass. */
    passTo(day) {
      world.today = day;
      world.view = refreshView(world.view, rows, [], day);
    },
    ledger: (meterId) => world.view.ledgers.get(meterId),
    amounts: (meterId) => world.ledger(meterId).entries.map(({ amount }) => (amount === null ? null : toMoney(amount))),
  };
  world.save(edits);
  return world;
}
