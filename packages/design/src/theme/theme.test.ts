import { getChannels } from './color';
import { darkTheme, lightTheme } from './theme';

const MIN_TEXT_CONTRAST = 4.5;
const SURFACES = ['background', 'surface', 'surfaceRaised'] as const;
const TONES = ['accent', 'danger', 'warning', 'success'] as const;
const ADVISORS = ['skeptic', 'builder', 'strategist', 'humanist', 'explorer'] as const;
const TEXT_COLORS = ['text', 'textSecondary', 'textMuted', ...TONES, ...ADVISORS] as const;

// Relative luminance and contrast ratio as WCAG 2.2 defines them.
function getLuminance(color: string): number {
  const [red = 0, green = 0, blue = 0] = getChannels(color)
    .map(channel => channel / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['dark', darkTheme],
  ['light', lightTheme],
])('the %s theme', (_name, { colors, getTint }) => {
  test.each(SURFACES)('keeps every text colour readable on %s', surface => {
    const unreadable = TEXT_COLORS.filter(
      name => getContrast(colors[name], colors[surface]) < MIN_TEXT_CONTRAST
    );
    expect(unreadable).toEqual([]);
  });

  test('keeps each tone and advisor colour readable on its own tint', () => {
    const unreadable = [...TONES, ...ADVISORS, 'textSecondary' as const].filter(
      name => getContrast(colors[name], getTint(name)) < MIN_TEXT_CONTRAST
    );
    expect(unreadable).toEqual([]);
  });

  test('keeps onAccent readable on every filled control', () => {
    const unreadable = [...TONES, ...ADVISORS].filter(
      name => getContrast(colors.onAccent, colors[name]) < MIN_TEXT_CONTRAST
    );
    expect(unreadable).toEqual([]);
  });
});
