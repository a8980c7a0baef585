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

export async function confirmDeletion(
  title: string,
  text?: string,
  label: string = t('common.delete'),
): Promise<boolean> {
  return (await ask({ title, text, choices: [{ value: true, label, variant: 'danger' }] })) ?? false;
}
