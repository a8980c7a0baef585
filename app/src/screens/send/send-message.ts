import type { Template } from '@meters/core';
import { setStringAsync } from 'expo-clipboard';
import { t } from 'i18next';
import { ask, askToConfirm } from '@/components/feedback/ask';
import { toast } from '@/components/feedback/toast';
import { composeMail, composeSms } from '@/lib/composers';
import { logFailure } from '@/lib/error-log';
import type { OutgoingMessage } from '@/lib/message-links';

async function copy({ subject, body }: OutgoingMessage): Promise<void> {
  const copied = await setStringAsync(subject ? `${subject}\n\n${body}` : body).catch(logFailure('copy a message'));
  toast(t(copied ? 'send.copied' : 'send.copyFailed'), { isError: !copied });
}

/** Offers the copy here too, because a browser does not tell whether any app opened. */
async function confirmSent(message: OutgoingMessage, count: number): Promise<boolean> {
  const answer = await ask({
    title: t('send.question.title'),
    text: t('send.question.text', { count }),
    choices: [
      { value: 'sent', label: t('send.question.sent') },
      { value: 'copy', label: t('send.copy'), variant: 'secondary' },
    ],
    cancelLabel: t('send.question.notSent'),
  });
  if (answer !== 'copy') return answer === 'sent';
  await copy(message);
  return confirmSent(message, count);
}

/** Opens the composer, and gives whether the user then says that the message left. */
export async function sendMessage(
  channel: Template['channel'],
  message: OutgoingMessage,
  readingCount: number,
): Promise<boolean> {
  if ((await (channel === 'sms' ? composeSms : composeMail)(message)) === 'unavailable') {
    const wantsCopy = await askToConfirm({
      title: t('send.noApp.title'),
      text: t(`send.noApp.${channel}`, { recipient: message.recipient }),
      label: t('send.copy'),
    });
    if (!wantsCopy) return false;
    await copy(message);
  }
  return confirmSent(message, readingCount);
}
