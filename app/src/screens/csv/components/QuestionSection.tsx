import {
  roundToPlaces,
  toDecimal,
  toFixed,
  type ColumnForm,
  type CsvOption,
  type CsvQuestion,
  type Day,
  type Decimal,
} from '@meters/core';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { CheckRow, ListSection } from '@/components/List';
import { formatDay, formatTyped } from '@/lib/format';

interface QuestionSectionProps {
  question: CsvQuestion;
  onAnswer: (form: ColumnForm) => void;
}

const FORM_KEYS = {
  dmy: 'dmy',
  mdy: 'mdy',
  ymd: 'ymd',
  '.': 'dot',
  ',': 'comma',
  first: 'first',
  last: 'last',
  apart: 'apart',
  joined: 'joined',
} as const;

// Spelled so that the senses cannot look as alike as they do in the file.
const spellDay = (day: Day): string => formatDay(day, { day: 'numeric', month: 'long', year: 'numeric' });

function spellNumber(value: Decimal): string {
  const whole = toDecimal(roundToPlaces(toFixed(value), 0));
  return whole === value ? value : t('csv.question.about', { value: formatTyped(value), whole });
}

export function QuestionSection({ question, onAnswer }: QuestionSectionProps): ReactElement {
  const { kind, options, answer } = question;
  const title = t(`csv.question.${kind}.title`);
  const { line, cell } = (options[0] as CsvOption).example;
  const subtitle = t(`csv.question.${kind}.text`, { line, cell });

  function describe({ example: { value, cell: written }, unread }: CsvOption): string {
    const example =
      kind === 'split-number'
        ? t('csv.question.splitExample', { value })
        : t('csv.question.example', {
            cell: written,
            meaning: (kind === 'decimal-mark' ? spellNumber : spellDay)(value),
          });
    return unread > 0 ? `${example} ${t('csv.question.unread', { count: unread })}` : example;
  }

  return (
    <Card title={title} subtitle={subtitle}>
      <View role="radiogroup" aria-label={title}>
        <ListSection className="bg-fill">
          {options.map((option) => (
            <CheckRow
              key={option.form}
              single
              title={t(`csv.question.forms.${FORM_KEYS[option.form]}`)}
              description={describe(option)}
              checked={option.form === answer}
              onChange={() => onAnswer(option.form)}
            />
          ))}
        </ListSection>
      </View>
    </Card>
  );
}
