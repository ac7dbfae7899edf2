import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { isPrivateAddress, normalizeBaseUrl } from '@/lib/hosts/base-url';
import { drivers } from '@/lib/hosts/drivers';
import { HOST_KINDS } from '@/lib/model/host';

describe('normalizeBaseUrl', () => {
  const spellings = [
    [
      'github',
      'https://github.com',
      [
        'github.com',
        ' GitHub.com/ ',
        'www.github.com',
        'http://github.com',
        'https://api.github.com/repos/a/b',
        'github.com/a/b/pull/7/files#diff-1',
        'git@github.com:a/b.git',
        'ssh://git@ssh.github.com:443/a/b.git',
        'github. com',
        'https：//ｇithub。com',
        'github.com.',
        '<https://github.com>',
        'git@github.com:123/b.git',
      ],
    ],
    ['github', 'https://acme.ghe.com', ['api.acme.ghe.com', 'acme@acme.ghe.com:a/b.git']],
    ['github', 'https://api.example.org:8443', ['api.example.org:8443/api/v3/', 'api.example.org:8443/a/b']],
    [
      'gitea',
      'https://git.example.org',
      [
        'Git.Example.ORG',
        'HTTPS://git.example.org:443//',
        'https:/git.example.org',
        'https//git.example.org',
        '//git.example.org',
        '\u200bgit.example.org\n',
        'git.example.org/api/v1',
        'git.example.org/api/swagger#/',
        'git.example.org/api/v1/repos/a/b/pulls/1',
        'git.example.org/a/b',
        'git.example.org/a/api',
        'git.example.org/a/b/pulls',
        'git.example.org/a/api/pulls/3/files',
        'git.example.org/pulls?type=assigned',
        'git.example.org/user/settings/applications',
        'git.example.org/explore/repos',
        'https://me:secret@git.example.org/a/b.git',
        'git@git.example.org:a/b.git',
        'ssh://git@git.example.org:2222/a/b.git',
        'git clone https://git.example.org/a/b.git',
        'git.example.org/a/b/src/branch/main/routers/api/v1/api.go',
        'git.example.org/org/acme/dashboard',
        'git.example.org/a/b/milestones',
        'git.example.org/a/b/blame/branch/main/a.go',
        '“git.example.org”,',
        '(https://git.example.org).',
        'git clone --depth 1 https://git.example.org/a/b.git work',
      ],
    ],
    [
      'gitea',
      'https://example.org:3000/gitea',
      [
        'example.org:3000/gitea/',
        'example.org:3000/gitea/api/v1/',
        'example.org:3000/gitea/a/b',
        'example.org:3000/gitea/a/b.git',
        'example.org:3000/gitea/a/b/pulls/4',
        'example.org:3000/gitea/pulls',
        'example.org:3000/gitea/user/login?redirect_to=%2f',
        'me@example.org:3000/gitea/a/b.git',
        'example.org:3000/gitea/user/settings/applications',
      ],
    ],
    ['gitea', 'https://example.org/Tools/git', ['example.org/Tools/git', 'example.org/Tools/git/a/b.git']],
    [
      'gitea',
      'https://codeberg.org',
      ['codeberg.org/forgejo', 'codeberg.org/forgejo/forgejo', 'http://www.codeberg.org'],
    ],
    ['gitea', 'https://nas:3000', ['nas:3000']],
    ['gitea', 'https://192.168.1.20:3000', ['192.168.1.20:3000']],
    ['gitea', 'http://[fd00::1]:3000', ['Http://[FD00::1]:3000/']],
  ] as const;

  it.each(spellings.flatMap(([kind, root, typed]) => typed.map((text) => [text, root, kind] as const)))(
    'reads %j as %s',
    (typed, root, kind) => expect(normalizeBaseUrl(kind, typed)).toBe(root),
  );

  it.each([
    '',
    '  ',
    'https://',
    'http',
    'my git server',
    '/a/b',
    'ftp://example.org',
    'javascript:alert(1)',
    'mailto:me@example.org',
    'example.org:99999',
    'a..b',
    'https://https://example.org',
    'https://github.comhttps://example.org',
    '192.168.20:3000',
    '3000',
  ])('finds no address in %j', (typed) => expect(normalizeBaseUrl('gitea', typed)).toBeNull());

  it('gives null or a clean root for anything, and plain HTTP only when it was typed', () => {
    const pieces = [
      'https://',
      'http://',
      'ssh://',
      'git@',
      'me:pw@',
      'example.org',
      '/api/v1',
      '/pulls',
      '.git',
      '[::1]',
      ...'/:.@ %#?\\a3',
    ];
    const address = fc.array(fc.constantFrom(...pieces), { maxLength: 12 }).map((parts) => parts.join(''));
    // A stall on the long ones would run into the test's timeout.
    const repeated = fc
      .tuple(address, fc.constantFrom(30, 300, 30_000))
      .map(([text, times]) => text.repeat(times));
    const typedText = fc.oneof(address, repeated, fc.string({ unit: 'binary' }), fc.webUrl());
    const holds = fc.property(fc.constantFrom(...HOST_KINDS), typedText, (kind, typed) => {
      expect(isPrivateAddress(typed)).toBeTypeOf('boolean');
      const root = normalizeBaseUrl(kind, typed);
      if (root === null) return;
      expect(new URL(root)).toMatchObject({ username: '', password: '', search: '', hash: '' });
      expect(root).toMatch(/http\W/i.test(typed) ? /^https?:\/\/.*[^/]$/ : /^https:\/\/.*[^/]$/);
    });
    fc.assert(holds, { seed: 20, numRuns: 3000 });
  });
});

describe('isPrivateAddress', () => {
  it.each([
    'localhost:3000',
    'nas',
    'git.local',
    'git.home.arpa',
    'git.tail1.ts.net',
    '10.1.2.3',
    '172.31.0.1',
    '192.168.0.9:3000',
    '100.64.0.1',
    '[::1]',
    '[fd00::1]',
    '[::ffff:10.0.0.1]',
  ])('holds for %s', (name) => expect(isPrivateAddress(`http://${name}`)).toBe(true));

  it.each([
    'example.org',
    'local.example.org',
    'git。example。org',
    '10.0.0.1.example.org',
    '172.32.0.1',
    '203.0.113.9',
    '3405803785',
    '[2001:db8::1]',
  ])('does not hold for %s', (name) => expect(isPrivateAddress(`http://${name}`)).toBe(false));
});

it.each([
  ['github', 'https://github.com', 'https://api.github.com'],
  ['github', 'https://acme.ghe.com', 'https://api.acme.ghe.com'],
  ['github', 'https://github.example.org:8443', 'https://github.example.org:8443/api/v3'],
  ['gitea', 'https://example.org/git', 'https://example.org/git/api/v1'],
] as const)('finds the API of %s at %s', (kind, baseUrl, apiBase) => {
  expect(drivers[kind].apiBase(baseUrl)).toBe(apiBase);
});
