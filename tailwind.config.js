const path = require('node:path');
const { palettes } = require('./lib/theme/colors');

const mapColors = (palette, entry) => Object.fromEntries(Object.entries(palette).map(entry));
const variables = (palette) => mapColors(palette, ([name, value]) => [`--${name}`, value]);

module.exports = {
  content: ['app', 'components'].map((folder) => path.join(__dirname, folder, '**/*.{ts,tsx}')),
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapColors(palettes.light, ([name]) => [name, `var(--${name})`]),
    },
    extend: {
      borderRadius: { tag: '6px', control: '12px', card: '14px', sheet: '22px' },
      maxWidth: { prose: '680px' },
    },
  },
  plugins: [
    ({ addBase }) => addBase({ ':root': variables(palettes.light), '.dark:root': variables(palettes.dark) }),
  ],
};
