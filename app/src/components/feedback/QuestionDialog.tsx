import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, useWindowDimensions } from 'react-native';
import { Button } from '../Button';
import { Body, Heading, Muted, Strong } from '../Text';
import { useOpenQuestions } from './ask';
import { DialogFrame } from './DialogFrame';
import { TapShield } from './TapShield';

const SHARE_OF_SCREEN = 0.78;

/** Shows what `ask` asks, one question at a time. */
export function QuestionDialog(): ReactElement | null {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const question = useOpenQuestions(({ questions }) => questions[0]);
  if (!question) return null;
  const { title, text, choices, cancelLabel = t('common.cancel'), answer } = question;
  return (
    <DialogFrame key={title} label={title} onDismiss={() => answer(undefined)}>
      <ScrollView style={{ maxHeight: height * SHARE_OF_SCREEN }} contentContainerClassName="gap-3">
        <Heading className="text-xl">{title}</Heading>
        {text ? (
          <Body tone="muted" className="mb-1">
            {text}
          </Body>
        ) : null}
        {choices.map(({ value, label, detail, variant }) =>
          detail === undefined ? (
            <Button key={label} label={label} variant={variant} onPress={() => answer(value)} />
          ) : (
            <Pressable
              key={label}
              role="button"
              onPress={() => answer(value)}
              className="rounded-2xl bg-fill px-4 py-3 active:opacity-60"
            >
              <Strong tone="link">{label}</Strong>
              <Muted>{detail}</Muted>
            </Pressable>
          ),
        )}
        {cancelLabel !== null && <Button label={cancelLabel} variant="secondary" onPress={() => answer(undefined)} />}
      </ScrollView>
      <TapShield />
    </DialogFrame>
  );
}
