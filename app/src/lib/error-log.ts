import { create } from 'zustand';

export const MAX_LOG_LINES = 20;

/** The latest failures, oldest first, for a message to support. */
export const useErrorLog = create<{ lines: readonly string[] }>(() => ({ lines: [] }));

const IDENTIFIER = /^[\w-]{1,40}$/;
const PLACE_IN_CODE = /[\w.-]+\.(?:js|bundle|hbc|tsx?):\d+:\d+/g;

/** An error's message can quote what a user typed, so only its type, its code and its place in the code are kept. */
function describeError(error: unknown): string {
  if (!(error instanceof Error)) return typeof error;
  const { name, code, problem, message, stack = '', cause } = error as Error & Record<string, unknown>;
  const kinds = [name, code, problem, cause instanceof Error && cause.name];
  const places = stack.replace(message, '').match(PLACE_IN_CODE) ?? [];
  return [...kinds.filter((kind) => typeof kind === 'string' && IDENTIFIER.test(kind)), ...places.slice(0, 2)].join(
    ' ',
  );
}

const withoutTime = (line: string): string => line.slice(line.indexOf(' ') + 1);

/** `task` is a few fixed words, never a user's text. A failure that repeats keeps only its latest line. */
export function logError(task: string, error: unknown): void {
  const failure = `${task}: ${describeError(error)}`;
  const others = useErrorLog.getState().lines.filter((line) => withoutTime(line) !== failure);
  useErrorLog.setState({ lines: [...others, `${new Date().toISOString()} ${failure}`].slice(-MAX_LOG_LINES) });
}

/** For `.catch`, where the app can go on without the task's result. */
export const logFailure =
  (task: string) =>
  (error: unknown): undefined =>
    void logError(task, error);
