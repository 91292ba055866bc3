import type { Config } from 'tailwindcss';
import defaultTheme from 'tailwindcss/defaultTheme';

import { colors, maxWidths, radii, spacing, typeScale } from './constants/theme';

function inPixels(tokens: Record<string, number>): Record<string, string> {
  return Object.fromEntries(Object.entries(tokens).map(([name, value]) => [name, `${value}px`]));
}

// Type is set in rem so that it follows the browser's text size.
const fontSize = Object.fromEntries(
  Object.entries(typeScale).map(([name, { size, lineHeight }]): [string, [string, string]] => [
    name,
    [`${size / 16}rem`, `${lineHeight / 16}rem`],
  ]),
);

// Space stays in pixels, as on a phone, so that large text gets the room and padding does not.
const spacingSteps = Object.fromEntries(
  Object.keys(defaultTheme.spacing)
    .filter((step) => step !== 'px')
    .map((step) => [step, Number(step) * 4]),
);

export default {
  content: {
    relative: true,
    files: ['./app/**/*.tsx', './components/**/*.{ts,tsx}', './public/index.html'],
  },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- its types declare no export
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors,
    fontSize,
    extend: {
      spacing: inPixels({ ...spacingSteps, ...spacing }),
      borderRadius: inPixels(radii),
      maxWidth: inPixels(maxWidths),
      keyframes: { 'pop-in': { from: { transform: 'scale(0.4)' } } },
      animation: { 'pop-in': 'pop-in 450ms cubic-bezier(0.34, 1.56, 0.64, 1)' },
    },
  },
} satisfies Config;
