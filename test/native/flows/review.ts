import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, waitFor, within } from '@testing-library/react-native';
import { impactAsync, notificationAsync } from 'expo-haptics';
import { AccessibilityInfo, Platform } from 'react-native';
import { palettes } from '@/lib/theme/colors';
import {
  control,
  labelled,
  launch,
  openPull,
  openSheets,
  see,
  sheetsToClose,
  tap,
  type,
} from '../support/app';
import { addFakeHost } from '../support/native-fetch';
import { longPress } from '../support/phone';
import { keychain } from '../support/system';

const felt = () => jest.mocked(notificationAsync).mock.calls.flat();

describe('a review', () => {
  it('goes from adding a host through a line comment and approval to the merge', async () => {
    const fake = addFakeHost('github');
    const pull = fake.pull({ title: 'Retry deliveries' });
    await launch();
    await tap('Add a host');
    await type('Base URL', fake.baseUrl);
    await type('Access token (optional)', fake.token);
    await tap('Squash', 'radio');
    await tap('Test');
    await see(`Signed in as ${fake.login}`);
    await tap('Save');

    await tap(/^Retry deliveries/);
    await tap(/^Files/, 'tab');
    await see('1 of 3');
    const line = await labelled(/^Added line 4: const tries/);
    await waitFor(() =>
      expect(within(line).getByText('const')).toHaveStyle({ color: palettes.light['code-keyword'] }),
    );
    longPress(line);
    await type('Line comment', 'Why five?');
    await tap('Send now');
    await sheetsToClose();
    await tap(/^Conversation/, 'tab');
    await type('Add a comment', 'Otherwise fine');
    await tap('Send');
    await see('Otherwise fine');

    await tap('Approve');
    await labelled('Approved');
    await waitFor(() => expect(felt()).toEqual(['success']));
    await tap('Merge');
    await tap('Confirm');
    await labelled('Merged');
    await waitFor(() => expect(felt()).toEqual(['success', 'success']));

    expect(impactAsync).toHaveBeenCalledTimes(1);
    expect(pull.lineComments).toMatchObject([
      { path: 'src/retry.ts', side: 'new', line: 4, body: 'Why five?' },
    ]);
    expect(pull.comments).toMatchObject([{ body: 'Otherwise fine' }]);
    expect(pull.reviews.at(-1)).toMatchObject({ state: 'approved', commitId: pull.headSha });
    expect(pull.merged).toMatchObject({ method: 'squash' });
    expect([...keychain.values()]).toContain(fake.token);
    expect(`${await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())}`).not.toContain(fake.token);
  });

  it('takes a line comment from a screen reader’s action, and sends it with the verdict', async () => {
    const fake = addFakeHost('github');
    const pull = fake.pull({});
    await openPull(fake, pull);
    await tap(/^Files/, 'tab');
    const line = await labelled(/^Removed line 4: /);
    expect(line.props.accessibilityActions).toContainEqual({
      name: 'comment',
      label: 'Comment on this line',
    });
    fireEvent(line, 'accessibilityAction', { nativeEvent: { actionName: 'comment' } });
    await type('Line comment', 'One');
    await tap('Add to review');

    await tap('1 pending');
    fireEvent.press(await control('Edit'));
    // One sheet gives way to another here, which iOS cannot do in a single step.
    expect(openSheets().length).toBe(Platform.OS === 'ios' ? 0 : 1);
    await type('Line comment', 'One was enough');
    await tap('Done');
    await tap('Approve');
    await tap('Submit review');
    await labelled('Approved');
    expect(pull.lineComments).toMatchObject([{ side: 'old', line: 4, body: 'One was enough' }]);
  });

  it('makes a refused merge felt and heard', async () => {
    const fake = addFakeHost('gitea');
    const pull = fake.pull({});
    fake.fail({ kind: 'mergeRefusal', message: 'Frozen until Monday' });
    await openPull(fake, pull);
    await tap('Merge');
    await tap('Confirm');
    await see('Frozen until Monday');
    await waitFor(() => expect(felt()).toEqual(['error']));
    expect(pull.state).toBe('open');
    // TalkBack reads the notice by itself.
    const spoken = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock.calls;
    expect(spoken.some(([text]) => text.includes('The server refused'))).toBe(Platform.OS === 'ios');
  });
});
