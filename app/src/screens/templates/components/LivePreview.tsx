import type { Household, Ledger, MessageReading } from '@meters/core';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { today } from '@/lib/today';
import { useHouseholdLedgers } from '@/stores/household';
import { sampleView } from '@/stores/sample';
import { useRows } from '@/stores/shown-rows';
import { messageReading, useMessage } from '../hooks/useMessage';
import type { TemplateForm } from '../template-form';
import { MessagePreview } from './MessagePreview';

const latestReadings = (households: readonly Household[], ledgers: readonly Ledger[]): MessageReading[] =>
  ledgers.filter(({ meter }) => !meter.archived).flatMap((ledger) => messageReading(households, ledger) ?? []);

function exampleReadings(): MessageReading[] {
  const { households, ledgers } = sampleView(today());
  return latestReadings(households, [...ledgers.values()].slice(0, 2));
}

/** The form's text, filled in from the shown household, or from the sample home while that has no readings. */
export function LivePreview({ control }: { control: Control<TemplateForm> }): ReactElement {
  const { t } = useTranslation();
  const [channel, subject, body] = useWatch({ control, name: ['channel', 'subject', 'body'] });
  const households = useRows((rows) => rows.households);
  const own = latestReadings(households, useHouseholdLedgers());
  const message = useMessage({ channel, subject, body }, own.length > 0 ? own : exampleReadings());
  const subtitle = t(own.length > 0 ? 'templates.preview.latest' : 'templates.preview.sample');
  return <MessagePreview channel={channel} message={message} subtitle={subtitle} />;
}
