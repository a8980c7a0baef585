import { randomUUID } from 'node:crypto';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as picker from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { App } from '@/App';
import { drawSlip } from '@/lib/photos/draw-slip';
import { photoFiles } from '@/lib/photos/photo-files';
import { storePhoto } from '@/lib/photos/pipeline';
import { slipSize } from '@/lib/photos/slip-layout';
import { navigation } from '@/navigation/navigation';
import { currentStore } from '@/stores/scope';
import * as images from '../../../test/images';
import { IDS, paidHome } from '../../../test/paid-home';
import { unclosed } from '../../../test/pdf-page-image';
import { bill } from '../../../test/pdfs';
import { fill, see, startApp, tap } from '../../../test/start-app';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const PATIENCE = { timeout: 20_000 };
const open = (name, params) => act(async () => navigation.navigate(name, params));
const attachments = () => currentStore().records.allLive('attachment');
const store = async (bytes) =>
  storePhoto('local', 'id', { name: null, byteCount: 0, take: async () => new Uint8Array(await bytes) });
const shared = async () => Buffer.from(await new File(jest.mocked(shareAsync).mock.lastCall[0]).bytes());

function willPick(name, bytes) {
  const file = new File(Paths.cache, randomUUID());
  file.write(new Uint8Array(bytes));
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ assets: [{ uri: file.uri, name, size: bytes.length }] });
}

beforeEach(() => photoFiles.eraseScope('local'));
afterEach(() => jest.clearAllMocks());

test('a PDF is shown page by page and shared as it came', async () => {
  const original = await bill(2);
  await startApp(paidHome());
  await open('Payment', { paymentId: IDS.march });
  willPick('March.pdf', original);
  await tap('Add PDF');
  await tap('PDF 1 of 1');
  await tap('Next photo');
  await see('PDF, page 2 of 2');
  const secondPage = { scope: 'local', id: attachments()[0].id, size: 'page-2' };
  await waitFor(async () => expect(await photoFiles.has(secondPage)).toBe(true), PATIENCE);
  expect(await images.measure(await photoFiles.read(secondPage))).toMatchObject({ width: 1413, height: 2000 });
  await tap('Share or save');
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/March\.pdf$/), { mimeType: 'application/pdf' });
  expect(await shared()).toEqual(original);
  expect(unclosed.size).toBe(0);
});

test('a PDF is refused only if opening it needs a password', async () => {
  await expect(store(bill(1, { userPassword: '1234' }))).rejects.toMatchObject({ fault: 'locked' });
  await expect(store(bill(1, { userPassword: '', ownerPassword: 'bank' }))).resolves.toMatchObject({ pageCount: 1 });
});

test.each([90, -90])('a page that a scanner marked as turned by %d° is drawn on its side', async (turn) => {
  await expect(store(bill(1, undefined, turn))).resolves.toMatchObject({ width: 2000, height: 1413 });
});

test.each([
  ['full', 1e6],
  ['refused', 5e9],
])('a failed write counts as %s with %d bytes free', async (problem, free) => {
  const spies = [
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(free),
    jest.spyOn(File.prototype, 'write').mockImplementation(() => undefined),
  ];
  await expect(store(images.jpeg(30, 40))).rejects.toMatchObject({ problem });
  spies.forEach((spy) => spy.mockRestore());
});

test("a sample's receipt is drawn at the size that its row states", async () => {
  expect(await images.measure(await drawSlip(['Total 45.20', '', 'Thank you']))).toMatchObject(slipSize(3));
});

if (Platform.OS === 'android') {
  test('a dial photo is found in the cache after the process was killed behind the camera', async () => {
    await startApp(paidHome());
    await open('ReadingEditor', { meterId: IDS.water, takenOn: '2025-06-01' });
    await fill('Reading', '130');
    const device = jest.requireMock('react-native-mmkv').createMMKV({ id: 'unsaved-forms' });
    jest.mocked(picker.requestCameraPermissionsAsync).mockResolvedValue({ granted: true });
    jest.mocked(picker.launchCameraAsync).mockReturnValue(new Promise(() => undefined));
    await tap('Photograph the dial');
    const whenKilled = device.getAllKeys().map((key) => [key, device.getString(key)]);
    screen.unmount();
    await act(async () => undefined);
    for (const [key, text] of whenKilled) device.set(key, text);
    for (const [name, width] of [
      ['earlier.jpg', 100],
      ['taken.jpg', 300],
    ]) {
      const file = new File(Paths.cache, 'ImagePicker', name);
      file.create({ intermediates: true });
      file.write(new Uint8Array(await images.jpeg(width, 400)));
    }

    render(<App />);
    await screen.findByRole('button', { name: 'Dial photo 1 of 1' }, PATIENCE);
    await tap('Save');
    await see('Saved');
    expect(attachments()).toMatchObject([{ isDial: true, ownerType: 'reading', paymentId: null, width: 300 }]);
  });
}

test('a backup counts once the user has saved it, and restores rows and files to an empty phone', async () => {
  const original = await bill();
  await startApp(paidHome());
  await see('Your data is only on this device');
  await open('Payment', { paymentId: IDS.march });
  willPick('March.pdf', original);
  await tap('Add PDF');
  await screen.findByRole('button', { name: 'PDF 1 of 1' }, PATIENCE);
  const { ledgers, attachments: files } = currentStore().state.getState();

  await open('Backup');
  await tap('Save a backup');
  await tap('Cancel');
  await see('No backup yet');
  await tap('Save a backup');
  await tap('I saved it');
  await see(/^Last backup/);
  willPick('backup.zip', await shared());

  screen.unmount();
  jest.requireMock('react-native-mmkv').files.clear();
  await photoFiles.eraseScope('local');
  await startApp();
  for (const button of ['Restore a backup', 'Choose a backup file', 'Restore']) await tap(button);
  await see('Backup restored');
  expect(currentStore().state.getState().ledgers).toEqual(ledgers);
  expect(attachments()).toEqual(files);
  expect(Buffer.from(await photoFiles.read({ scope: 'local', id: files[0].id, size: 'full' }))).toEqual(original);
});
