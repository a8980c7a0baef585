import { randomUUID } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { composeAsync } from 'expo-mail-composer';
import { shareAsync } from 'expo-sharing';
import { AppState, Linking, RefreshControl } from 'react-native';
import { insert, phoneLinkUrl } from '@meters/core';
import { photoFiles } from '@/lib/photos/photo-files';
import { navigation } from '@/navigation/navigation';
import { requestSync } from '@/services/sync/connection';
import { syncRows } from '@/services/sync/sync-rows';
import { openRowStore } from '@/stores/rows/row-store';
import { currentScope, openScope } from '@/stores/scope';
import { home } from '../../../test/homes';
import { memoryDisk } from '../../../test/memory-disk';
import { fill, restartApp, see, startApp, tap } from '../../../test/start-app';

const ANN = { email: 'ann@example.com', password: 'correct horse' };
const JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);
const flat = () => home([{ tariffs: { '2024-01-01': 3 }, readings: { '2024-01-15': 100, '2024-02-15': 110 } }]);
const server = () => jest.requireMock('@/services/api/http-api').server;
const eventually = (check) => waitFor(check, { timeout: 20_000 });

/** Ann's other device, which has made her account and saved these edits. */
async function otherDevice(edits = []) {
  const api = server().api.account(await server().api.register(ANN));
  const store = await openRowStore(memoryDisk());
  await store.edit(edits);
  const sync = () => syncRows(store, api).then(store.state.getState);
  await sync();
  return { api, store, sync };
}

async function submitSignIn({ email, password } = ANN, button = 'Sign in') {
  await tap('Settings');
  await tap(/Sign in to sync/);
  if (button !== 'Sign in') await tap('Create an account');
  if (screen.queryByLabelText('Server address')) await fill('Server address', 'meters.example.com');
  await fill('E-mail', email);
  await fill('Password', password);
  await tap(button);
}

async function signIn(credentials = ANN, button?) {
  await submitSignIn(credentials, button);
  await see(`Signed in as ${credentials.email}`);
}

async function addNote(title) {
  await tap('Notebook', 'tab');
  await tap('New note');
  await fill('Title', title);
  await tap('Save');
}

async function setOnline(isConnected) {
  server().switches.offline = !isConnected;
  await act(async () => jest.requireMock('expo-network').listeners.forEach((listener) => listener({ isConnected })));
}

const pullToRefresh = () => act(() => screen.UNSAFE_getAllByType(RefreshControl)[0].props.onRefresh());

test('acceptance 1: a new account starts empty, and stays signed in', async () => {
  await startApp();
  await signIn(ANN, 'Create account');
  await restartApp();
  expect(await see('Create your first household')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add reading' })).toBeNull();
  await tap('Settings');
  await see('Everything is synced');
});

test('acceptance 10: a note added offline reaches the other device in one sync', async () => {
  const other = await otherDevice();
  await startApp();
  await signIn();
  await setOnline(false);
  await addNote('Call the plumber');
  await screen.findByLabelText('Not synced yet');
  await setOnline(true);
  await eventually(() => expect(screen.queryByLabelText('Not synced yet')).toBeNull());
  expect((await other.sync()).notes).toMatchObject([{ title: 'Call the plumber' }]);
});

test('acceptance 12: a deleted household is gone on the other device after sync', async () => {
  const other = await otherDevice(flat());
  await startApp();
  await signIn();
  await see('Electricity');
  await tap(/switch household/);
  await tap(/Edit household/);
  await tap('Delete household');
  await tap('Delete');
  await see('Create your first household');
  await pullToRefresh();
  expect(await other.sync()).toMatchObject({ households: [], ledgers: new Map() });
  expect([...other.store.records.allLive('meter'), ...other.store.records.allLive('reading')]).toEqual([]);
});

test('a move into the account that is cut off is finished at the next launch, photos included', async () => {
  const other = await otherDevice();
  const [ownerId, id] = [randomUUID(), randomUUID()];
  server().switches.readFile = ({ uri }) => new File(uri).bytes();
  await photoFiles.write({ scope: 'local', id, size: 'full' }, JPEG);
  await startApp([
    ...flat(),
    insert('note', ownerId, { title: 'Bill' }),
    insert('attachment', id, { ownerType: 'note', ownerId, width: 4, height: 3 }),
  ]);
  jest.spyOn(photoFiles, 'copyScope').mockRejectedValueOnce(new Error('Disk full'));
  await submitSignIn();
  await see(/storage refused it/);
  expect(currentScope().scope).toBe('local');

  await restartApp();
  await eventually(async () => expect(await other.api.downloadPhoto(id, 'full')).toEqual(JPEG));
  expect((await other.sync()).households).toMatchObject([{ name: 'Flat' }]);
  expect((await openScope('local')).store.queued()).toEqual([]);
  expect(await photoFiles.list('local')).toEqual([]);
});

test('data kept apart stays off the account, and unsynced items wait for their own account', async () => {
  const other = await otherDevice(flat());
  await startApp(home([], { name: 'Cottage', currency: 'CZK' }));
  await submitSignIn();
  await tap(/Keep it apart/);
  await see('Electricity');
  await setOnline(false);
  await addNote('Private');
  await tap('Settings');
  await tap('Sign out');
  await see(/1 item is not synced yet/);
  await tap('Sign out');
  await see('Cottage');

  await setOnline(true);
  const bob = { ...ANN, email: 'bob@example.com' };
  await submitSignIn(bob, 'Create account');
  await see(/kept outside any account/);
  await tap(/Add it/);
  await see(`Signed in as ${bob.email}`);
  await pullToRefresh();
  const { rows } = await server()
    .api.account(await server().api.login(bob))
    .pull();
  expect(rows.map(({ table }) => table)).toEqual(['settings', 'household']);

  await tap('Settings');
  await tap('Sign out');
  await see('Sign out?');
  await tap('Sign out');
  await see('Create your first household');
  await signIn();
  await pullToRefresh();
  expect(await other.sync()).toMatchObject({
    currency: 'USD',
    households: [{ name: 'Flat' }],
    notes: [{ title: 'Private' }],
  });
});

test('a link names its server and its account before anything syncs', async () => {
  const other = await otherDevice();
  await server().api.mailSignInLink(ANN.email);
  const link = { ...(await server().readLink(ANN.email, 'sign-in')), server: 'https://meters.example.com' };
  await startApp(flat());
  await act(async () =>
    jest
      .mocked(Linking.addEventListener)
      .mock.calls.slice(-2)
      .forEach(([, listener]) => listener({ url: phoneLinkUrl(link) })),
  );
  await see(/not the server that this app has been using/);
  await tap('Sign in');
  await see('Sign in as ann@example.com?');
  await see(/removes its password and signs out its other devices/);
  await tap('Cancel');
  await see('Electricity');
  expect(currentScope().scope).toBe('local');
  expect((await other.sync()).households).toEqual([]);
});

test('an ended sign-in returns to Sign-in with the data kept', async () => {
  await otherDevice(flat());
  await startApp();
  await signIn();
  await server().api.mailResetLink(ANN.email);
  await server().api.resetPassword((await server().readLink(ANN.email, 'reset')).token, 'another horse');
  await pullToRefresh();
  await fill('Password', 'another horse');
  await tap('Sign in');
  await see('Electricity');
  await tap('Settings');
  expect(await see('Everything is synced')).toBeOnTheScreen();
});

test("another device's edit shows with no tap, but not in the background", async () => {
  const other = await otherDevice(flat());
  await startApp();
  await signIn();
  const [{ id }] = other.store.records.allLive('meter');
  const rename = (name) => act(() => other.store.edit([{ table: 'meter', id, fields: { name } }]).then(other.sync));
  const enter = (state) =>
    act(async () => {
      AppState.currentState = state;
      for (const [type, listener] of jest.mocked(AppState.addEventListener).mock.calls)
        if (type === 'change') listener(state);
      await requestSync();
    });
  await rename('Cellar');
  await see('Cellar');
  await enter('background');
  await rename('Attic');
  expect(currentScope().store.records.live('meter', id).name).toBe('Cellar');
  await enter('active');
  await rename('Garage');
  await see('Garage');
});

test.each(['signed in', 'signed out'])('a device that is %s refills a server that lost everything', async (state) => {
  await otherDevice(flat());
  await startApp();
  await signIn();
  if (state === 'signed out') {
    await tap('Settings');
    await tap('Sign out');
    await see('Sign out?');
    await tap('Sign out');
    await see('You are signed out');
  }
  await act(() => server().reinstall().then(requestSync));
  await tap(state === 'signed in' ? 'Move the data to another account' : 'Sign in again');
  await tap('Create an account');
  await fill('E-mail', ANN.email);
  await fill('Password', ANN.password);
  await tap('Create account');
  await tap(/Add it/);
  const api = server().api.account(await server().api.login(ANN));
  await eventually(async () => expect((await api.pull()).rows).toHaveLength(flat().length));
  await restartApp();
  await see('Electricity');
});

test('a refused change can be retried or discarded', async () => {
  await otherDevice();
  await startApp();
  await signIn();
  server().switches.refusal = () => ({ code: 'storage-full', message: 'No room' });
  await addNote('Boiler');
  await tap('Settings');
  await tap('Sync status');
  await tap('Retry');
  await see('Your account’s storage on the server is full.');
  await tap('Discard');
  await see('Discard this change?');
  await tap('Discard');
  await see('Everything is synced');
  expect(currentScope().store.state.getState().notes).toEqual([]);
});

test('the copy of a PDF that the server refused is saved as a PDF', async () => {
  const [ownerId, id] = [randomUUID(), randomUUID()];
  const pdf = { ownerType: 'note', ownerId, width: 1, height: 1, pageCount: 1, fileName: 'Lease' };
  await otherDevice([insert('note', ownerId, { title: 'Flat' }), insert('attachment', id, pdf)]);
  await startApp();
  await signIn();
  await photoFiles.write({ scope: currentScope().scope, id, size: 'full' }, new TextEncoder().encode('%PDF-'));
  server().switches.readFile = ({ uri }) => new File(uri).bytes();
  server().switches.refusal = () => ({ code: 'storage-full', message: 'No room' });
  await act(requestSync);
  await act(async () => navigation.navigate('PhotoViewer', { photoIds: [id], startId: id }));
  await tap('Save a copy');
  await eventually(() =>
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/Lease\.pdf$/), { mimeType: 'application/pdf' }),
  );
});

test('a support message outlasts a restart offline, and e-mail goes to the address that the server gives', async () => {
  await otherDevice();
  await startApp();
  await signIn();
  await tap('Settings');
  await tap('Write by e-mail');
  await eventually(() =>
    expect(composeAsync).toHaveBeenCalledWith(expect.objectContaining({ recipients: ['support@example.com'] })),
  );
  await setOnline(false);
  await tap('Contact support');
  await fill('Message', 'Hello');
  await tap('Send message');
  await see('Waiting to be sent');
  await restartApp();
  await setOnline(true);
  await eventually(() =>
    expect(server().supportMessages(ANN.email)).toMatchObject([{ text: 'Hello', appVersion: '2.0.0' }]),
  );
});
