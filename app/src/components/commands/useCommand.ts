import { answerCommand, type Command, type CommandRefusal, type Edit, type Plan, type Question } from '@meters/core';
import { commandContext } from '@/stores/command-context';
import { useMoney, type MoneyFormat } from '@/stores/currency';
import { currentStore } from '@/stores/scope';
import { ask, type Dialog } from '../feedback/ask';
import { reportUnsaved, save, type SaveOptions } from '../feedback/save';
import { SHARED_WORDING, type QuestionWording, type SharedQuestion } from './wording';

type UnlessNone<Kinds, Options> = [Kinds] extends [never] ? Partial<Options> : Options;

/** A command that can ask or refuse does not compile without the words for it. */
export type RunOptions<Q extends Question, R> = SaveOptions &
  UnlessNone<Exclude<Q, SharedQuestion>, { questions: QuestionWording<Exclude<Q, SharedQuestion>> }> &
  UnlessNone<R, { onRefusal(refusal: R): void }> & { onDismissed?(question: Q): void };

/** Gives the plan with the edits that undo it, or nothing if it was not saved. */
export type RunCommand = <Input, Q extends Question, R extends CommandRefusal, P extends Plan>(
  command: Command<Input, Q, R, P>,
  input: NoInfer<Input>,
  options: NoInfer<RunOptions<Q, R>>,
) => Promise<(P & { undo: Edit[] }) | null>;

/** Runs any command: asks its questions, saves all of its edits or none, and offers to undo them. */
export function useCommand(): RunCommand {
  const money = useMoney();
  return async (command, input, { questions, onRefusal, onDismissed, ...toasts }) => {
    const store = currentStore();
    const dialogs: Record<string, unknown> = { ...SHARED_WORDING, ...questions };
    const dialogOf = (question: Question): Dialog<string> =>
      (dialogs[question.kind] as (asked: Question, format: MoneyFormat) => Dialog<string>)(question, money);

    const outcome = await answerCommand(command, input, commandContext, (question) => ask(dialogOf(question))).catch(
      reportUnsaved,
    );
    // What was typed under one account must not be saved into the next.
    if (!outcome || store !== currentStore()) return null;
    if ('refusal' in outcome) onRefusal?.(outcome.refusal);
    if ('question' in outcome) onDismissed?.(outcome.question);
    if (!('plan' in outcome)) return null;
    const undo = await save(outcome.plan.edits, { undoable: true, ...toasts });
    return undo && { ...outcome.plan, undo };
  };
}
