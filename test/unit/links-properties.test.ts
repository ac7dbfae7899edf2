import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseLinkSegments, routeOfPush, routeOfUrl } from '@/lib/links/outside';
import { parsePullLink, parseRepo } from '@/lib/links/parse';
import { parseServiceAddress } from '@/lib/links/service-address';

const DOMAIN = 'links.example.org';
const RUNS = { seed: 20_270_107, numRuns: 2000 };
const PIECES = [
  'https://',
  'pullfinch://',
  DOMAIN,
  'github.com',
  '/pr/',
  '/pull/',
  '/api/v1/repos/',
  '7',
  '..',
  '%2F',
  '%2e',
  '\ud800',
  ...'/\\@:#?%. \n[]a',
];
const LINK_ROUTE = /^\/pr(\/(?!\.\.?(\/|$))[\w.~%-]+)+$/;

const name = fc.stringMatching(/^[A-Za-z][\w.-]{0,10}\d$/);
const links = fc.record(
  {
    host: fc
      .tuple(
        fc.stringMatching(/^[a-z]{1,8}(\.[a-z]{2,8}){0,2}$/),
        fc.constantFrom('', ':3000'),
        fc.array(name, { maxLength: 2 }),
      )
      .map(([server, port, path]) => [server + port, ...path].join('/')),
    owner: name,
    repo: name,
    number: fc.integer({ min: 1 }),
  },
  { noNullPrototype: true },
);
const noise = fc.string({
  unit: fc.oneof(fc.constantFrom(...PIECES), fc.string({ unit: 'binary', maxLength: 2 })),
});
const damagedLinks = fc.tuple(links, fc.nat(80), fc.constantFrom(...PIECES)).map(([link, at, piece]) => {
  const url = `pullfinch://pr/${link.host}/${link.owner}/${link.repo}/${link.number}`;
  return url.slice(0, at) + piece + url.slice(at);
});

function expectSafeAnswers(text: string) {
  const repo = parseRepo(text);
  if (repo)
    expect(new URL(`https://host.example/${repo.owner}/${repo.repo}`).pathname).toBe(
      `/${repo.owner}/${repo.repo}`,
    );
  const link = parsePullLink(text, DOMAIN);
  const page = link && `https://${link.host}/${link.owner}/${link.repo}`;
  if (page) expect(new URL(page).origin + new URL(page).pathname).toBe(page);
  expect(routeOfUrl(text, DOMAIN) ?? '/pr/-').toMatch(LINK_ROUTE);
  expect(parseServiceAddress(text)?.url ?? '').not.toMatch(/[#?@\s]/);
}

test('every way of naming a pull request gives the same answer', () => {
  fc.assert(
    fc.property(links, (link) => {
      const { host, owner, repo, number } = link;
      expect(parsePullLink(`https://${DOMAIN}/pr/${host}/${owner}/${repo}/${number}`, DOMAIN)).toEqual(link);
      expect(parsePullLink(`https://${host}/${owner}/${repo}/pulls/${number}/files`, DOMAIN)).toEqual(link);
      expect(parseRepo(`https://${host}/${owner}/${repo}/pulls/${number}`)).toEqual({ owner, repo });
      const route = routeOfPush({ ...link, host: `https://${host}` });
      expect(parseLinkSegments(route.split('/').slice(2).map(decodeURIComponent))).toEqual(link);
    }),
    RUNS,
  );
});

test('no text throws, changes meaning inside a URL, or reaches another route', () => {
  fc.assert(fc.property(fc.oneof(noise, damagedLinks), expectSafeAnswers), RUNS);
});

test('no push data reaches another route', () => {
  const pushes = fc.oneof(
    fc.anything(),
    fc.record({ host: noise, owner: name, repo: noise, number: fc.integer() }),
  );
  fc.assert(
    fc.property(pushes, (data) => LINK_ROUTE.test(routeOfPush(data))),
    RUNS,
  );
});

test('long repetitions do not stall the parsers', () => {
  for (const start of ['', 'https://', 'pullfinch://pr/']) {
    for (const piece of [...PIECES, 'a.', 'a/', ' /']) {
      for (const length of [1900, 200_000]) expectSafeAnswers(`${start.padEnd(length, piece)}!`);
    }
  }
});
