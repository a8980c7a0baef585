import { t } from 'i18next';
import { Keyboard } from 'react-native';
import { create } from 'zustand';
import type { ButtonVariant } from '../Button';

export interface Choice<T> {
  value: T;
  label: string;
  /** What this answer would lead to. */
  detail?: string;
  variant?: ButtonVariant;
}

export interface Dialog<T> {
  title: string;
  text?: string;
  choices: readonly Choice<T>[];
  /** `null` leaves the button out. The question can still be dismissed. */
  cancelLabel?: string | null;
}

export interface OpenQuestion extends Dialog<unknown> {
  answer(value: unknown): void;
}

export const useOpenQuestions = create<{ questions: OpenQuestion[] }>(() => ({ questions: [] }));

/** Shows a dialog. Gives the chosen value, or nothing if it was dismissed. */
export function ask<const T>(question: Dialog<T>): Promise<T | undefined> {
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const open: OpenQuestion = {
      ...question,
      answer(value) {
        useOpenQuestions.setState(({ questions }) => ({ questions: questions.filter((other) => other !== open) }));
        resolve(value as T | undefined);
      },
    };
    useOpenQuestions.setState(({ questions }) => ({ questions: [...questions, open] }));
  });
}

/** Dismisses the question on screen. Gives whether there was one. */
export function dismissQuestion(): boolean {
  const [question] = useOpenQuestions.getState().questions;
  question?.answer(undefined);
  return question !== undefined;
}

/** Tells the user something that needs no decision. */
export async function inform(title: string, text: string, cancelLabel: string = t('common.close')): Promise<void> {
  await ask({ title, text, choices: [], cancelLabel });
}

type Confirmation = Omit<Dialog<true>, 'choices'> & Pick<Choice<true>, 'label' | 'variant'>;

/** Offers one way to go on, named by `label`. Gives whether the user took it. */
export const askToConfirm = async ({ label, variant, ...dialog }: Confirmation): Promise<boolean> =>
  (await ask({ ...dialog, choices: [{ value: true, label, variant }] })) ?? false;

export const confirmDeletion = (title: string, text?: string, label: string = t('common.delete')): Promise<boolean> =>
  askToConfirm({ title, text, label, variant: 'danger' });
