import { Dialog } from 'heroui-native/dialog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView } from 'react-native';
import { Button } from '../Button';
import { Muted, Strong } from '../Text';
import { useOpenQuestions } from './ask';

/** Shows what `ask` asks, one question at a time. */
export function QuestionDialog(): ReactElement | null {
  const { t } = useTranslation();
  const question = useOpenQuestions(({ questions }) => questions[0]);
  if (!question) return null;
  const { title, text, choices, cancelLabel = t('common.cancel'), answer } = question;
  return (
    <Dialog isOpen onOpenChange={() => answer(undefined)}>
      <Dialog.Portal>
        <Dialog.Overlay variant="default" aria-hidden tabIndex={-1} />
        <Dialog.Content
          role="alertdialog"
          aria-label={title}
          isSwipeable={false}
          className="max-h-[85%] w-full max-w-md self-center"
        >
          <ScrollView contentContainerClassName="gap-3">
            <Dialog.Title className="text-xl font-semibold">{title}</Dialog.Title>
            {text ? <Dialog.Description className="mb-1">{text}</Dialog.Description> : null}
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
            {cancelLabel !== null && (
              <Button label={cancelLabel} variant="secondary" onPress={() => answer(undefined)} />
            )}
          </ScrollView>
        </Dialog.Content>
      </Dialog.Portal>
    </Dialog>
  );
}
