import { randomUUID } from 'node:crypto';
import { insert } from '@meters/core';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import * as picker from 'expo-image-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { App } from '@/App';
import { photoFiles } from '@/lib/photos/photo-files';
import { storePhoto } from '@/lib/photos/pipeline';
import { navigation } from '@/navigation/navigation';
import { addDraftPhotos } from '@/services/photos/drafts';
import { setPhotoFetcher } from '@/services/photos/missing-photos';
import { sweepPhotos } from '@/services/photos/sweep';
import { currentScope, currentStore } from '@/stores/scope';
import { ImageManipulator, unreleased } from '../../../test/image-manipulator';
import * as images from '../../../test/images';
import { IDS, paidHome } from '../../../test/paid-home';
import { fill, restartApp, see, startApp, tap } from '../../../test/start-app';

const PATIENCE = { timeout: 20_000 };
const holder = { ownerType: 'reading', ownerId: IDS.march } as const;
const source = (bytes) => ({ name: null, byteCount: bytes.length, take: async () => new Uint8Array(bytes) });
const rows = () => currentStore().records.allLive('attachment');
const read = (id, size = 'full') => photoFiles.read({ scope: 'local', id, size });
const open = (name, params) => act(async () => navigation.navigate(name, params));
const attach = async () => act(async () => addDraftPhotos('test', [source(await images.jpeg(300, 400))], holder));

async function picked(bytes) {
  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  file.write(new Uint8Array(await bytes));
  // The picker may report no size at all.
  return { canceled: false, assets: [{ uri: file.uri, width: 0, height: 0 }] };
}

/** The addresses of the images inside the thumbnails. */
const shownFiles = () =>
  screen.UNSAFE_root.findAll(({ type }) => type === 'Image').map(({ props }) => props.source?.uri);
const expectShown = (uri) => waitFor(() => expect(shownFiles()).toContain(uri), PATIENCE);

beforeEach(async () => {
  jest.mocked(picker.requestCameraPermissionsAsync).mockResolvedValue({ granted: true });
  await photoFiles.eraseScope('local');
});
afterEach(() => jest.clearAllMocks());

describe('acceptance 9: a receipt photo shows in the history, at most 1600 px long', () => {
  async function attachToAReading() {
    await startApp(paidHome());
    await open('MeterHistory', { meterId: IDS.water });
    await tap(/May 1, 2025/);
    await tap('Take photo');
    await waitFor(() => expect(rows()).toHaveLength(1), PATIENCE);
  }

  async function expectInHistory() {
    await tap('Close');
    const [{ id, width, height }] = rows();
    await expectShown(`${Paths.document.uri}photos/local/${id}.thumb.jpg`);
    expect(screen.getByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
    expect(await images.measure(await read(id))).toEqual({ format: 'jpeg', width, height, hasMetadata: false });
    expect([width, height]).toEqual([1200, 1600]);
    expect(Paths.cache.list().filter(({ name }) => name !== 'shared')).toEqual([]);
  }

  test('with the camera granted', async () => {
    jest.mocked(picker.launchCameraAsync).mockResolvedValue(await picked(images.jpeg(3024, 4032)));
    await attachToAReading();
    await expectInHistory();
  });

  test('with the camera denied, from the gallery', async () => {
    jest.mocked(picker.requestCameraPermissionsAsync).mockResolvedValue({ granted: false });
    jest.mocked(picker.launchImageLibraryAsync).mockResolvedValue(await picked(images.jpeg(3024, 4032)));
    await attachToAReading();
    await see(/not allowed to use the camera/);
    expect(picker.launchCameraAsync).not.toHaveBeenCalled();
    expect(picker.launchImageLibraryAsync).toHaveBeenCalledWith(expect.objectContaining({ selectionLimit: 10 }));
    await expectInHistory();
  });
});

describe('the pipeline', () => {
  test.each([
    ...[1, 2, 3, 4, 5, 6, 7, 8].map((n) => [`orientation ${n}`, () => images.jpegWithOrientation(n), 1600, 1067]),
    ['a photo with its location', images.jpegWithLocation, 800, 600],
    ['48 megapixels', () => images.jpeg(8000, 6000), 1600, 1200],
    ['a transparent PNG', images.transparentPng, 601, 400],
  ])('stores %s', async (_, make, width, height) => {
    await storePhoto('local', 'id', source(await make()));
    expect(await images.measure(await read('id'))).toEqual({ format: 'jpeg', width, height, hasMetadata: false });
    expect(await images.cornersOf(await read('id', 'thumb'))).toEqual(
      make === images.transparentPng ? images.ON_WHITE : images.UPRIGHT,
    );
    expect(unreleased.size).toBe(0);
  });

  test.each([
    ['broken', async () => source(await images.truncatedJpeg())],
    ['broken', async () => source((await images.transparentPng()).subarray(0, 200))],
    ['not-an-image', async () => source(images.notAnImage())],
    ['too-large', async () => ({ ...source([]), byteCount: 61e6 })],
  ])('refuses a file that is %s', async (fault, make) => {
    await expect(storePhoto('local', 'id', await make())).rejects.toMatchObject({ fault });
    expect(await photoFiles.list('local')).toEqual([]);
  });

  test.each([
    ['decoding', () => [ImageManipulator, 'manipulate']],
    ['reading a file', () => [File.prototype, 'bytes']],
    ['writing a file', () => [File.prototype, 'write']],
    ['naming a file', () => [File.prototype, 'move']],
    ['making the folder', () => [Directory.prototype, 'create']],
    ['writing the row', () => [currentStore(), 'edit']],
  ])('leaves no row without its files when %s fails, at whichever call', async (_, target) => {
    await startApp(paidHome());
    const [object, method] = target();
    const real = object[method];
    for (let failing = 1, calls = Infinity; failing <= calls; failing++) {
      calls = 0;
      const spy = jest.spyOn(object, method).mockImplementation(function (...args) {
        if (++calls === failing) throw new Error('No space left on device');
        return real.apply(this, args);
      });
      const failures = await attach();
      spy.mockRestore();
      expect([failures.length, rows().length]).toEqual(failing <= calls ? [1, 0] : [0, 1]);
      // One more round, in which nothing fails.
      if (failing === calls) calls++;
    }
    await sweepPhotos(currentScope());
    expect(await photoFiles.list('local')).toEqual([rows()[0].id]);
    expect(await read(rows()[0].id, 'thumb')).not.toBeNull();
  });
});

test('a photo is found after an update has moved the documents folder', async () => {
  await startApp(paidHome());
  await attach();
  const moved = new Directory('file:///mock/moved/');
  moved.create({ intermediates: true });
  await new Directory(Paths.document, 'photos').move(moved);
  const documents = jest.spyOn(Paths, 'document', 'get').mockReturnValue(moved);
  await restartApp();
  await tap('Payments', 'tab');
  await expectShown(`file:///mock/moved/photos/local/${rows()[0].id}.thumb.jpg`);
  documents.mockRestore();
});

test('a form that Android ended behind the camera comes back with its values and the photo', async () => {
  await startApp(paidHome());
  await open('ReadingEditor', { meterId: IDS.water, takenOn: '2025-06-01' });
  await fill('Reading', '130');
  await tap('Mark as paid', 'switch');
  await fill('Amount paid', '20');
  const device = jest.requireMock('react-native-mmkv').createMMKV({ id: 'unsaved-forms' });
  let whenEnded;
  jest.mocked(picker.launchCameraAsync).mockImplementation(() => {
    whenEnded = device.getAllKeys().map((key) => [key, device.getString(key)]);
    return new Promise(() => undefined);
  });
  await tap('Take photo');
  screen.unmount();
  for (const [key, text] of whenEnded) device.set(key, text);

  jest.mocked(picker.getPendingResultAsync).mockResolvedValueOnce(await picked(images.jpeg(300, 400)));
  render(<App />);
  await see('1 of 10');
  await tap('Save');
  await see('$4.80 still due');
  const [{ ownerId, paymentId }] = rows();
  expect(currentStore().records.live('reading', ownerId).values).toEqual(['130']);
  expect(currentStore().records.live('payment', paymentId)).toMatchObject({ readingId: ownerId, paidAmount: '20.00' });
});

test('the sweep takes abandoned files and old deletions, and nothing that a row or a form needs', async () => {
  await startApp(paidHome());
  await attach();
  await attach();
  const [kept, deleted] = rows().map(({ id }) => id);
  await act(() => currentStore().edit([{ table: 'attachment', id: deleted, deleted: true }]));
  await storePhoto('local', 'abandoned', source(await images.jpeg(30, 40)));
  await open('Pay');
  jest.mocked(picker.launchCameraAsync).mockResolvedValue(await picked(images.jpeg(30, 40)));
  await tap('Take photo');
  await screen.findByRole('button', { name: 'Photo 1 of 1' }, PATIENCE);

  await sweepPhotos(currentScope());
  const [inForm] = (await photoFiles.list('local')).filter((id) => id !== kept && id !== deleted);
  expect(new Set(await photoFiles.list('local'))).toEqual(new Set([kept, deleted, inForm]));
  expect(inForm).not.toBe('abandoned');

  await tap('Back');
  await tap('Discard');
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 29 * 86_400_000);
  await sweepPhotos(currentScope());
  expect(new Set(await photoFiles.list('local'))).toEqual(new Set([kept, deleted]));
  clock.mockReturnValue(Date.now() + 31 * 86_400_000);
  await sweepPhotos(currentScope());
  clock.mockRestore();
  expect(await photoFiles.list('local')).toEqual([kept]);
});

test('deleting a paid reading leaves its payment and receipt as they were', async () => {
  await startApp(paidHome());
  await attach();
  await open('MeterHistory', { meterId: IDS.water, readingId: IDS.march });
  await tap('Delete reading');
  await see(/Its payment stays/);
  await tap('Delete');
  await see('$30.00 still due');
  await open('Payment', { paymentId: IDS.march });
  for (const text of ['Paid May 2, 2025', /For a deleted reading/, '1 of 10']) await see(text);
});

test('an advance is recorded, corrected, found by its months and deleted', async () => {
  await startApp(paidHome());
  await tap('Payments', 'tab');
  await tap('Add an advance or a refund');
  await fill('Amount paid', '4000');
  await tap('Save payment');
  await tap('Yes, save it');
  await tap(/Advance payment/);
  await tap('Edit payment');
  await fill('Amount paid', '40');
  await tap('Save');
  await tap('Back');
  await see('Water is $10.00 in credit.');
  await tap(/Advance payment/);
  await tap('Delete payment');
  await tap('Delete');
  await see('$85.00');
  await tap('Months');
  await tap('Apr', 'checkbox');
  await tap('Feb', 'checkbox');
  await see('$20.00 in 1 payment');
});

test('a shared receipt stays when one of its readings is deleted', async () => {
  await startApp(paidHome());
  await tap('Payments', 'tab');
  await tap('Mark 2 readings as paid');
  jest.mocked(picker.launchCameraAsync).mockResolvedValue(await picked(images.jpeg(30, 40)));
  await tap('Take photo');
  await tap('Save payment');
  await see('Payment saved');
  expect(rows()).toMatchObject([{ ownerType: 'payment' }]);
  await open('MeterHistory', { meterId: IDS.water, readingId: IDS.april });
  await tap('Delete reading');
  await see(/Its payment stays/);
  await tap('Delete');
  await open('Payment', { paymentId: rows()[0].ownerId });
  await tap('Photo 1 of 1');
  await expectShown(`${Paths.document.uri}photos/local/${rows()[0].id}.full.jpg`);

  await tap('Rotate');
  await tap('Share or save');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled(), PATIENCE);
  const shared = await new File(jest.mocked(shareAsync).mock.lastCall[0]).bytes();
  expect(await images.cornersOf(shared)).toEqual(['001', '100', '000', '010']);
});

test('the proof says which receipt is missing, and has it once it can be fetched', async () => {
  jest.mocked(printToFileAsync).mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, 'printed.pdf');
    file.write(html);
    return { uri: file.uri, numberOfPages: 1 };
  });
  async function sharedProof(count) {
    await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(count), PATIENCE);
    return new File(jest.mocked(shareAsync).mock.lastCall[0]).text();
  }
  await startApp([...paidHome(), insert('attachment', randomUUID(), { ...holder, width: 30, height: 40 })]);
  await open('Payment', { paymentId: IDS.march });
  await screen.findByRole('button', { name: 'Photo 1 of 1, not on this device' }, PATIENCE);
  await tap('Proof of payment');
  await tap('Make it anyway');
  expect(await sharedProof(1)).toMatch(/W-4471[^]*\$45\.20[^]*Receipt 1 of 1 .* is missing/);

  const onServer = await images.jpeg(30, 40);
  await act(async () => setPhotoFetcher(async () => new Uint8Array(onServer)));
  await screen.findByRole('button', { name: 'Photo 1 of 1' }, PATIENCE);
  await tap('Proof of payment');
  expect(await sharedProof(2)).toContain(onServer.toString('base64'));
  await act(async () => setPhotoFetcher(null));
});
