import { parseRecipient, templateTable, type Template } from '@meters/core';
import { t } from 'i18next';
import { z } from 'zod';
import { trimmed } from '@/components/fields/text-schemas';

const { name, channel, recipient, subject, body } = templateTable.fields.shape;

export const templateFormSchema = z
  .object({
    name: trimmed(name),
    channel,
    recipient: trimmed(recipient),
    subject: subject.unwrap(),
    body: body.refine((text) => text.trim() !== '', { error: () => t('common.invalid.required') }),
  })
  .superRefine(
    (form, context) => {
      const { problem } = parseRecipient(form);
      if (problem)
        context.addIssue({ code: 'custom', path: ['recipient'], message: t(`templates.recipientProblem.${problem}`) });
    },
    // Reported together with the other fields' errors, not after them.
    { when: () => true },
  );

export type TemplateForm = z.output<typeof templateFormSchema>;

export const templateFormOf = (template: Template | undefined): TemplateForm => ({
  name: template?.name ?? '',
  channel: template?.channel ?? 'sms',
  recipient: template?.recipient ?? '',
  subject: template ? (template.subject ?? '') : t('templates.starter.subject'),
  body: template?.body ?? t('templates.starter.body'),
});
