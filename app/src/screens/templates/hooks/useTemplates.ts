import { compareText, foldForSearch, type Template } from '@meters/core';
import { t } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useMemo } from 'react';
import { z } from 'zod';
import { definePreference } from '@/stores/preferences';
import { useRows } from '@/stores/shown-rows';

/** The template that Send offers first: the one last chosen or created on this device. */
export const chosenTemplateId = definePreference('template', z.string().nullable(), null);

export function useTemplates(): Template[] {
  const templates = useRows((rows) => rows.templates);
  return useMemo(
    () => [...templates].sort((a, b) => compareText(foldForSearch(a.name), foldForSearch(b.name))),
    [templates],
  );
}

/** How a list row names a template. */
export const describeTemplate = ({
  name,
  channel,
  recipient,
  isOtherVersion,
}: Template): { icon: LucideIcon; title: string; description: string; warning: string | null } => ({
  icon: channel === 'sms' ? MessageSquare : Mail,
  title: name,
  description: t('templates.addressed', { channel: t(`templates.channels.${channel}`), recipient }),
  warning: isOtherVersion ? t('sync.otherVersion') : null,
});
