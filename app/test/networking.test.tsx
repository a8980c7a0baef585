// The API client over React Native's own XMLHttpRequest and FormData, down to what they hand to native code.
import { DeviceEventEmitter } from 'react-native';

jest.mock('axios', () => jest.requireActual('axios/dist/browser/axios.cjs'));
jest.mock('react-native/Libraries/Network/RCTNetworking', () => {
  const { DeviceEventEmitter: events } = jest.requireActual('react-native');
  const addListener = (name, listener) => events.addListener(name, listener);
  return { __esModule: true, default: { addListener, sendRequest: jest.fn(), abortRequest: jest.fn() } };
});

global.XMLHttpRequest = jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default;
global.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
const { sendRequest, abortRequest } = jest.requireMock('react-native/Libraries/Network/RCTNetworking').default;
const { httpApi } = jest.requireActual('@/services/api/http-api');

const REQUEST = 7;
const STALL_MS = 15_000;
const api = httpApi('http://127.0.0.1:3000').account({ accessToken: 'access', refreshToken: 'refresh' });
const emit = (name, ...values) => DeviceEventEmitter.emit(name, [REQUEST, ...values]);

/** Gives the request once the client has sent it. */
async function sent() {
  await jest.advanceTimersByTimeAsync(0);
  const [method, , url, headers, body, responseType, incremental, , onCreated] = sendRequest.mock.lastCall;
  onCreated(REQUEST);
  return { method, url, headers, body, responseType, incremental };
}

/** Bytes cross from native code as base64. */
function answer(status, type, body) {
  emit('didReceiveNetworkResponse', status, { 'Content-Type': type }, 'http://127.0.0.1:3000');
  emit('didReceiveNetworkData', Buffer.from(body).toString('base64'));
  emit('didCompleteNetworkResponse', null, false);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a photo goes up as a file part, for as long as it moves', async () => {
  const file = { uri: 'file:///photos/a.full.jpg', name: 'a.full.jpg', type: 'image/jpeg' };
  const upload = api.uploadPhoto({ id: 'a', ownerType: 'note', ownerId: 'b' }, file).catch(({ code }) => code);
  const { headers, body } = await sent();
  // Native code adds the type with its boundary. Android refuses a form under any other type.
  expect(headers).not.toHaveProperty('content-type');
  expect(headers.authorization).toBe('Bearer access');
  expect(body.getParts().at(-1)).toMatchObject({ fieldName: 'file', ...file });

  for (const bytes of [1000, 2000, 3000]) {
    await jest.advanceTimersByTimeAsync(STALL_MS - 1000);
    emit('didSendNetworkData', bytes, 9000);
  }
  expect(abortRequest).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(STALL_MS);
  expect(await upload).toBe('unreachable');
  expect(abortRequest).toHaveBeenCalledWith(REQUEST);
});

test('a photo comes down byte for byte', async () => {
  const bytes = Uint8Array.from({ length: 256 }, (_, index) => 255 - index);
  const download = api.downloadPhoto('a', 'thumb');
  expect(await sent()).toMatchObject({ responseType: 'base64', incremental: true });
  answer(200, 'image/jpeg', bytes);
  expect(await download).toEqual(bytes);
});

test('a refused download keeps the server’s reason', async () => {
  const download = api.downloadPhoto('a', 'full');
  await sent();
  answer(404, 'application/json', JSON.stringify({ code: 'not-found', message: 'No such photo.' }));
  await expect(download).rejects.toMatchObject({ code: 'not-found' });
});
