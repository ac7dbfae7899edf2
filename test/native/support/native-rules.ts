import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import type { ReactTestRendererJSON as NativeView, ReactTestRendererNode } from 'react-test-renderer';

/** NativeWind's table of every class that a component has asked for. */
declare const __css_interop: { styles: Map<string, unknown> };

const { rules: CLASSES } = JSON.parse(process.env.COMPILED_CLASSES!);
const STYLES = jest.requireActual(
  'react-native/Libraries/Components/View/ReactNativeStyleAttributes',
).default;

const classFaults = () =>
  [...__css_interop.styles.keys()]
    .filter((name) => name && !name.startsWith('web:') && (!CLASSES[name] || CLASSES[name].warnings?.length))
    .map((name) => `The class "${name}" has no effect on a phone.`);

function styleFaults({ props }: NativeView): string[] {
  const { fontVariant = [], ...style } = StyleSheet.flatten(props.style) ?? {};
  const unknown = Object.keys(style).filter((name) => !(name in STYLES));
  // React Native's types list more variants than its renderer reads.
  const variants = fontVariant.filter((name: string) => !/-nums$|^small-caps$|^stylistic/.test(name));
  return [...unknown, ...variants].map((name) => `The style "${name}" has no effect on a phone.`);
}

/** Yoga gives a basis of 0 to a row's only flexible child when it both grows and shrinks. */
function wrapFaults({ props, children }: NativeView): string[] {
  if (StyleSheet.flatten(props.style)?.flexWrap !== 'wrap' || !children?.[1]) return [];
  const [only, ...others] = children
    .map((child) => StyleSheet.flatten((child as NativeView).props?.style) ?? {})
    .filter(({ flex, flexGrow, flexShrink }) => flex || flexGrow || flexShrink);
  const losesBasis = only?.flexGrow && only.flexShrink && only.flexBasis !== '0%' && !only.minWidth;
  return losesBasis && others.length === 0 ? [`A row does not wrap around ${JSON.stringify(only)}.`] : [];
}

/** `around` goes from the root inwards. */
function placementFaults({ type, props }: NativeView, around: NativeView[]): string[] {
  const name = props['aria-label'] ?? props.accessibilityLabel ?? type;
  const inSameWindow = around.slice(around.findLastIndex((view) => view.type === 'Modal') + 1);
  const isControl = type === 'TextInput' || (props.accessible && props.onClick);
  return [
    /^[a-z]/.test(type) && `<${type}> exists only in a browser.`,
    isControl &&
      inSameWindow.some((view) => view.props.accessible) &&
      `VoiceOver cannot reach "${name}" inside another accessible element.`,
    type === 'TextInput' &&
      around.some((view) => view.type === 'RCTScrollView' && !view.props.keyboardShouldPersistTaps) &&
      `A list around "${name}" spends the first tap on closing the keyboard.`,
  ].filter((fault) => typeof fault === 'string');
}

/** What a browser accepts on the current screen, and a phone ignores, hides or crashes on. */
export function nativeFaults(): string[] {
  let outerSheets = 0;
  function faultsOf(node: ReactTestRendererNode, around: NativeView[]): string[] {
    if (typeof node === 'string')
      return around.at(-1)?.type === 'Text' ? [] : [`"${node}" is outside a <Text>.`];
    const isOuterSheet = node.type === 'Modal' && !around.some(({ type }) => type === 'Modal');
    return [
      ...(isOuterSheet && ++outerSheets > 1 ? ['iOS presents only one of two sibling sheets.'] : []),
      ...styleFaults(node),
      ...wrapFaults(node),
      ...placementFaults(node, around),
      ...(node.children ?? []).flatMap((child) => faultsOf(child, [...around, node])),
    ];
  }
  const roots = [screen.toJSON() ?? []].flat();
  return [...new Set([...classFaults(), ...roots.flatMap((root) => faultsOf(root, []))])];
}
