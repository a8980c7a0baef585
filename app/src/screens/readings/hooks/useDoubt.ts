import type { MisfitQuestion, Question, StrayValue } from '@meters/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shownRows, useRows } from '@/stores/shown-rows';

export interface Doubt {
  /** Takes a question that the user left unanswered. */
  remember(question: Question): void;
  /** Props for a field, with the error if its figure is the one in doubt. */
  about(meterId: string, field: StrayValue['field'], zone: number): { error?: string };
}

const isMisfit = (question: Question): question is MisfitQuestion => question.kind === 'misfit';

/** Marks the figures that did not fit their neighbours, until the form or the meter's readings change. */
export function useDoubt(typed: unknown): Doubt {
  const { t } = useTranslation();
  const ledgers = useRows((rows) => rows.ledgers);
  const text = JSON.stringify(typed);
  const [doubt, setDoubt] = useState<{ question: MisfitQuestion; text: string; ledger: unknown }>();
  return {
    remember(question) {
      if (isMisfit(question)) setDoubt({ question, text, ledger: shownRows.getState().ledgers.get(question.meter.id) });
    },
    about(meterId, field, zone) {
      if (doubt?.text !== text || doubt.ledger !== ledgers.get(meterId)) return {};
      const { doubtful, problem } = doubt.question;
      const isDoubtful = doubtful.some((low) => low.field === field && low.zone === zone);
      return isDoubtful ? { error: t(`readings.misfit.title.${problem}`) } : {};
    },
  };
}
