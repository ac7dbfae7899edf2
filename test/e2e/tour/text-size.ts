import type { Page } from '@playwright/test';

/** The largest that each system's settings offer, as React Native's `fontScale`. */
export const LARGEST_TEXT = { android: 2, ios: 3.571 };

/** Where react-native-web's Text and TextInput begin to read their props, in the minified build. */
const COMPONENTS = [
  /(?<=\{)(?=var [\w$]+=([\w$]+)\.hrefAttrs,[\w$]+=\1\.numberOfLines)/,
  /(?<=\{)(?=var (?:[\w$]+,)*[\w$]+=([\w$]+)\.autoCapitalize,)/,
];

function defineScaleText(fontScale: number) {
  globalThis.scaleText = (props) => {
    const factor =
      props.allowFontScaling === false ? 1 : Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
    const { fontSize, lineHeight } = Object.assign({}, ...[props.style].flat(Infinity));
    const scaled = {
      ...(fontSize && { fontSize: fontSize * factor }),
      ...(lineHeight && { lineHeight: lineHeight * factor }),
    };
    return { ...props, style: [props.style, scaled] };
  };
}

/**
 * react-native-web ignores the system's text size. This edits the script on its way to the page so that it does
 * what a phone does: `fontScale` is reported, and each Text and TextInput multiplies its size and line height
 * by it, within its own `allowFontScaling` and `maxFontSizeMultiplier`. The scaling is linear, as on iOS,
 * which is harsher on large type than Android's.
 */
export async function setTextSize(page: Page, fontScale: number): Promise<void> {
  if (fontScale === 1) return;
  const edits: [RegExp, string][] = [
    [/\{fontScale:1,/g, `{fontScale:${fontScale},`],
    ...COMPONENTS.map((start): [RegExp, string] => [start, '$1=scaleText($1);']),
  ];
  await page.addInitScript(defineScaleText, fontScale);
  await page.route('**/_expo/static/js/web/index-*.js', async (route) => {
    let body = await (await route.fetch()).text();
    for (const [place, replacement] of edits) {
      if (body.search(place) < 0) throw new Error(`react-native-web no longer has ${place}.`);
      body = body.replace(place, replacement);
    }
    await route.fulfill({ body, contentType: 'text/javascript; charset=utf-8' });
  });
}
