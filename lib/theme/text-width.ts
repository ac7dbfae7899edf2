const NARROW = ' \u00A0fijlrt’.,:';
const WIDE = 'mwMW';
const FIRST_IDEOGRAPHIC = '\u2E80';

function emsOf(character: string): number {
  if (character >= FIRST_IDEOGRAPHIC) return 1;
  if (NARROW.includes(character)) return 0.34;
  if (WIDE.includes(character)) return 0.88;
  return character === character.toLowerCase() ? 0.6 : 0.7;
}

/** About how wide a label is in IBM Plex Sans. Measuring it would draw one frame in the wrong layout. */
export const estimateWidth = (text: string, fontSize: number): number =>
  [...text].reduce((ems, character) => ems + emsOf(character), 0) * fontSize;
