import {
  multiplied,
  type AboutMeter,
  type Fixed,
  type MisfitChoice,
  type MisfitQuestion,
  type ReadingQuestion,
} from '@meters/core';
import { t } from 'i18next';
import type { QuestionWording } from '@/components/commands/wording';
import type { Choice, Dialog } from '@/components/feedback/ask';
import { describeReading, formatConsumption } from '@/components/meter-text';
import { formatDay, formatRounded, formatTyped } from '@/lib/format';

const quantities = (use: readonly Fixed[], { meter }: AboutMeter): string =>
  formatConsumption(
    use.map((quantity) => multiplied(quantity, meter.multiplier)),
    meter.unit,
  );

function misfitChoice(question: MisfitQuestion, value: MisfitChoice): Choice<MisfitChoice> {
  const outcome = question.outcomes[value];
  const consumption = quantities(outcome?.use ?? [], question);
  const gives = t('readings.misfit.gives', { consumption });
  switch (value) {
    case 'rollover':
    case 'rollover-other-digits':
      return question.choices.includes('rollover-other-digits')
        ? { value, label: t('readings.misfit.rolloverAt', { count: outcome?.digits ?? 0 }), detail: gives }
        : {
            value,
            label: t(question.problem.endsWith('jump') ? 'readings.misfit.passedZero' : 'readings.misfit.rollover'),
            detail: gives,
          };
    case 'swapped':
    case 'confirm':
    case 'not-replaced':
      return { value, label: t(`readings.misfit.${value}`), detail: gives };
    default: {
      const label = t(`readings.misfit.${question.problem === 'next-rise' ? 'nextFilled' : value}`);
      return { value, label, detail: t(`readings.misfit.detail.${value}`) };
    }
  }
}

function misfitText(question: MisfitQuestion): string {
  const { problem, previous, next, confirmed } = question;
  const neighbours = { previous: previous ? describeReading(previous) : '', next: next ? describeReading(next) : '' };
  const wasConfirmed =
    confirmed &&
    problem !== 'between' &&
    t('readings.misfit.confirmed', { day: formatDay(confirmed.day), consumption: quantities(confirmed.use, question) });
  return [wasConfirmed, t(`readings.misfit.text.${problem}`, neighbours)].filter(Boolean).join(' ');
}

/** With `namesMeter`, each dialog says which meter it is about, as a form with several needs. */
export function readingWording({ namesMeter = false } = {}): QuestionWording<ReadingQuestion> {
  const about = <T>({ meter }: AboutMeter, dialog: Dialog<T>): Dialog<T> => ({
    cancelLabel: t('readings.correct'),
    ...dialog,
    title: namesMeter ? t('readings.aboutMeter', { name: meter.name, question: dialog.title }) : dialog.title,
  });
  return {
    misfit: (question) =>
      about(question, {
        title: t(`readings.misfit.title.${question.problem}`),
        text: misfitText(question),
        choices: question.choices.map((choice) => misfitChoice(question, choice)),
      }),
    'date-taken': (question) =>
      about(question, {
        title: t('readings.taken.title'),
        text: describeReading(question.other),
        choices: [{ value: 'edit', label: t('readings.taken.edit') }],
        cancelLabel: t('readings.taken.keep'),
      }),
    'far-date': ({ day, other, years, ...question }) =>
      about(question, {
        title: t('readings.farDate.title'),
        text: t('readings.farDate.text', { day: formatDay(day), other: describeReading(other), count: years }),
        choices: [
          { value: 'save', label: t('readings.surprise.confirm') },
          { value: 'other-wrong', label: t('readings.farDate.otherWrong'), variant: 'secondary' },
        ],
      }),
    'high-use': ({ sign, use, choices, ...question }) =>
      about(question, {
        title: t('readings.surprise.title'),
        text:
          'daily' in sign
            ? t('readings.surprise.text', {
                daily: formatRounded(sign.daily),
                usual: formatRounded(sign.usual),
                unit: question.meter.unit,
              })
            : t(sign.hasShrunk ? 'readings.surprise.missingDigit' : 'readings.surprise.extraDigit', {
                longer: formatTyped(sign.longer),
                shorter: formatTyped(sign.shorter),
                consumption: quantities(use, question),
              }),
        choices: choices.map((value) =>
          value === 'save'
            ? { value, label: t('readings.surprise.confirm') }
            : { value, label: t('readings.misfit.replaced'), variant: 'secondary' },
        ),
      }),
    'replacement-time': ({ choices, outcomes, event, ...question }) => {
      const days = { day: formatDay(question.day), nextDay: formatDay(question.nextDay) };
      return about(question, {
        title: t(`readings.when.${event}.title`, days),
        choices: choices.map((value) => {
          const use = outcomes[value];
          const detail = use
            ? t('readings.when.gives', {
                ...days,
                own: quantities(use.own, question),
                next: quantities(use.next, question),
              })
            : t('readings.when.misfits');
          return { value, label: t(`readings.when.${event}.${value}`, days), detail };
        }),
        cancelLabel: t('common.cancel'),
      });
    },
    'changed-use': ({ from, to, before, after, ...question }) =>
      about(question, {
        title: t('readings.changedUse.title'),
        text: t(after ? 'readings.changedUse.less' : 'readings.changedUse.review', {
          from: formatDay(from),
          to: formatDay(to),
          before: quantities(before, question),
          after: quantities(after ?? [], question),
        }),
        choices: [{ value: 'go-on', label: t('readings.changedUse.goOn') }],
        cancelLabel: t('common.cancel'),
      }),
  };
}
