import { describe, expect, test } from 'vitest';
import { find, GITEA, linksIn, parse, spansIn, textIn } from './support';

describe('text', () => {
  test.each([
    'Return Vec<T> or Option<S>, not Box<A>, Pair<B, U> or List<Table>.',
    'Wrap it in a <div>, then a <p>, an <img> and an <a>.',
    'Use <Button label="Go" /> with <Summary> and </Details>.',
    'Run <script>alert(1)</script> and <style>p {}</style> and <textarea> here.',
    'If a < b && c > d, then <?php echo 1 ?> or <![CDATA[ x ]]>.',
    'At 10:30:45, 1:100:5 and std::thread::spawn, with :no_such_emoji: and :) too.',
    'It\'s "straight" -- (c)... and ^[a-z] matches.',
    'An open <!-- comment hides nothing',
  ])('is kept as typed: %s', (source) => {
    expect(spansIn(parse(source))).toEqual([{ text: source, marks: [] }]);
  });

  test('keeps pasted markup line by line', () => {
    const source = '<script>\nalert("<b>hi</b>")\n</script>';
    expect(textIn(parse(source))).toBe(source);
  });

  test('breaks lines where the author did', () => {
    expect(textIn(parse('one\r\ntwo<br>three<br/><br/>four  \nfive'))).toBe('one\ntwo\nthree\n\nfour\nfive');
  });

  test('hides comments, but not in code', () => {
    const source = '<!--\nTemplate\n\nhelp\n-->\nA <!-- aside --> b\n\n<!-- x --> after\n\n`<!-- kept -->`';
    expect(textIn(parse(source))).toBe('A b|after|<!-- kept -->');
  });

  test('decodes entities once', () => {
    expect(textIn(parse('&copy; &amp;lt; &#65; `&amp;` ?a=1&copy=2'))).toBe('© &lt; A &amp; ?a=1&copy=2');
  });

  test('turns shortcodes into emoji outside code', () => {
    expect(textIn(parse(':heart: :+1::tada: `:heart:`\n\n<ul><li>:bug: fix</li></ul>'))).toBe(
      '❤️ 👍🎉 :heart:|🐛 fix',
    );
  });

  test('flattens nested emphasis, in Markdown and in tags', () => {
    const marked = spansIn(parse('**a _b_** ~~c~~ <kbd>d</kbd> <B>e</B>')).filter(({ text }) => text !== ' ');
    expect(marked.map(({ marks }) => marks)).toEqual([
      ['bold'],
      ['bold', 'italic'],
      ['strike'],
      ['code'],
      ['bold'],
    ]);
  });

  test('lists footnotes at the end', () => {
    expect(textIn(parse('Fast[^why].\n\n[^why]: Measured.'))).toBe('Fast[1].|Measured.');
  });
});

describe('links', () => {
  test('mentions and references lead to the host, under its sub-path', () => {
    expect(linksIn(parse('@wren, @harbor/core: see #12 (infra/dns#3).', GITEA))).toEqual([
      ['@wren', 'https://example.test:3000/gitea/wren'],
      ['@harbor/core', 'https://example.test:3000/gitea/org/harbor/teams/core'],
      ['#12', 'https://example.test:3000/gitea/harbor/dispatch/issues/12'],
      ['infra/dns#3', 'https://example.test:3000/gitea/infra/dns/issues/3'],
    ]);
  });

  test.each([
    '`@wren #12`',
    'C#12 and #123abc',
    '@&#8203;wren and @types/node',
    'README.md and main.rs',
    'lodash@4.17.21, actions/checkout@v4, icon@2x.png and git@a.test:o/r.git',
  ])('finds none in %s', (source) => expect(linksIn(parse(source))).toEqual([]));

  test('finds bare addresses, and shortens the host’s own', () => {
    const sha = '4f9c2ab'.padEnd(40, '0');
    const source = `https://a.test/x#1. www.b.test/y, me@c.org https://github.com/harbor/dispatch/pull/9 ${sha}`;
    expect(linksIn(parse(source))).toEqual([
      ['https://a.test/x#1', 'https://a.test/x#1'],
      ['www.b.test/y', 'https://www.b.test/y'],
      ['me@c.org', 'mailto:me@c.org'],
      ['#9', 'https://github.com/harbor/dispatch/pull/9'],
      ['4f9c2ab', `https://github.com/harbor/dispatch/commit/${sha}`],
    ]);
  });

  test.each([
    'javascript:alert(1)',
    'JaVa&#83;cript:x',
    'tel:123',
    'file:///etc/hosts',
    'pullfinch://host',
    'data:text/html,x',
  ])('keeps the words of a link to %s, and drops the link', (address) => {
    const body = parse(`[first](${address}) <a href="${address}">second</a>`);
    expect(linksIn(body)).toEqual([]);
    expect(textIn(body)).toMatch(/first.*second/);
  });

  test('resolves relative addresses as each host does', () => {
    expect(linksIn(parse('[a](../blob/main/a.md) [b](/infra/dns)')).map(([, url]) => url)).toEqual([
      'https://github.com/harbor/dispatch/blob/main/a.md',
      'https://github.com/infra/dns',
    ]);
    expect(linksIn(parse('[a](/:root/infra)', GITEA))).toEqual([
      ['a', 'https://example.test:3000/gitea/infra'],
    ]);
    const body = parse('[a](src/branch/main/a.md) ![shot](/attachments/1234)', GITEA);
    expect(linksIn(body)).toEqual([
      ['a', 'https://example.test:3000/gitea/harbor/dispatch/src/branch/main/a.md'],
    ]);
    expect(find(body, 'picture')[0].url).toBe(
      'https://example.test:3000/gitea/harbor/dispatch/attachments/1234',
    );
  });
});
