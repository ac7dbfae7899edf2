import NetInfo from '@react-native-community/netinfo';
import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createDeviceServices } from '@/lib/device/services';
import { diffTexts } from '@/lib/diff/compare';
import { createHttpEdge } from '@/lib/http/edge';
import { i18n } from '@/lib/i18n/i18n';
import { addFakeHost, internet } from './support/native-fetch';
import { setNetwork } from './support/phone';
import {
  DEVICE_TOKEN,
  keychain,
  notifications as system,
  pushTaps,
  pushTokens,
  secureStore,
  tapOnPush,
} from './support/system';

afterEach(() => void jest.useRealTimers());

describe('requests through axios and expo/fetch', () => {
  const edgeTo = (baseUrl: string, secret = 'secret') =>
    createHttpEdge({ baseUrl, fetch: createDeviceServices().fetch, readSecret: async () => secret });
  const reply = (status: number, headers = {}, body: string | null = '') => ({ status, headers, body });

  it('carries any script both ways, with no cookies and no disk cache', async () => {
    const fake = addFakeHost('gitea');
    const pull = fake.pull({});
    const body = 'Größe 大小 🐦';
    const url = `/repos/harbor/dispatch/issues/${pull.ref.number}/comments`;
    const answer = await edgeTo(fake.apiUrl, fake.token)({ method: 'POST', url, body: { body } });

    expect(pull.comments).toMatchObject([{ body }]);
    expect(answer.json()).toMatchObject({ body });
    expect(answer.headers['content-type']).toMatch(/^application\/json/);
    expect(internet.sent).toMatchObject([{ credentials: 'omit', redirect: 'manual' }]);
    expect(fake.requests[0]?.headers).toMatchObject({
      'cache-control': 'no-store',
      'content-type': 'application/json',
      'user-agent': expect.stringMatching(/^Pullfinch\//),
    });
  });

  it('keeps the token through a redirect within the host, and drops it on the way out', async () => {
    internet.elsewhere
      .mockResolvedValueOnce(reply(301, { Location: '/api/new' }))
      .mockResolvedValueOnce(reply(302, { Location: 'https://store.example.test/log?sig=a%2Bb%3D' }))
      .mockResolvedValueOnce(reply(200, {}, 'done'));
    const answer = await edgeTo('https://git.example.test/api')({ url: '/old', query: { q: 'is:pr a+b' } });

    expect(answer.text()).toBe('done');
    expect(internet.sent.map(({ url, headers }) => [url, new Headers(headers).get('authorization')])).toEqual(
      [
        ['https://git.example.test/api/old?q=is%3Apr+a%2Bb', 'Bearer secret'],
        ['https://git.example.test/api/new', 'Bearer secret'],
        ['https://store.example.test/log?sig=a%2Bb%3D', null],
      ],
    );
  });

  it('tells an untrusted certificate from a host that is out of reach', async () => {
    const send = edgeTo('https://git.example.test');
    await expect(send({ url: '/' })).rejects.toMatchObject({ failure: { kind: 'unreachable' } });

    const refusal = Platform.select({
      ios: 'The certificate for this server is invalid.',
      default: 'javax.net.ssl.SSLHandshakeException: Chain validation failed',
    });
    internet.elsewhere.mockRejectedValue(new Error(refusal));
    await expect(send({ url: '/' })).rejects.toMatchObject({ failure: { kind: 'certificate' } });
  });

  it('cancels a request that is under way', async () => {
    const fake = addFakeHost('github');
    fake.fail({ kind: 'hang' });
    const controller = new AbortController();
    const answer = edgeTo(fake.apiUrl)({ url: '/user', signal: controller.signal });
    await waitFor(() => expect(fake.requests).toHaveLength(1));
    controller.abort();
    await expect(answer).rejects.toMatchObject({ failure: { kind: 'cancelled' } });
  });

  it('does not take a body that ended early for the whole', async () => {
    internet.elsewhere.mockResolvedValue(reply(200, { 'Content-Length': '900' }, 'diff --git a/'));
    const answer = edgeTo('https://git.example.test')({ url: '/1.diff' });
    await expect(answer).rejects.toMatchObject({ failure: { kind: 'unreachable' } });
  });

  it('gives up on a body that broke off before it was first read', async () => {
    jest.useFakeTimers();
    internet.elsewhere.mockResolvedValue(reply(200, {}, null));
    const settled = jest.fn();
    edgeTo('https://git.example.test')({ url: '/' }).then(settled, ({ failure }) => settled(failure));
    await jest.advanceTimersByTimeAsync(21_000);
    expect(settled.mock.calls).toEqual([[{ kind: 'unreachable', timedOut: true }]]);
  });
});

it('keeps secrets in the keychain of this device only', async () => {
  const service = createDeviceServices().keychain;
  await service.set('token.a', 'secret');
  expect(secureStore.setValueWithKeyAsync).toHaveBeenCalledWith('secret', 'token.a', {
    keychainAccessible: secureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });
  expect(await service.get('token.a')).toBe('secret');
  await service.remove('token.a');
  expect(keychain.size).toBe(0);
});

it('reports the network without probing a third party, and counts an unknown one as connected', () => {
  const listener = jest.fn();
  createDeviceServices().network.subscribe(listener);
  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);

  setNetwork({ isConnected: null });
  setNetwork({ isConnected: true, details: { isConnectionExpensive: true } });
  setNetwork({ isConnected: false });
  expect(listener.mock.calls.flat()).toEqual([
    { isConnected: true, isMetered: false },
    { isConnected: true, isMetered: true },
    { isConnected: false, isMetered: false },
  ]);
});

describe('notifications', () => {
  it('makes the channel that Android needs before it asks', async () => {
    system.requestPermissionsAsync.mockImplementationOnce(async () => {
      expect(system.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
      return { granted: false };
    });
    expect(await createDeviceServices().notifications.requestPermission()).toBe(false);
  });

  it('names the platform with each token', async () => {
    const { notifications } = createDeviceServices();
    expect(await notifications.getDeviceToken()).toEqual({ platform: Platform.OS, token: DEVICE_TOKEN });

    const listener = jest.fn();
    const unsubscribe = notifications.onDeviceToken(listener);
    pushTokens.emit({ data: 'second' });
    unsubscribe();
    pushTokens.emit({ data: 'third' });
    expect(listener.mock.calls).toEqual([[{ platform: Platform.OS, token: 'second' }]]);
  });

  it('stops waiting for a token that never comes', async () => {
    jest.useFakeTimers();
    system.getDevicePushTokenAsync.mockReturnValueOnce(new Promise(() => {}));
    const token = createDeviceServices().notifications.getDeviceToken();
    jest.runAllTimers();
    await expect(token).rejects.toThrow('no push token');
  });

  it('reports the tap that launched the app once', () => {
    system.getLastNotificationResponse.mockReturnValueOnce(tapOnPush({ number: 1 }));
    const listener = jest.fn();
    const unsubscribe = createDeviceServices().notifications.onTap(listener);
    pushTaps.emit(tapOnPush({ number: 1 }));
    pushTaps.emit(tapOnPush({ number: 2 }));
    unsubscribe();
    expect(listener.mock.calls).toEqual([[{ number: 1 }], [{ number: 2 }]]);
  });
});

it('compares two files with too many edits for one step', async () => {
  const lines = Array.from({ length: 150 }, (_, index) => `line ${index}\n`);
  const change = await diffTexts(lines.join(''), lines.reverse().join(''));
  expect(change).toMatchObject({ additions: 149, deletions: 149 });
});

it.each([
  ['en', ['other', 'one', 'other', 'other']],
  ['de', ['other', 'one', 'other', 'other']],
  ['es', ['other', 'one', 'other', 'many']],
  ['fr', ['one', 'one', 'other', 'many']],
  ['zh', ['other', 'other', 'other', 'other']],
])('picks the plural forms of %s on an engine that knows none', (language, forms) => {
  const suffixes = [0, 1, 2, 1e6].map((count) => i18n.services.pluralResolver.getSuffix(language, count));
  expect(suffixes).toEqual(forms.map((form) => `_${form}`));
});
