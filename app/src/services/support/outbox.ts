import { supportFieldsSchema, timestampSchema, type SupportFields } from '@meters/core';
import { z } from 'zod';
import { defineMeta } from '@/stores/rows/meta';
import type { RowStore } from '@/stores/rows/row-store';
import { isRefusal, type AccountApi } from '../api/api';
import type { ScopeData } from '../sync/uploads';

const messageSchema = supportFieldsSchema.extend({
  sentAt: timestampSchema,
  status: z.enum(['queued', 'sent', 'failed']),
  /** The server's error code, on a failed one. */
  reason: z.string().optional(),
  screenshotId: z.string().nullable(),
});
export type SupportMessage = z.output<typeof messageSchema>;

export const supportMessages = defineMeta('support', z.array(messageSchema));

export const unsentSupportCount = (store: RowStore): number =>
  (supportMessages.read(store) ?? []).filter(({ status }) => status !== 'sent').length;

/** Screenshots have no row, so they are kept away from the sweep of an account's photo folder. */
export const screenshotScope = (scope: string): string => `${scope}-support`;

const SENT_KEPT = 5;

const changeMessages = (store: RowStore, change: (messages: SupportMessage[]) => SupportMessage[]): Promise<void> =>
  store.transact((transaction) => supportMessages.write(transaction, change(supportMessages.read(store) ?? [])));

export const queueSupportMessage = (
  store: RowStore,
  fields: SupportFields,
  screenshotId: string | null,
): Promise<void> =>
  changeMessages(store, (messages) => [
    { ...fields, screenshotId, sentAt: new Date().toISOString(), status: 'queued' },
    ...messages.filter(({ status }, index) => status !== 'sent' || index < SENT_KEPT),
  ]);

export const setSupportStatus = (
  store: RowStore,
  id: string,
  status: SupportMessage['status'],
  reason?: string,
): Promise<void> =>
  changeMessages(store, (messages) => messages.map((held) => (held.id === id ? { ...held, status, reason } : held)));

export async function discardSupportMessage(
  { scope, store, files }: ScopeData,
  message: SupportMessage,
): Promise<void> {
  await changeMessages(store, (messages) => messages.filter(({ id }) => id !== message.id));
  if (message.screenshotId) await files.remove(screenshotScope(scope), message.screenshotId);
}

/** Oldest first. The server stores a repeated id once, so a lost reply does no harm. */
export async function sendSupportMessages({ scope, store, files }: ScopeData, api: AccountApi): Promise<void> {
  const queued = (supportMessages.read(store) ?? []).filter(({ status }) => status === 'queued').reverse();
  for (const { id, text, appVersion, screenshotId } of queued) {
    const folder = screenshotScope(scope);
    const screenshot = screenshotId ? await files.formPart({ scope: folder, id: screenshotId, size: 'full' }) : null;
    try {
      await api.sendSupportMessage({ id, text, appVersion }, screenshot);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      await setSupportStatus(store, id, 'failed', error.code);
      continue;
    }
    await setSupportStatus(store, id, 'sent');
    if (screenshotId) await files.remove(folder, screenshotId);
  }
}
