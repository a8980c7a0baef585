import {
  applyChange,
  checkPushedChange,
  FIRST_MARK,
  FORMAT,
  markAfter,
  otherVersionOf,
  stateOfChange,
  MAX_PHOTOS_PER_OWNER,
  stampAfter,
  WIRE_LIMITS,
  type ApiErrorBody,
  type Change,
  type LinkKind,
} from '@meters/core';
import { ApiError, type AccountApi, type Api } from '../src/services/api/api';

const copy = <T>(value: T): T => value && JSON.parse(JSON.stringify(value));

function refuse(code, message = code): never {
  throw new ApiError(code, message);
}

/** The server's endpoints in memory. The contract tests hold it to the real one. */
export function createFakeServer({ now = Date.now } = {}) {
  let serial = 0;
  // Plain JSON, so that a backup is a copy. An account's rows are by `table/id`.
  let data = { accounts: {}, sessions: {}, links: [] };
  let epoch = 'epoch-0';
  let serverId = 'server-0';
  const waitingPulls = new Set<() => void>();
  function wakePulls() {
    waitingPulls.forEach((wake) => wake());
    waitingPulls.clear();
  }

  const switches = {
    delayMs: 0,
    offline: false,
    sendsMail: true,
    takesNewAccounts: true,
    /** Gives the reason to refuse a change, or an upload by its fields. */
    refusal: (() => undefined) as (item: Change | { id: string }) => ApiErrorBody | undefined,
    rowsPerPull: WIRE_LIMITS.rowsPerPull as number,
    /** Gives the bytes of a form's file. On a phone that is only a description of it. */
    readFile: async (file: Blob) => new Uint8Array(await file.arrayBuffer()),
  };

  /** Makes each call asynchronous, and subject to the switches. */
  const overNetwork = (calls) =>
    Object.fromEntries(
      Object.keys(calls).map((name) => [
        name,
        async (...inputs) => {
          if (switches.delayMs) await new Promise((resolve) => setTimeout(resolve, switches.delayMs));
          return switches.offline ? refuse('unreachable') : calls[name](...inputs);
        },
      ]),
    );

  const accountOf = (email) => Object.values(data.accounts).find((account) => account.email === email);

  function signIn({ id, email }) {
    const token = `${id}.${++serial}`;
    data.sessions[token] = id;
    return { accessToken: token, refreshToken: token, user: { id, email } };
  }

  function mailLink(email, kind: LinkKind) {
    if (accountOf(email)) data.links.push({ email, kind, token: `link-${++serial}` });
  }

  function ownerOf(token, kind: LinkKind) {
    const link = data.links.find((mailed) => mailed.token === token && mailed.kind === kind && !mailed.spent);
    return (link && accountOf(link.email)) ?? refuse('bad-link');
  }

  function spendLink(token, kind: LinkKind) {
    const account = ownerOf(token, kind);
    for (const link of data.links) if (link.email === account.email && link.kind === kind) link.spent = true;
    return account;
  }

  function confirmAddress(account, holdsAccount = false) {
    if (!account.verified && !holdsAccount) endSessions(Object.assign(account, { password: null }));
    account.verified = true;
  }

  function endSessions({ id }) {
    for (const [token, owner] of Object.entries(data.sessions)) if (owner === id) delete data.sessions[token];
  }

  function store(account, { table, id, ...change }) {
    const before = account.rows[`${table}/${id}`]?.row;
    const otherVersion = otherVersionOf(table, id, before, stateOfChange(change));
    if (otherVersion) store(account, otherVersion);
    const row = { table, id, ...applyChange(table, before, change) };
    if (JSON.stringify(row) === JSON.stringify(before)) return;
    account.stamp = stampAfter(now(), account.stamp);
    account.rows[`${table}/${id}`] = { row, stamp: account.stamp };
    account.marks.push(markAfter(account.marks.at(-1), String(++serial)));
    wakePulls();
  }

  function accountCalls(token: string) {
    const [accountId] = token.split('.');
    const own = () =>
      data.accounts[data.sessions[token]] ?? refuse(data.accounts[accountId] ? 'unauthorized' : 'account-gone');
    const ownSince = (mark) => (own().marks.includes(mark) ? own() : refuse('rolled-back'));
    return {
      push(changes, seen = FIRST_MARK) {
        const account = ownSince(seen);
        if (changes.length > WIRE_LIMITS.changesPerPush) refuse('invalid-request');
        const refused = copy(changes).flatMap((input, index) => {
          const { change, error = switches.refusal(change) } = checkPushedChange(input);
          if (!error) store(account, change);
          return error ? { index, ...error } : [];
        });
        return { refused, mark: account.marks.at(-1) };
      },
      async pull(since = '', seen = FIRST_MARK, endWait?: AbortSignal) {
        if (endWait && ownSince(seen).stamp === since) {
          await new Promise((wake) => {
            waitingPulls.add(wake);
            endWait.addEventListener('abort', wake);
          });
          if (switches.offline) refuse('unreachable');
        }
        const account = ownSince(seen);
        const unseen = Object.values(account.rows)
          .filter(({ stamp }) => stamp > since)
          .sort((a, b) => (a.stamp < b.stamp ? -1 : 1));
        const page = unseen.slice(0, switches.rowsPerPull);
        const lastSyncAt = page.at(-1)?.stamp ?? account.stamp;
        return {
          rows: copy(page.map(({ row }) => row)),
          lastSyncAt,
          more: page.length < unseen.length,
          epoch,
          mark: account.marks.at(-1),
          serverTime: new Date(now()).toISOString(),
          unreadCount: 0,
        };
      },
      async uploadPhoto({ id, ownerType, ownerId }, file) {
        const bytes = await switches.readFile(file);
        const account = own();
        const refusal = switches.refusal({ id });
        if (refusal) refuse(refusal.code, refusal.message);
        if (bytes[0] !== 0xff || bytes[1] !== 0xd8) refuse('bad-image');
        const rowOf = (photoId) => account.rows[`attachment/${photoId}`]?.row;
        const isReceipt = rowOf(id)?.fields.paymentId || account.rows[`payment/${ownerId}`];
        if (!rowOf(id) || !(isReceipt || account.rows[`${ownerType}/${ownerId}`])) refuse('not-found');
        if (account.files[id]) return;
        const siblings = Object.keys(account.files)
          .map(rowOf)
          .filter(({ fields, deletedAt }) => !deletedAt && fields.ownerId === rowOf(id).fields.ownerId);
        if (siblings.length >= MAX_PHOTOS_PER_OWNER) refuse('too-many-photos');
        account.files[id] = [...bytes];
        const fields = { storagePath: `attachments/${id}` };
        store(account, { table: 'attachment', id, fields, updatedAt: stampAfter(now(), rowOf(id).updatedAt) });
      },
      lostFiles: () => [],
      downloadPhoto: (id) => Uint8Array.from(own().files[id] ?? refuse('not-found')),
      sendSupportMessage(fields, screenshot) {
        const account = own();
        const refusal = switches.refusal(fields);
        if (refusal) refuse(refusal.code, refusal.message);
        account.support[fields.id] ??= { ...fields, hasScreenshot: screenshot !== null };
      },
      confirmOwnAddress(linkToken) {
        const account = ownerOf(linkToken, 'verify');
        confirmAddress(account, account === own());
      },
      deleteAccount() {
        const account = own();
        endSessions(account);
        delete data.accounts[account.id];
      },
    };
  }

  const api: Api = {
    ...overNetwork({
      health: () => ({
        status: 'ok',
        format: FORMAT,
        serverId,
        mails: { links: switches.sendsMail, support: switches.sendsMail },
        supportEmail: 'support@example.com',
      }),
      register({ email, password }) {
        if (!switches.takesNewAccounts) refuse('registration-closed');
        if (accountOf(email)) refuse('email-taken');
        const id = `user${++serial}`;
        const stamp = new Date(0).toISOString();
        data.accounts[id] = {
          id,
          email,
          password,
          verified: false,
          stamp,
          marks: [FIRST_MARK],
          rows: {},
          files: {},
          support: {},
        };
        mailLink(email, 'verify');
        return signIn({ id, email });
      },
      login: ({ email, password }) =>
        accountOf(email)?.password === password ? signIn(accountOf(email)) : refuse('wrong-credentials'),
      logout: (refreshToken) => void delete data.sessions[refreshToken],
      mailSignInLink: (email) => mailLink(email, 'sign-in'),
      linkOwner({ token, kind }) {
        const { id, email, verified } = ownerOf(token, kind);
        return { user: { id, email }, confirmed: verified };
      },
      loginByLink(token) {
        const account = spendLink(token, 'sign-in');
        confirmAddress(account);
        return { ...signIn(account), passwordDropped: account.password === null };
      },
      confirmAddress(token, password) {
        const account = ownerOf(token, 'verify');
        if (password && password !== account.password) refuse('wrong-credentials');
        confirmAddress(account, Boolean(password));
      },
      mailResetLink: (email) => mailLink(email, 'reset'),
      resetPassword: (token, password) => endSessions(Object.assign(spendLink(token, 'reset'), { password })),
    }),
    account: ({ refreshToken }) => overNetwork(accountCalls(refreshToken)) as AccountApi,
  };

  return {
    api,
    switches,
    readLink: async (email: string, kind: LinkKind) =>
      data.links.findLast((link) => link.email === email && link.kind === kind),
    supportMessages: (email: string) => Object.values(accountOf(email).support),
    backup: async () => JSON.stringify(data),
    async restore(backup) {
      data = JSON.parse(backup);
      epoch = `epoch-${++serial}`;
      wakePulls();
    },
    /** As when a copy of the data folder is put back by hand. */
    async rollBack(backup) {
      data = JSON.parse(backup);
      wakePulls();
    },
    /** As when the server starts on an empty folder. */
    async reinstall() {
      data = { accounts: {}, sessions: {}, links: [] };
      serverId = epoch = `server-${++serial}`;
      wakePulls();
    },
  };
}
