import { readTypedNumber, type Decimal, type TypedNumber } from '@meters/core';
import { t } from 'i18next';
import { z } from 'zod';
import { GROUPING_MARK } from '@/lib/format';

export const readNumber = (text: string, previous?: Decimal | null): TypedNumber =>
  readTypedNumber(text, { groupingMark: GROUPING_MARK, previous });

function toDecimalOrIssue(text: string, context: z.RefinementCtx, previous?: Decimal | null): Decimal {
  const typed = readNumber(text, previous);
  if (typed.kind === 'number') return typed.value;
  context.addIssue(t(`common.number.${typed.kind === 'refused' ? typed.cause : 'ambiguous'}`));
  return z.NEVER;
}

/** Turns a `NumberField`'s text into a stored decimal, or into the reason why not. */
export const typedNumber = (previous?: Decimal | null): z.ZodType<Decimal, string> =>
  z.string().transform((text, context) => toDecimalOrIssue(text, context, previous));

export const optionalTypedNumber = (): z.ZodType<Decimal | null, string> =>
  z.string().transform((text, context) => (text.trim() === '' ? null : toDecimalOrIssue(text, context)));

export const typedMultiplier = (): z.ZodType<Decimal | null, string> =>
  optionalTypedNumber().refine((multiplier) => multiplier !== '0', t('kinds.multiplier.zero'));
