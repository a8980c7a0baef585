import { useEffect, useState } from 'react';
import { logFailure } from '@/lib/error-log';
import { httpApi } from '@/services/api/http-api';
import { supportMessages } from '@/services/support/outbox';
import { useRows } from '@/stores/shown-rows';

/** Whether the server mails support messages on. Unknown until it has been reached. */
export function useMailsSupport(server: string): boolean | undefined {
  const [mailsSupport, setMailsSupport] = useState<boolean>();
  // A message that has just gone shows that a server which was out of reach can be asked again.
  const messages = useRows(({ meta }) => supportMessages.parse(meta));
  useEffect(() => {
    httpApi(server)
      .health()
      .then(({ mails }) => setMailsSupport(mails?.support), logFailure('ask whether the server sends mail'));
  }, [server, messages]);
  return mailsSupport;
}
