import type { GemColor, Mineral } from '@/types/mineral';

/** These keep their color in the names of other materials too: composite ruby, water sapphire. */
const GEMS_OF_ONE_COLOR: Mineral['colorVarieties'] = {
  red: 'ruby',
  blue: 'sapphire',
  green: 'emerald',
};

export function varietiesOf(mineral: Mineral): string[] {
  return mineral.variety?.split(', ') ?? [];
}

/** The colors that a variety's name stands for, the likeliest first. Most names stand for none. */
export function colorsOfVariety(mineral: Mineral, variety: string): GemColor[] {
  const { typicalColors, colors, colorVarieties, possibleVarieties } = mineral;
  const choices = [...new Set([...typicalColors, ...colors])];
  const words = variety.toLowerCase().split(' ');
  // Ruby is red, and Blue amber says its color itself.
  const named = choices.filter(
    (color) =>
      colorVarieties[color] === variety ||
      possibleVarieties?.[color] === variety ||
      words.includes(color),
  );
  if (named.length > 0) return named;
  // A star ruby is a ruby.
  const last = words[words.length - 1];
  return choices.filter(
    (color) => GEMS_OF_ONE_COLOR[color] === last || colorVarieties[color]?.toLowerCase() === last,
  );
}
