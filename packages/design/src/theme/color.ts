/** Returns the red, green and blue channels (0-255) of a `#RRGGBB` colour. */
export function getChannels(color: string): number[] {
  return [1, 3, 5].map(index => parseInt(color.slice(index, index + 2), 16));
}

/** Returns the opaque result of painting `color` over `baseColor` at `opacity` (0-1). */
export function mixColors(color: string, baseColor: string, opacity: number): string {
  const baseChannels = getChannels(baseColor);
  const hexChannels = getChannels(color).map((channel, index) =>
    Math.round(channel * opacity + (baseChannels[index] ?? 0) * (1 - opacity))
      .toString(16)
      .padStart(2, '0')
  );
  return `#${hexChannels.join('')}`;
}
