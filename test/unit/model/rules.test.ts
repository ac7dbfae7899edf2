import { describe, expect, test } from 'vitest';
import { checkHostForm } from '@/lib/hosts/host-form';
import { ciStateOf } from '@/lib/model/check';
import { guestHost, guestHostOf } from '@/lib/model/guest';
import { mergeBlockersOf, whyNotMergeable } from '@/lib/model/merge';
import { searchPulls } from '@/lib/model/queue';
import { isApproved, myReviewOf } from '@/lib/model/review';

const pull = { state: 'open', draft: false, mergeable: true, isMine: false, headSha: 'new', awaiting: [] };
const by = (login, state, more = {}) => ({
  author: { login },
  state,
  commitId: 'new',
  official: true,
  ...more,
});
const reviewsOf = (...items) => ({ items, awaiting: [], unsent: null });

test.each([
  [[], 'none'],
  [['success', 'skipped'], 'success'],
  [['success', null], 'pending'],
  [[null, 'failure'], 'failure'],
  [['success', 'cancelled'], 'failure'],
])('checks that concluded %j make the CI state %s', (conclusions, state) => {
  expect(
    ciStateOf(conclusions.map((conclusion) => ({ conclusion, status: conclusion ? 'completed' : 'queued' }))),
  ).toBe(state);
});

test.each([
  ['my approval of this head', true, {}, [by('me', 'approved')]],
  ['a comment after it', true, {}, [by('Me', 'approved'), by('Me', 'commented')]],
  ['my approval of an older head', false, {}, [by('me', 'approved', { commitId: 'old' })]],
  ['a new request', false, { awaiting: ['me'] }, [by('me', 'approved')]],
  ['a dismissal', false, {}, [by('me', 'approved'), by('me', 'dismissed')]],
  ['someone else’s approval', false, {}, [by('tern', 'approved')]],
  ['an approval of my own pull request', true, { isMine: true }, [by('tern', 'approved')]],
  ['the same, of an older head', false, { isMine: true }, [by('tern', 'approved', { commitId: 'old' })]],
  ['the same, by a stranger', false, { isMine: true }, [by('tern', 'approved', { official: false })]],
  [
    'the same, beside an objection',
    false,
    { isMine: true },
    [by('tern', 'approved'), by('wren', 'changes_requested')],
  ],
  [
    'the same, of an older head than a stranger’s',
    false,
    { isMine: true },
    [by('tern', 'approved', { commitId: 'old' }), by('wren', 'changes_requested', { official: false })],
  ],
])('with %s, Approved is %s', (_, expected, changes, items) => {
  expect(isApproved({ ...pull, ...changes }, reviewsOf(...items), 'me')).toBe(expected);
});

test('a reply after a push does not make the pushed commits count as reviewed', () => {
  const reviews = reviewsOf(by('me', 'changes_requested', { commitId: 'old' }), by('me', 'commented'));
  expect(myReviewOf(pull, reviews, 'me').lastCommitId).toBe('old');
});

test.each([
  [{ mergeable: null }, null],
  [{ mergeable: false }, 'conflict'],
  [{ draft: true, mergeable: false }, 'draft'],
  [{ state: 'closed' }, 'notOpen'],
])('Merge with %j is held back by %s', (changes, reason) => {
  expect(whyNotMergeable({ ...pull, ...changes })).toBe(reason);
});

test('a blocked merge names each known reason, and a rule only when none is known', () => {
  const rules = { mayMerge: true, requiredApprovals: 0, unmetChecks: [], behind: 'yes', isBlocked: true };
  const reviews = reviewsOf(by('tern', 'approved'));
  expect(mergeBlockersOf(pull, rules, reviews)).toEqual([
    { kind: 'protected' },
    { kind: 'behind', isCertain: false },
  ]);
  expect(
    mergeBlockersOf(
      pull,
      { ...rules, requiredApprovals: 3, unmetChecks: ['lint'], behind: 'blocking' },
      reviews,
    ),
  ).toEqual([
    { kind: 'checks', names: ['lint'] },
    { kind: 'approvals', count: 2 },
    { kind: 'behind', isCertain: true },
  ]);
});

test.each([
  [' RETRY  webhook ', 1],
  ['harbor/dispatch#482', 1],
  ['#482 @wren', 1],
  ['retry tern', 0],
  ['.*', 0],
])('searching for “%s” finds %i', (typed, count) => {
  const row = {
    title: 'Retry webhook delivery',
    owner: 'harbor',
    repo: 'dispatch',
    number: 482,
    author: { login: 'wren' },
  };
  expect(searchPulls([row], typed)).toHaveLength(count);
});

test('a guest is made again from its id, port and sub-path included', () => {
  const guest = guestHost('gitea', 'https://git.example.org:3000/gitea');
  expect(guestHostOf(guest.id)).toEqual(guest);
  expect(guest.id).not.toContain('/');
});

describe('the host form', () => {
  const typed = {
    kind: 'gitea',
    baseUrl: ' Git.Example.org/ ',
    displayName: ' ',
    token: '',
    keepsToken: false,
  };

  test.each([' abc123\n', 'Bearer abc123', '"abc123"', 'Authorization: token abc123', '\uFEFFabc\n123'])(
    'takes the token out of %j',
    (token) => {
      expect(checkHostForm({ ...typed, token }).form).toMatchObject({
        token: 'abc123',
        baseUrl: 'https://git.example.org',
        displayName: 'git.example.org',
      });
    },
  );

  test('refuses a token that cannot be a header', () => {
    expect(checkHostForm({ ...typed, token: 'abc…' })).toEqual({ errors: { token: 'tokenInvalid' } });
  });

  test('keeps a saved token for the same address only', () => {
    const editing = { ...typed, keepsToken: true };
    expect(checkHostForm(editing, guestHost('gitea', 'https://git.example.org')).form.keepsToken).toBe(true);
    expect(checkHostForm(editing, guestHost('gitea', 'https://old.example.org'))).toEqual({
      errors: { token: 'tokenAgain' },
    });
  });

  test('leaves a saved sub-path alone although it looks like a repository', () => {
    const saved = guestHost('gitea', 'https://example.org/tools/review');
    expect(checkHostForm({ ...typed, ...saved, keepsToken: true }, saved).form?.baseUrl).toBe(saved.baseUrl);
  });

  test('knows the kind of the large public hosts', () => {
    expect(checkHostForm({ ...typed, kind: 'github', baseUrl: 'codeberg.org' }).form).toMatchObject({
      kind: 'gitea',
      displayName: 'Codeberg',
    });
  });
});
