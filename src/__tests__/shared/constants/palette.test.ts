import {GRADIENTS, THEMES} from '@shared/constants';
import type {ColorName} from '@shared/constants';

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_ON_SURFACE_PAIRS: [text: ColorName, surface: ColorName][] = [
  ['text', 'page'],
  ['text', 'card'],
  ['text', 'inputFill'],
  ['text', 'agentBubble'],
  ['textSecondary', 'page'],
  ['textSecondary', 'card'],
  ['textSecondary', 'inputFill'],
  ['textSecondary', 'agentBubble'],
  ['link', 'page'],
  ['link', 'card'],
  ['error', 'page'],
  ['error', 'card'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'destructive'],
  ['onPrimary', 'banner'],
  ['onPrimarySecondary', 'primary'],
];

/** WCAG 2 relative luminance of a `#RRGGBB` color. */
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map(index => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.values(THEMES))(
  '$scheme text contrast',
  ({colors, tones, avatarTints}) => {
    it.each(TEXT_ON_SURFACE_PAIRS)(
      'is at least 4.5 for %s on %s',
      (text, surface) => {
        expect(
          getContrastRatio(colors[text], colors[surface]),
        ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
      },
    );

    it.each([...new Set([...Object.values(tones), ...avatarTints])])(
      'is at least 4.5 for $foreground on its tint $background',
      ({foreground, background}) => {
        expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(
          MIN_TEXT_CONTRAST,
        );
      },
    );

    it.each(Object.entries(tones))(
      'is at least 4.5 for secondary text on the %s tone',
      (_name, {background}) => {
        expect(
          getContrastRatio(colors.textSecondary, background),
        ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
      },
    );

    it.each(GRADIENTS.hero)(
      'is at least 4.5 on the gradient stop %s',
      stopColor => {
        expect(
          getContrastRatio(colors.onPrimary, stopColor),
        ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
      },
    );
  },
);
