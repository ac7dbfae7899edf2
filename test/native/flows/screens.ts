import { act, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import { Platform, Share } from 'react-native';
import {
  control,
  dismissSheet,
  labelled,
  launch,
  openPull,
  see,
  sheetsToClose,
  tap,
  type,
} from '../support/app';
import { addFakeHost, internet } from '../support/native-fetch';
import { hold } from '../support/phone';
import { DEVICE_TOKEN, keychain, notifications } from '../support/system';

const EVERY_BLOCK = `## Plan
Some **bold**, _slanted_, ~~struck~~ and \`coded\` words, a [link](https://example.test) &amp; :tada: for @wren.

- [x] first
- [ ] second

1. counted

> [!NOTE]
> Mind the gap.

| Case | Tries |
|---|--:|
| timeout | 5 |

\`\`\`ts
const tries = 5;
\`\`\`

<details><summary>Measurements</summary>

Folded away.
</details>

---
![chart](https://pictures.example.test/chart.png)`;

describe('every screen and sheet', () => {
  it('inbox: queues, the host filter, search and a host in trouble', async () => {
    const [github, gitea] = [addFakeHost('github'), addFakeHost('gitea')];
    github.pull({ title: 'Theirs' });
    gitea.pull({ title: 'My own', author: gitea.login, reviewers: [] }).review('wren', 'approved');
    await launch(github, gitea);
    await control(/^Theirs.*No checks/);
    await tap(/^Mine/, 'tab');
    await control(/^My own.*Approved by wren/);
    await tap(/^Open/, 'tab');
    await tap('Gitea', 'radio');
    await tap('Search');
    await type('Search', 'theirs');
    await see('No match');
    await tap('Cancel');
    gitea.fail({ kind: 'unauthorized' });
    await tap('Refresh');
    await tap('Edit host');
    await tap('Delete');
    await see('Delete Gitea?');
    await tap('Delete');
    await control(/^Theirs/);
    expect([...keychain.values()]).not.toContain(gitea.token);
  });

  it('browse: a public repository, read-only', async () => {
    const fake = addFakeHost('forgejo');
    fake.pull({ title: 'In the open' });
    await launch();
    await tap('Browse public');
    await tap('Other', 'radio');
    await type('Server address', fake.baseUrl);
    await type('Repository', 'harbor/dispatch');
    await tap('Show pull requests');
    await tap(/^In the open/);
    await tap(/^Files/, 'tab');
    await see(/1 of 3/);
    expect(fake.requests.filter(({ headers }) => headers.authorization)).toEqual([]);
  });

  it('conversation: every Markdown block, a reply and a comment', async () => {
    const fake = addFakeHost('github');
    const pull = fake.pull({ body: `${EVERY_BLOCK}\n\n![screenshot](${fake.baseUrl}/shot.png)` });
    pull.lineComment('kite', { path: 'src/retry.ts', line: 4, body: '```suggestion\nconst tries = 3;\n```' });
    await openPull(fake, pull);
    await see('timeout');
    await see(/ & 🎉 for /);
    await tap('Measurements');
    await see('Folded away.');

    await tap('Reply');
    await type('Reply', 'Agreed');
    await tap('Send');
    await sheetsToClose();
    await tap('Comment');
    await type('Comment', 'Looks **close**');
    await tap('Preview', 'tab');
    await see('Looks close');
    await tap('Send');
    await sheetsToClose();
    expect(pull.lineComments.at(-1)).toMatchObject({ author: fake.login, body: 'Agreed' });
    expect(pull.comments).toMatchObject([{ body: 'Looks **close**' }]);
  });

  it('pull request: the menu, requesting changes, closing and reopening', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    const fake = addFakeHost('gitea');
    const pull = fake.pull({});
    await openPull(fake, pull);
    await tap('More');
    await tap('Share');
    await sheetsToClose();
    expect(share).toHaveBeenCalledWith({ message: pull.webUrl });

    await tap('Request changes');
    await type('Summary', 'Add a limit');
    await tap('Submit review');
    await tap('Close');
    await tap('Close pull request');
    await tap('Reopen');
    expect(pull.state).toBe('closed');
    await tap('Reopen pull request');
    await sheetsToClose();
    expect(pull.state).toBe('open');
    expect(pull.reviews).toMatchObject([{ state: 'changes_requested', body: 'Add a limit' }]);
  });

  it('files: the picker, the view options, hidden lines and a picture', async () => {
    const fake = addFakeHost('github');
    const lines = Array.from({ length: 12 }, (_, index) => `step(${index + 1});\n`).join('');
    const pull = fake.pull({
      before: { 'code.ts': `${lines}stop();\n` },
      files: { 'code.ts': `${lines}finish();\n`, 'logo.png': Uint8Array.of(137, 80, 78, 71, 0, 255) },
    });
    await openPull(fake, pull);
    await tap(/^Files/, 'tab');
    await tap(/^Show 9 lines above/);
    await labelled('Line 1: step(1);');
    await tap(/view options/);
    await tap('Wrap long lines', 'switch');
    await dismissSheet();
    hold('sideways');
    await tap('Side by side', 'switch');
    await tap('Viewed', 'checkbox');
    await tap(/choose a file/);
    await see('1 of 2 viewed');
    await type('Search files', 'logo');
    await tap(/^logo.png/);
    await see('After');
    expect(screen.UNSAFE_getAllByType(Image).at(-1)?.props.source.uri).toBe('data:image/png;base64,iVBORwD/');
  });

  it('checks and the log', async () => {
    const fake = addFakeHost('github');
    const pull = fake.pull({});
    const failure = 'Process completed with exit code 1.';
    const log = ['##[group]Run npm test', '##[endgroup]', 'x'.repeat(2500), `##[error]${failure}`].join('\n');
    const annotations = [{ path: 'src/retry.ts', line: 4, message: 'Too many tries' }];
    pull.check('test', { state: 'failure', log, annotations });
    pull.check('lint', { state: 'success' });
    await openPull(fake, pull);
    await tap(/^Checks/, 'tab');
    await see('1 check failed');
    await see('Too many tries');
    await tap('Open log');
    await tap('Copy line');
    expect(setStringAsync).toHaveBeenCalledWith(expect.stringContaining(failure));
    await tap('Wrap', 'switch');
    await tap('Log options');
    await tap('Unfold everything');
    await tap('Show 500 more characters');
    await dismissSheet();
    await tap('Search log');
    await type('Search log', 'exit code');
    await see('Match 1 of 1');
  });

  it('a log that needs the proxy, and the way to its settings', async () => {
    const fake = addFakeHost('forgejo');
    const pull = fake.pull({});
    pull.check('test', { state: 'failure' });
    await openPull(fake, pull);
    await tap(/^Checks/, 'tab');
    await tap('Open log');
    await see('Log needs the self-hosted proxy; see setup docs.');
    await tap('Setup steps');
    await dismissSheet();
    await tap('Open Settings');
    await tap('Log proxy for Forgejo, Not set');
    await type('Proxy address', 'http://proxy.example.test#proxy-key');
    await tap('Save');
    await see('Use https://. Plain HTTP works only on a private network.');
    await type('Proxy address', 'https://proxy.example.test#proxy-key');
    await tap('Save');
    await sheetsToClose();
    expect([...keychain.values()]).toContain('proxy-key');
  });

  it('settings: push, language and deleting everything', async () => {
    await launch(addFakeHost('github'));
    internet.elsewhere.mockResolvedValue({ status: 204 });
    await tap('Settings', 'tab');
    await tap('Push notifications, Not registered', 'switch');
    await type('Relay address', 'https://relay.example.test#relay-key');
    await tap('Save');
    await see(/^Registered/);
    await tap('Language, System');
    await tap('Deutsch', 'radio');
    await see('Einstellungen');
    await tap('Sprache, Deutsch');
    await tap('English', 'radio');
    await tap('Delete all data');
    await see('Delete all data?');
    await tap('Delete all data');
    await labelled('Pullfinch');

    const body = JSON.stringify({ platform: Platform.OS, token: DEVICE_TOKEN });
    expect(internet.sent.filter(({ url }) => url.includes('relay'))).toMatchObject([
      { method: 'PUT', body },
      { method: 'DELETE', body },
    ]);
    await waitFor(() => expect(keychain.size).toBe(0));
  });

  it('the host form: a field’s error, and the question before plain HTTP', async () => {
    await launch();
    await tap('Add a host');
    await type('Base URL', '');
    await tap('Save');
    await see('Enter the server’s address.');
    await type('Base URL', 'http://git。example。test');
    await type('Access token (optional)', 'typed');
    await tap('Test');
    await see('Send the token unencrypted?');
    await tap('Cancel');
    expect(internet.sent).toEqual([]);
  });

  it('a crash, and the retry after it', async () => {
    const report = jest.spyOn(console, 'error').mockImplementation(() => {});
    notifications.addNotificationResponseReceivedListener.mockImplementationOnce(() => {
      throw new Error('The module failed.');
    });
    await launch();
    await see('This screen could not be drawn').finally(() => report.mockRestore());
    await tap('Retry');
    await control('Add a host');
  });

  it('an address with no screen', async () => {
    await launch();
    await control('Add a host');
    act(() => router.push('/nowhere'));
    await tap('Go to the Inbox');
    await control('Add a host');
  });
});
