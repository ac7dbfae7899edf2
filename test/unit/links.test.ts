import { describe, expect, test } from 'vitest';
import { findHost } from '@/lib/links/match';
import { routeOfPush, routeOfUrl } from '@/lib/links/outside';
import { parsePullLink, parseRepo } from '@/lib/links/parse';
import { parseServiceAddress } from '@/lib/links/service-address';
import { guestHost } from '@/lib/model/guest';

const DOMAIN = 'links.example.org';

describe('parseRepo', () => {
  test.each([
    'harbor/dispatch',
    '  harbor / dispatch\n',
    '/harbor/dispatch/',
    '@harbor/dispatch',
    'harbor/dispatch.git',
    'harbor/dispatch#12',
    'harbor/dispatch #12',
    'harbor/dispatch/pulls',
    '\u200bharbor/dispatch',
    'github.com/harbor/dispatch',
    '<https://www.github.com/harbor/dispatch?tab=readme>',
    'HTTPS://GitHub.com/harbor/dispatch/graphs/contributors',
    'https://github.com/harbor/dispatch/tree/main/src',
    'https://api.github.com/repos/harbor/dispatch/pulls',
    'git@github.com:harbor/dispatch.git',
    'ssh://git@git.example.org:2222/harbor/dispatch.git',
    'git clone https://ibis@git.example.org/harbor/dispatch.git',
    'gh repo clone harbor/dispatch',
    'https://git.example.org:3000/gitea/harbor/dispatch',
    'https://git.example.org/gitea/harbor/dispatch/src/branch/main/docs',
    'https://git.example.org/gitea/api/v1/repos/harbor/dispatch',
    'https://git.example.org/harbor/dispatch/forks',
    'nas:3000/harbor/dispatch/pulls/4',
    '“harbor/dispatch”,',
    'https://github.com/harbor/dispatch.',
    'https://git.example.org/harbor/dispatch/packages',
    'git clone -b main git@github.com:harbor/dispatch.git work',
  ])('reads %j', (typed) => expect(parseRepo(typed)).toEqual({ owner: 'harbor', repo: 'dispatch' }));

  test.each([
    ['jo.wren/site.js', 'jo.wren', 'site.js'],
    ['Harbor/.github', 'Harbor', '.github'],
    ['https://github.com/actions/settings', 'actions', 'settings'],
    ['https://git.example.org/harbor/wiki', 'harbor', 'wiki'],
    ['https://git.example.org/gitea/harbor/wiki.git', 'harbor', 'wiki'],
  ])('keeps the names in %j', (typed, owner, repo) => expect(parseRepo(typed)).toEqual({ owner, repo }));

  test.each([
    '',
    'harbor',
    'harbor/',
    'a/b/c',
    'har bor/dispatch',
    '../..',
    'harbor/..',
    'a/b%2Fc',
    'github.com/harbor',
    'https://git.example.org/harbor',
    'file:///srv/git/harbor/dispatch',
  ])('refuses %j', (typed) => expect(parseRepo(typed)).toBeNull());
});

describe('parsePullLink', () => {
  test.each([
    [`https://${DOMAIN}/pr/github.com/harbor/dispatch/7`, 'github.com'],
    ['HTTPS://Links.Example.org/pr/GitHub.com/harbor/dispatch/7/?utm=chat#top', 'github.com'],
    [`https://${DOMAIN}/pr/git.example.org:3000/gitea/harbor/dispatch/7`, 'git.example.org:3000/gitea'],
    [`https://${DOMAIN}/pr/git.example.org%3A3000%2Fgitea/harbor/dispatch/7`, 'git.example.org:3000/gitea'],
    ['pullfinch://pr/codeberg.org/harbor/dispatch/7', 'codeberg.org'],
    ['pullfinch:///pr/[fd00::1]:3000/harbor/dispatch/7', '[fd00::1]:3000'],
    [' https://github.com/harbor/dispatch/pull/7 ', 'github.com'],
    ['www.github.com/harbor/dispatch/pull/7/files#diff-1', 'github.com'],
    ['https://github.com/harbor/dispatch/pull/7.diff', 'github.com'],
    ['(https://github.com/harbor/dispatch/pull/7).', 'github.com'],
    [`https://${DOMAIN}/pr/github.com/harbor/dispatch/7.`, 'github.com'],
    ['https://api.github.com/repos/harbor/dispatch/pulls/7', 'github.com'],
    ['https://git.example.org:443/harbor/dispatch/pulls/7', 'git.example.org'],
    ['http://nas:3000/tools/git/harbor/dispatch/pulls/7/commits', 'nas:3000/tools/git'],
    ['https://git.example.org/gitea/api/v1/repos/harbor/dispatch/pulls/7', 'git.example.org/gitea'],
  ])('reads %j', (url, host) => {
    expect(parsePullLink(url, DOMAIN)).toEqual({ host, owner: 'harbor', repo: 'dispatch', number: 7 });
  });

  test('reads a repository that is called pull', () => {
    const link = { host: 'github.com', owner: 'wren', repo: 'pull', number: 7 };
    expect(parsePullLink('https://github.com/wren/pull/pull/7', DOMAIN)).toEqual(link);
    expect(parsePullLink(`https://${DOMAIN}/pr/github.com/wren/pull/7`, DOMAIN)).toEqual(link);
  });

  test.each([
    'https://other.example/pr/github.com/harbor/dispatch/7',
    `https://${DOMAIN}.other.example/pr/github.com/harbor/dispatch/7`,
    `https://${DOMAIN}@other.example/pr/github.com/harbor/dispatch/7`,
    'https://github.com@other.example/harbor/dispatch/pull/7',
    'https://other.example\\.github.com/harbor/dispatch/pull/7',
    'ftp://github.com/harbor/dispatch/pull/7',
    'https://github.com/harbor/dispatch/issues/7',
    'https://github.com/harbor/dispatch/pull/new/topic',
    'https://github.com/harbor/dispatch/tree/main/pull/7',
    'pullfinch://host?baseUrl=https://other.example',
    'pullfinch://pr/harbor/dispatch/7',
    'pullfinch://pr/other%E3%80%82example/harbor/dispatch/7',
    'pullfinch://pr/github.com/harbor/%2e%2e/7',
    'pullfinch://pr/github.com/harbor/a%2Fb/7',
    'pullfinch://pr/github.com/harbor/%E0%A4/7',
    'pullfinch://pr/git.example.org/../harbor/dispatch/7',
    'pullfinch://pr/git.example.org:99999/harbor/dispatch/7',
    ...['0', '-1', '7x', '1e3', '1.5', '9'.repeat(20)].map(
      (number) => `pullfinch://pr/github.com/harbor/dispatch/${number}`,
    ),
  ])('refuses %j', (url) => expect(parsePullLink(url, DOMAIN)).toBeNull());

  test('takes no link on a domain in a build that claims none', () => {
    expect(parsePullLink(`https://${DOMAIN}/pr/github.com/harbor/dispatch/7`, null)).toBeNull();
  });
});

describe('what comes from outside', () => {
  const route = '/pr/nas%3A3000/gitea/harbor/dispatch/7';
  const push = { host: 'http://nas:3000/gitea/', owner: 'harbor', repo: 'dispatch', number: 7 };

  test('a link, its path alone and a push lead to the same route', () => {
    expect(routeOfUrl(`https://${DOMAIN}/pr/nas:3000/gitea/harbor/dispatch/7?link=x`, DOMAIN)).toBe(route);
    expect(routeOfUrl('/pr/nas:3000/gitea/harbor/dispatch/7', DOMAIN)).toBe(route);
    expect(routeOfPush(push)).toBe(route);
  });

  test.each([
    'pullfinch://',
    'pullfinch://host?baseUrl=other.example',
    '/pull?hostId=x',
    'pullfinch:///_sitemap',
  ])('%j leads nowhere', (url) => expect(routeOfUrl(url, DOMAIN)).toBeNull());

  test.each([
    null,
    'text',
    { ...push, number: 0 },
    { ...push, owner: '../host' },
    { ...push, repo: '\ud800' },
  ])('the push %j leads to the screen for a broken link', (data) => expect(routeOfPush(data)).toBe('/pr/-'));
});

describe('findHost', () => {
  const lan = { ...guestHost('gitea', 'http://nas:3000/gitea'), publicUrl: 'https://git.example.org' };

  test('matches the saved and the public address, with port and sub-path', () => {
    expect(findHost([lan], 'NAS:3000/gitea')).toBe(lan);
    expect(findHost([lan], 'git.example.org')).toBe(lan);
    for (const other of ['nas/gitea', 'nas:3000', 'nas:3000/gitea/x', 'git.example.org.other.example']) {
      expect(findHost([lan], other)).toBeUndefined();
    }
  });

  test('prefers a saved address to a claimed one, and then a host with a token', () => {
    const anonymous = guestHost('gitea', 'https://git.example.org');
    const signedIn = { ...anonymous, hasToken: true };
    expect(findHost([{ ...lan, hasToken: true }, anonymous], 'git.example.org')).toBe(anonymous);
    expect(findHost([lan, anonymous, signedIn], 'git.example.org')).toBe(signedIn);
  });
});

describe('parseServiceAddress', () => {
  test.each([
    ['https://relay.example#aB+/c=', 'https://relay.example', 'aB+/c='],
    [' Relay.Example:8443/push/ # key\n', 'https://relay.example:8443/push', 'key'],
    ['http://192.168.1.9:8080/#key', 'http://192.168.1.9:8080', 'key'],
    ['https：／／relay。example＃key', 'https://relay.example', 'key'],
    ['https://relay.example#', 'https://relay.example', null],
  ])('reads %j', (typed, url, key) => expect(parseServiceAddress(typed)).toEqual({ url, key }));

  test.each([
    '',
    '#key',
    'my relay',
    'ftp://relay.example',
    'https://me:key@relay.example',
    'relay.example#a\r\nb',
    'relay.example#schlüssel',
  ])('refuses %j', (typed) => expect(parseServiceAddress(typed)).toBeNull());
});
