import type { Work } from '@meters/core/src/import';
import { useEffect, useRef, useState } from 'react';
import { nextPaint } from '@/lib/next-paint';

export interface Progress {
  stage: 'reading' | 'importing';
  /** From 0 to 1. */
  share: number;
}

export interface Task {
  /** Shows how far it is, and lets a tap on Cancel through. Gives whether to go on. */
  report(share: number): Promise<boolean>;
  /** Gives nothing if it was cancelled. Work that is soon done shows no progress at all. */
  finish<Result>(work: Work<Result>): Promise<Result | undefined>;
}

interface ProgressControl {
  progress: Progress | null;
  /** Runs one task at a time, so that a second tap does nothing. */
  start(stage: Progress['stage'], body: (task: Task) => Promise<void>): Promise<void>;
  cancel(): void;
}

const LONGEST_STRETCH_MS = 150;

export function useProgress(): ProgressControl {
  const [progress, setProgress] = useState<Progress | null>(null);
  const running = useRef<{ stage: Progress['stage']; isCancelled: boolean } | null>(null);

  function cancel(): void {
    if (running.current) running.current.isCancelled = true;
  }

  // Leaving the screen gives up reading. An import that was asked for goes through.
  useEffect(() => () => (running.current?.stage === 'reading' ? cancel() : undefined), []);

  async function start(stage: Progress['stage'], body: (task: Task) => Promise<void>): Promise<void> {
    if (running.current) return;
    const state = (running.current = { stage, isCancelled: false });
    let drawnAt = Date.now();

    async function report(share: number): Promise<boolean> {
      setProgress({ stage, share });
      await nextPaint();
      drawnAt = Date.now();
      return !state.isCancelled;
    }

    async function finish<Result>(work: Work<Result>): Promise<Result | undefined> {
      for (;;) {
        const step = work.next();
        if (step.done) return state.isCancelled ? undefined : step.value;
        if (Date.now() - drawnAt > LONGEST_STRETCH_MS && !(await report(step.value))) return undefined;
      }
    }

    try {
      await body({ report, finish });
    } finally {
      running.current = null;
      setProgress(null);
    }
  }

  return { progress, start, cancel };
}
