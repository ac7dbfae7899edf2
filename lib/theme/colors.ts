/** Each colour's light and dark value. Tailwind's classes are made from this table too. */
const TOKENS = {
  canvas: ['#F6F5F1', '#0F1318'],
  surface: ['#FFFFFF', '#171C23'],
  sunken: ['#ECEAE4', '#222933'],
  line: ['#DEDBD3', '#2C343F'],
  ink: ['#1A1F27', '#E8EAEE'],
  muted: ['#59616D', '#9DA6B3'],
  accent: ['#27508F', '#8FB4F2'],
  'on-accent': ['#FFFFFF', '#0F1318'],
  'accent-soft': ['#E5ECF7', '#1B2A42'],
  success: ['#176B3A', '#63CF8B'],
  'success-soft': ['#E6F4EA', '#13291D'],
  'success-word': ['#C2E8CD', '#1B442B'],
  danger: ['#B3261E', '#FF9188'],
  'danger-soft': ['#FCECEA', '#331B1C'],
  'danger-word': ['#F8D2CD', '#5A2626'],
  pending: ['#845A00', '#E9BB52'],
  'pending-soft': ['#FBF1D6', '#30280F'],
  'pending-dot': ['#B88400', '#E9BB52'],
  merged: ['#6B3FB5', '#BFA0F5'],
  'merged-soft': ['#EFE8FA', '#2A2142'],
  brand: ['#F0654F', '#F0654F'],
  'code-keyword': ['#8A2C86', '#E6A3E3'],
  'code-string': ['#0D5C68', '#7FD4DE'],
  'code-number': ['#8A4300', '#F2B480'],
  'code-comment': ['#535B66', '#A9B1BD'],
  scrim: ['#1A1F2766', '#000000A6'],
} as const;

export type ColorName = keyof typeof TOKENS;
export type Colors = Record<ColorName, string>;

const column = (index: 0 | 1) =>
  Object.fromEntries(Object.entries(TOKENS).map(([name, values]) => [name, values[index]])) as Colors;

export const palettes = { light: column(0), dark: column(1) };
