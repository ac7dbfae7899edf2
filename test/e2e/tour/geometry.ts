import { expect, type Page } from '@playwright/test';
import type { Language } from '@/lib/i18n/languages';
import { ownTextsOf } from './words';

/** Runs in the page, so it can use nothing from outside itself. */
function inspect(ownTexts: string[]): string[] {
  const TARGET = 44;
  const WIDEST_PROSE = 680;
  const LEAST_SCROLL_HEIGHT = 2 * TARGET;
  /** A word wider than this share of the screen has to break somewhere. */
  const LONGEST_WORD = 0.66;
  const SLACK = 1.5;
  const CONTROLS =
    'button, input, textarea, a, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]';

  const faults = new Set<string>();
  const nameOf = (element: Element) =>
    (element.textContent || element.closest('[aria-label]')?.ariaLabel)?.slice(0, 50);
  const report = (element: Element, fault: string) => faults.add(`“${nameOf(element)}” ${fault}`);
  const root = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const drawn = (selector: string) =>
    [...root.querySelectorAll(selector)].filter(
      (element) =>
        element.checkVisibility({ visibilityProperty: true, opacityProperty: true }) &&
        !element.parentElement.closest('[aria-hidden=true]'),
    );
  const scrolls = (element: Element, axis: 'overflowX' | 'overflowY') =>
    /auto|scroll/.test(getComputedStyle(element)[axis]);
  const ancestorsOf = (element: Element): Element[] =>
    element.parentElement ? [element.parentElement, ...ancestorsOf(element.parentElement)] : [];
  const isCode = (element: Element) => getComputedStyle(element).fontFamily.includes('Mono');
  const isInText = (element: Element) => Boolean(element.parentElement.closest('[dir=auto]'));

  const texts = drawn('[dir=auto]:not(input, textarea)').filter(
    (text) => text.textContent.trim() && !isInText(text),
  );
  // A task list's boxes only show a state.
  const controls = drawn(CONTROLS).filter(
    (control) => !isInText(control) && !control.matches('[role=checkbox][aria-disabled]'),
  );

  for (const control of controls) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < TARGET - 0.5)
      report(control, `is a target of only ${Math.round(width)}×${Math.round(height)}`);
  }

  for (const element of [...texts, ...controls, ...drawn('svg')]) {
    const box = element.getBoundingClientRect();
    // A control may reach out of its row to enlarge its target, but not out of anything with an edge.
    const hasEdge = (frame: Element) => {
      const { overflow, backgroundColor } = getComputedStyle(frame);
      return overflow !== 'visible' || backgroundColor !== 'rgba(0, 0, 0, 0)' || frame.matches(CONTROLS);
    };
    for (const [axis, start, end] of [
      ['overflowX', 'left', 'right'],
      ['overflowY', 'top', 'bottom'],
    ] as const) {
      for (const frame of ancestorsOf(element).filter(hasEdge)) {
        if (scrolls(frame, axis)) break;
        const edges = frame.getBoundingClientRect();
        if (box[start] < edges[start] - SLACK || box[end] > edges[end] + SLACK)
          report(element, `leaves its frame at the ${start} or ${end}`);
      }
    }
  }

  for (const text of texts) {
    const { overflowX, fontSize } = getComputedStyle(text);
    const isOwn = ownTexts.includes(text.textContent.replace(/\d([\d.,]*\d)?/g, '0'));
    const isCut =
      text.scrollWidth > text.clientWidth + 1 ||
      text.scrollHeight > text.clientHeight + parseFloat(fontSize) / 2;
    // Titles, names and paths may end in an ellipsis. The app's own words may not.
    if (isCut && (isOwn || overflowX === 'visible')) report(text, 'is cut off');
    if (isCut && text.clientWidth < 2 * parseFloat(fontSize) && !isCode(text))
      report(text, 'is squeezed to nothing');
    if (isCode(text)) continue;

    const nodes = document.createTreeWalker(text, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    for (let node = nodes.nextNode(); node; node = nodes.nextNode()) {
      range.selectNode(node);
      if (overflowX === 'visible' && range.getBoundingClientRect().width > WIDEST_PROSE)
        report(text, 'is too wide to read');
      if (isCode(node.parentElement)) continue;
      // Addresses and paths are no words.
      for (const { 0: word, index } of node.textContent.matchAll(
        /(?<=^|[\s-])\p{sc=Latin}{2,}(?=[.,:?]?(\s|$))/gu,
      )) {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const pieces = [...range.getClientRects()].filter(({ width }) => width > 0);
        const width = pieces.reduce((sum, piece) => sum + piece.width, 0);
        if (new Set(pieces.map(({ top }) => top)).size > 1 && width < LONGEST_WORD * innerWidth)
          report(text, `breaks in the middle of “${word}”`);
      }
    }
  }

  // A list slides under bars and toasts, so only what scrolls together is compared.
  const marks = [...texts, ...drawn('svg').filter((icon) => !isInText(icon))].map((element) => ({
    element,
    box: element.getBoundingClientRect(),
    layer: ancestorsOf(element).find((frame) => scrolls(frame, 'overflowY') || scrolls(frame, 'overflowX')),
  }));
  marks.forEach(({ element, box, layer }, index) => {
    for (const other of marks.slice(0, index)) {
      const across = Math.min(box.right, other.box.right) - Math.max(box.left, other.box.left);
      const down = Math.min(box.bottom, other.box.bottom) - Math.max(box.top, other.box.top);
      if (layer === other.layer && Math.min(across, down) > SLACK)
        report(element, `overlaps “${nameOf(other.element)}”`);
    }
  });

  for (const list of new Set(marks.map(({ layer }) => layer))) {
    if (
      list &&
      scrolls(list, 'overflowY') &&
      list.clientHeight < Math.min(list.scrollHeight, LEAST_SCROLL_HEIGHT)
    )
      report(list, `has only ${list.clientHeight} pt to scroll in`);
  }
  return texts.length > 0 ? [...faults] : ['No text was found to inspect.'];
}

/**
 * What is wrong with the layout of the topmost sheet or screen: a target under 44 pt, anything clipped, off the
 * screen or overlapping, a word broken in the middle, prose too wide, or a list left without room.
 */
export const layoutFaults = (page: Page, language: Language) => page.evaluate(inspect, ownTextsOf(language));

/** Polls, because a list moves its rows a moment after one of them grows. The test goes on after a fault. */
export const expectSoundLayout = (page: Page, language: Language, message: string) =>
  expect
    .configure({ soft: true })
    .poll(() => layoutFaults(page, language), { message, timeout: 8000 })
    .toEqual([]);
