import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Appearance, Platform, ScrollView, StyleSheet, TextInput } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import { palettes } from '@/lib/theme/colors';
import { control, front, labelled, launch, openPull, openSheets, see, tap, type } from '../support/app';
import { addFakeHost } from '../support/native-fetch';
import {
  hold,
  openUrl,
  POSTURES,
  pressBack,
  refreshControl,
  setAppState,
  setKeyboard,
  setNetwork,
} from '../support/phone';
import { keychain, notifications, pushTaps, tapOnPush } from '../support/system';

const onAndroid = Platform.OS === 'android' ? it : () => {};

/** The values that an element and the views around it give a style, innermost first. */
function stylesAround(element: ReactTestInstance | null, name: string): unknown[] {
  if (!element) return [];
  const value = typeof element.type === 'string' && StyleSheet.flatten(element.props.style)?.[name];
  return [...(value ? [value] : []), ...stylesAround(element.parent, name)];
}

async function openSample() {
  const fake = addFakeHost('gitea');
  const pull = fake.pull({});
  await openPull(fake, pull);
  await control('Approve');
  return fake;
}

describe('at start', () => {
  it('wipes the keychain entries that outlived an earlier install', async () => {
    keychain.set('index', 'token.old relay').set('token.old', 'a').set('relay', 'b');
    await launch();
    await control('Add a host');
    expect(keychain.size).toBe(0);
  });

  it('deletes nothing when storage cannot be read, and opens on a retry', async () => {
    const fake = addFakeHost('github');
    fake.pull({ title: 'Still here' });
    jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error('The device is locked.'));
    await launch(fake);
    await see('Saved data could not be read');
    expect([...keychain.values()]).toContain(fake.token);
    await tap('Retry');
    await control(/^Still here/);
  });

  it('opens the pull request of the notification that launched the app, above the inbox', async () => {
    const fake = addFakeHost('gitea');
    const { ref } = fake.pull({ title: 'Announced', body: 'Opened by a push' });
    notifications.getLastNotificationResponse.mockReturnValueOnce(tapOnPush({ host: fake.baseUrl, ...ref }));
    await launch(fake);
    await see('Opened by a push');
    await tap('Back');
    await control(/^Announced/);
  });
});

describe('refreshing', () => {
  it('spins while a pulled list is read again', async () => {
    const fake = addFakeHost('github');
    await launch(fake);
    await see('Nothing waiting');
    fake.pull({ title: 'Just in' });
    fireEvent(refreshControl(), 'refresh');
    expect(refreshControl().props.refreshing).toBe(true);
    await control(/^Just in/);
    await waitFor(() => expect(refreshControl().props.refreshing).toBe(false));
  });

  it('reads again on return to the foreground', async () => {
    const fake = addFakeHost('github');
    await launch(fake);
    await see('Nothing waiting');
    setAppState('background');
    fake.pull({ title: 'Came meanwhile' });
    const { now } = Date;
    const clock = jest.spyOn(Date, 'now').mockImplementation(() => now() + 5 * 60_000);
    setAppState('active');
    await control(/^Came meanwhile/).finally(() => clock.mockRestore());
  });

  it('disables writes in airplane mode, and tells a screen reader why', async () => {
    await openSample();
    setNetwork({ isConnected: false });
    await see(/^Offline · updated/);
    const approve = screen.getByRole('button', { name: 'Approve', disabled: true });
    expect(approve).toHaveProp('accessibilityHint', 'Offline');
    setNetwork({ isConnected: true });
    await control('Approve');
  });
});

describe('links and notifications', () => {
  it('opens a link from another app, and says when it is broken or its host unknown', async () => {
    const fake = addFakeHost('gitea');
    const { ref } = fake.pull({ body: 'Opened by a link' });
    await launch(fake);
    await control('Refresh');
    openUrl(`pullfinch://pr/gitea.example.test/harbor/dispatch/${ref.number}`);
    await see('Opened by a link');
    openUrl('pullfinch://pr/gitea.example.test/harbor');
    await see('This link names no pull request');
    openUrl('pullfinch://pr/unknown.example.test/harbor/dispatch/1');
    await see('Add this host to open');
  });

  it('puts a sheet aside for a tapped notification, and brings it back with its text', async () => {
    const fake = await openSample();
    await tap('Request changes');
    await type('Summary', 'Half a thought');
    const { ref } = fake.pull({ title: 'Urgent', body: 'Look at me' });
    act(() => pushTaps.emit(tapOnPush({ host: fake.baseUrl, ...ref })));
    await see('Look at me');
    await tap('Back');
    expect(await labelled('Summary')).toHaveDisplayValue('Half a thought');
  });
});

describe('Android’s Back', () => {
  onAndroid('closes a sheet first, and then the screen', async () => {
    await openSample();
    await tap('Merge');
    await control('Confirm');
    pressBack();
    await control('Approve');
    pressBack();
    await control(/^Needs review/, 'tab');
  });

  onAndroid('asks before it throws a typed token away', async () => {
    await launch();
    await tap('Add a host');
    await type('Access token (optional)', 'typed');
    pressBack();
    await tap('Discard');
    await control('Browse public');
  });
});

describe('the keyboard', () => {
  it('takes the action bar’s place for the composer, and moves nothing behind a sheet', async () => {
    await openSample();
    setKeyboard(true);
    expect(screen.queryByLabelText('Actions')).toBeNull();
    setKeyboard(false);
    await tap('Comment');
    setKeyboard(true);
    expect(screen.getByLabelText('Actions')).toBeOnTheScreen();
  });

  it('brings a box that it would cover into view', async () => {
    await launch();
    await tap('Add a host');
    await labelled('Display name');
    const box = { measureLayout: (_: unknown, done: (...frame: number[]) => void) => done(16, 400, 358, 48) };
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(box as never);
    const form = screen.UNSAFE_getAllByType(ScrollView).at(-1)!;
    setKeyboard(true);
    fireEvent(form, 'layout', { nativeEvent: { layout: { height: 300 } } });

    const [{ y }] = form.instance.scrollTo.mock.lastCall;
    expect(y).toBeLessThanOrEqual(400);
    expect(y + 300).toBeGreaterThanOrEqual(448);
  });

  onAndroid('is asked for only once the sheet’s window is there', async () => {
    await openSample();
    await tap('Comment');
    const box = front().UNSAFE_getByType(TextInput);
    expect(box.props.autoFocus).toBe(false);
    fireEvent(openSheets()[0]!, 'show');
    await waitFor(() => expect(box.instance.focus).toHaveBeenCalledTimes(1));
  });
});

describe('the screen', () => {
  it('stays clear of the notch and keeps an open sheet’s text when the phone is turned', async () => {
    await openSample();
    expect(stylesAround(await control('Back'), 'paddingTop')).toContain(POSTURES.upright.insets.top);
    expect(stylesAround(await control('Merge'), 'paddingBottom')).toContain(POSTURES.upright.insets.bottom);
    const back = await control('Back');
    await tap('Merge');
    await type('Message (optional)', 'Ship it');

    hold('sideways');
    expect(openSheets()[0]?.props.supportedOrientations).toContain('landscape');
    expect(await labelled('Message (optional)')).toHaveDisplayValue('Ship it');
    for (const element of [back, await control('Confirm')]) {
      expect(stylesAround(element, 'paddingLeft')).toContain(POSTURES.sideways.insets.left);
    }
  });

  it('hides a visited tab from eyes, fingers and screen readers', async () => {
    await openSample();
    const composer = await labelled('Add a comment');
    await tap(/^Checks/, 'tab');
    expect(stylesAround(composer, 'pointerEvents')).toContain('none');
    expect(composer).not.toBeVisible();
    expect(screen.queryByLabelText('Add a comment')).toBeNull();
  });

  it('turns classes, plain styles and the system’s own parts dark together', async () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    // NativeWind subscribes while it renders, so it also updates what React began and dropped in earlier tests.
    const { error } = console;
    jest.spyOn(console, 'error').mockImplementation((...parts) => {
      if (!`${parts[0]}`.includes("hasn't mounted yet")) error(...parts);
    });
    await launch(addFakeHost('github'));
    await tap('Settings', 'tab');
    for (const [choice, { ink, canvas }] of [
      ['Dark', palettes.dark],
      ['System', palettes.light],
    ] as const) {
      await tap(choice, 'radio');
      const title = await control('Settings', 'heading');
      expect(title).toHaveStyle({ color: ink });
      expect(stylesAround(title, 'backgroundColor')[0]).toBe(canvas.toLowerCase());
      expect(setColorScheme.mock.lastCall?.[0] === 'dark').toBe(choice === 'Dark');
    }
  });
});
