import * as MailComposer from 'expo-mail-composer';
import * as SMS from 'expo-sms';
import { Linking, Platform } from 'react-native';
import { logError, logFailure } from './error-log';
import { mailtoLink, type ComposerResult, type OutgoingMessage } from './message-links';

async function present(isAvailable: () => Promise<boolean>, open: () => Promise<unknown>): Promise<ComposerResult> {
  if (!(await isAvailable().catch(logFailure('find a composer')))) return 'unavailable';
  try {
    await open();
    return 'opened';
  } catch (error) {
    logError('open a composer', error);
    // Android throws when no app is set. iOS throws after its composer has failed to send, and has said so.
    return Platform.OS === 'ios' ? 'opened' : 'unavailable';
  }
}

/** Settles when the user is back from the composer. */
export const composeSms = ({ recipient, body }: OutgoingMessage): Promise<ComposerResult> =>
  present(SMS.isAvailableAsync, () => SMS.sendSMSAsync([recipient], body));

export async function composeMail(message: OutgoingMessage): Promise<ComposerResult> {
  const { recipient, subject, body } = message;
  const result = await present(MailComposer.isAvailableAsync, () =>
    MailComposer.composeAsync({ recipients: [recipient], subject, body }),
  );
  if (result === 'opened') return result;
  // The iOS composer needs an account in Apple Mail. Other mail apps answer the link.
  return Linking.openURL(mailtoLink(message)).then(
    () => 'opened',
    () => 'unavailable',
  );
}
