import type { Answer, Command, CommandContext, CommandRefusal, Outcome, Plan, Question } from './command';

/**
 * Puts a command's questions to `choose` until it gives a plan or a refusal. A question that is left unanswered is
 * the outcome. The rows are read afresh after each answer, since sync goes on while a dialog is open.
 */
export async function answerCommand<Input, Q extends Question, R extends CommandRefusal, P extends Plan>(
  command: Command<Input, Q, R, P>,
  input: Input,
  currentContext: () => CommandContext,
  choose: (question: Q) => Promise<string | undefined> | string | undefined,
): Promise<Outcome<Q, R, P>> {
  const answers: Answer[] = [];
  // Each run gets the same new ids, so that a question about a new row is the same question.
  const ids: string[] = [];
  for (;;) {
    const context = currentContext();
    let used = 0;
    const outcome = command({ ...context, newId: () => (ids[used++] ??= context.newId()) }, input, answers);
    if (!('question' in outcome)) return outcome;
    const choice = await choose(outcome.question);
    if (choice === undefined) return outcome;
    answers.push({ question: outcome.question, choice });
  }
}
