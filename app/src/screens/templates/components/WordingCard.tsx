import {
  BLOCK_END,
  BLOCK_START,
  insertTag,
  TEMPLATE_KEYWORDS,
  type TemplateKeyword,
  type TextRange,
} from '@meters/core';
import { useState, type ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View, type TextInputProps } from 'react-native';
import { Card } from '@/components/Card';
import { Chip } from '@/components/fields/Chips';
import { Field } from '@/components/fields/Field';
import { TextField } from '@/components/fields/TextField';
import type { TemplateForm } from '../template-form';

type WordingField = 'subject' | 'body';

const AT_END: TextRange = { start: Infinity, end: Infinity };

/** The subject and body, and the palette that writes into whichever had the cursor last. */
export function WordingCard({
  form,
  hasSubject,
}: {
  form: UseFormReturn<TemplateForm>;
  hasSubject: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const [lastFocused, setLastFocused] = useState<WordingField>('body');
  const [selections, setSelections] = useState({ subject: AT_END, body: AT_END });
  // Set only from an insertion to the user's next move: a cursor that is always controlled jumps while typing.
  const [isPlaced, setPlaced] = useState(false);
  const target = hasSubject ? lastFocused : 'body';

  function insert(tag: TemplateKeyword | 'block'): void {
    const { text, cursor } = insertTag(form.getValues(target), selections[target], tag);
    form.setValue(target, text, { shouldDirty: true, shouldValidate: true });
    form.setFocus(target);
    setSelections({ ...selections, [target]: { start: cursor, end: cursor } });
    setPlaced(true);
  }

  const tracked = (name: WordingField): TextInputProps => ({
    selection: isPlaced && name === target ? selections[name] : undefined,
    onFocus() {
      setLastFocused(name);
      if (name !== target) setPlaced(false);
    },
    onChangeText: () => setPlaced(false),
    onSelectionChange({ nativeEvent: { selection } }) {
      setSelections((before) => ({ ...before, [name]: selection }));
      setPlaced(false);
    },
  });

  return (
    <Card>
      {hasSubject && (
        <TextField control={form.control} name="subject" label={t('templates.subject')} {...tracked('subject')} />
      )}
      <TextField
        control={form.control}
        name="body"
        label={t('templates.body')}
        multiline

        {...tracked('body')}
      />
      <Field label={t('templates.keywords')} hint={t('templates.keywordsHint')}>
        <View role="group" aria-label={t('templates.keywords')} className="flex-row flex-wrap gap-2">
          {TEMPLATE_KEYWORDS.map((keyword) => (
            <Chip key={keyword} role="button" label={`{${keyword}}`} onPress={() => insert(keyword)} />
          ))}
          <Chip role="button" label={`${BLOCK_START}…${BLOCK_END}`} onPress={() => insert('block')} />
        </View>
      </Field>
    </Card>
  );
}
