import type { Edit, Snapshot } from '../rows';
import type { Timestamp } from '../schemas';
import type { Day } from '../values';

/** All that a command may read. */
export interface CommandContext extends Snapshot {
  today: Day;
  now: Timestamp;
  newId(): string;
}

/** Plain data with the figures that the user needs in order to choose. The app puts it into words. */
export interface Question<Choice extends string = string> {
  kind: string;
  choices: readonly Choice[];
}

/** Why a command cannot be carried out. */
export interface CommandRefusal {
  kind: string;
}

export interface Answer {
  question: Question;
  choice: string;
}

/** Edits that are saved as one. A command adds whatever else its caller needs, such as a new row's id. */
export interface Plan {
  edits: readonly Edit[];
}

export type Outcome<Q, R, P> = { question: Q } | { refusal: R } | { plan: P };

/** One thing that a user does: a pure function of the rows, what was typed, and the answers so far. */
export type Command<Input, Q extends Question, R extends CommandRefusal, P extends Plan = Plan> = (
  context: CommandContext,
  input: Input,
  answers?: readonly Answer[],
) => Outcome<Q, R, P>;

/** A command's body, or a part that several share. It stops at `yield* askUser(…)` and `yield* refuse(…)`. */
export type Steps<Q, R, Result> = Generator<{ question: Q } | { refusal: R }, Result, string>;

export function* askUser<const Q extends Question>(question: Q): Steps<Q, never, Q['choices'][number]> {
  return yield { question };
}

export function* refuse<const R extends CommandRefusal>(refusal: R): Steps<never, R, never> {
  yield { refusal };
  throw new Error('A refused command cannot go on.');
}

const textOf = (question: Question): string =>
  JSON.stringify(question, (_, value: unknown) => (typeof value === 'bigint' ? String(value) : value));

/** An answer holds only for the figures that were shown. If sync has changed them meanwhile, the user is asked again. */
export const defineCommand =
  <Input, Q extends Question, R extends CommandRefusal, P extends Plan>(
    body: (context: CommandContext, input: Input) => Steps<Q, R, P>,
  ): Command<Input, Q, R, P> =>
  (context, input, answers = []) => {
    const steps = body(context, input);
    let step = steps.next();
    while (!step.done) {
      const stop = step.value;
      const answer = 'question' in stop && answers.find(({ question }) => textOf(question) === textOf(stop.question));
      if (!answer) return stop;
      step = steps.next(answer.choice);
    }
    return { plan: step.value };
  };

/** A command that never asks or refuses. */
export const plainCommand =
  <Input>(editsOf: (context: CommandContext, input: Input) => readonly Edit[]): Command<Input, never, never> =>
  (context, input) => ({ plan: { edits: editsOf(context, input) } });
