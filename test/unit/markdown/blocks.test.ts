import { describe, expect, test } from 'vitest';
import { find, linksIn, parse, textIn } from './support';

const typesOf = ({ children }: { children: { type: string }[] }) => children.map(({ type }) => type);

test('tasks nest, in tight and loose lists', () => {
  const items = find(parse('- [x] done\n  - [ ] next\n\n- [link](https://a.test)\n- [x]not'), 'item');
  expect(items.map((item) => [item.isDone, textIn(item.children[0])])).toEqual([
    [true, 'done'],
    [false, 'next'],
    [null, 'link'],
    [null, '[x]not'],
  ]);
});

test('a numbered list starts where it was written to', () => {
  expect(find(parse('9. a\n1. b'), 'item').map(({ marker }) => marker)).toEqual(['9.', '10.']);
});

test('a list stays inside its quote', () => {
  expect(typesOf(find(parse('> - item\n> - other'), 'quote')[0])).toEqual(['list']);
});

test('a quote is an alert only when the marker has its own line', () => {
  const quotes = find(parse('> [!WARNING]\n> Mind it\n\n> [!NOTE] inline\n\n> [!OTHER]\n> x'), 'quote');
  expect(quotes.map((quote) => [quote.alert, textIn(quote)])).toEqual([
    ['warning', 'Mind it'],
    [null, '[!NOTE] inline'],
    [null, '[!OTHER]\nx'],
  ]);
});

test('a fence keeps its language, spaces and tags', () => {
  expect(find(parse('```ts title=a\n\n  <b>a</b> &amp;\n```'), 'code')).toMatchObject([
    { language: 'ts', text: '\n  <b>a</b> &amp;' },
  ]);
});

test('a diff fence is a patch', () => {
  expect(parse('```diff\n-a\n+b\n```').children).toMatchObject([{ type: 'patch', text: '-a\n+b' }]);
});

test.each([
  ['a\n  b\n', ['a', '  b']],
  ['\n', ['']],
  ['', []],
])('a suggestion of %j has the lines %j', (text, lines) => {
  expect(find(parse(`\`\`\`suggestion\n${text}\`\`\``), 'suggestion')[0].lines).toEqual(lines);
});

describe('details', () => {
  test('nest around Markdown and end where they are closed', () => {
    const body = parse(
      '<details open><summary><b>Outer</b></summary>\n\n- a\n\n<details>\n<summary>Inner</summary>\n<br />\n\n**b**\n</details>\n</details>\n\nAfter',
    );
    expect(typesOf(body)).toEqual(['details', 'paragraph']);
    expect(find(body, 'details').map((each) => [each.isOpen, textIn(each)])).toEqual([
      [true, 'Outer|a|Inner|b'],
      [false, 'Inner|b'],
    ]);
  });

  test('fold even when a cut-off description never closes them', () => {
    expect(textIn(find(parse('<details>\n<summary>Notes</summary>\n\ntext'), 'details')[0])).toBe(
      'Notes|text',
    );
  });

  test('offer a link of the summary inside', () => {
    const body = parse('<details><summary><a href="https://a.test/">v2</a></summary>x</details>');
    expect(linksIn(body)).toEqual([['v2', 'https://a.test/']]);
  });
});

describe('tables', () => {
  const widths = (source: string) =>
    find(parse(source), 'row').map((row) => find(row, 'cell').map(({ width }) => width));

  test('keep alignment, headers and breaks', () => {
    const body = parse('| Name | Size |\n|:-:|--:|\n| a \\| b | 1<br>2 |');
    expect(textIn(body)).toBe('Name|Size|a | b|1\n2');
    expect(find(body, 'paragraph').map(({ align }) => align)).toEqual(['center', 'right', 'center', 'right']);
    expect(find(body, 'cell').map(({ isHeader }) => isHeader)).toEqual([true, true, false, false]);
  });

  test('line up cells that span rows and columns', () => {
    const [top, middle, bottom] = widths(
      '<table><tr><td rowspan=2>tall<td>a<td>longer</tr><tr><td colspan=2>b</tr><tr><td>c</tr></table>',
    );
    expect(middle).toEqual([top[0], top[1] + top[2]]);
    expect(bottom).toEqual(middle);
  });

  test('lose no text that sits outside a cell', () => {
    const body = parse('<table><caption>Title</caption><td>a</td><tr>stray<td>b</td></tr></table>');
    expect(textIn(body)).toBe('Title|a|stray|b');
  });
});

describe('pictures', () => {
  test('leave the text and share a strip with their line', () => {
    const body = parse('Before\n[![CI](https://b.test/ci.svg)](https://ci.test/) passing\nAfter');
    expect(typesOf(body)).toEqual(['paragraph', 'strip', 'paragraph']);
    expect(body.children[1].children).toMatchObject([
      { alt: 'CI', url: 'https://b.test/ci.svg', link: { url: 'https://ci.test/' } },
      { spans: [{ text: 'passing' }] },
    ]);
  });

  test('take a size in pixels, and no other attribute', () => {
    const [picture] = find(
      parse('<img width="300px" height="50%" onerror="x()" alt="a > b" src="https://a.test/a.png">'),
      'picture',
    );
    expect(picture).toMatchObject({ width: 300, height: null, alt: 'a > b' });
    expect(JSON.stringify(picture)).not.toContain('x()');
  });

  test('are never read from the device', () => {
    const body = parse('<img alt="Secret" src="file:///data/secret.png">');
    expect(find(body, 'picture')).toEqual([]);
    expect(textIn(body)).toBe('Secret');
  });
});
