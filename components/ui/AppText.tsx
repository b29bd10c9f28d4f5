import type { ReactElement } from 'react';
import { Text } from 'react-native';
import type { TextProps, TextStyle } from 'react-native';

const SIZES = {
  hero: 'text-hero',
  title: 'text-title',
  heading: 'text-heading',
  subhead: 'text-subhead',
  body: 'text-body',
  meta: 'text-meta tracking-[0.15px]',
  tab: 'text-caps',
  caps: 'text-caps uppercase tracking-[0.9px]',
} as const;

const WEIGHTS = { regular: 'font-regular', semi: 'font-semi', strong: 'font-strong' } as const;

const TONES = {
  ink: 'text-ink',
  quiet: 'text-quiet',
  forest: 'text-forest',
  bronze: 'text-bronze',
  good: 'text-good',
  bad: 'text-bad',
  card: 'text-card',
  mist: 'text-mist',
  champagne: 'text-champagne',
} as const;

export type TextTone = keyof typeof TONES;

export const TABULAR_FIGURES: TextStyle = { fontVariant: ['tabular-nums'] };

interface AppTextProps extends TextProps {
  size?: keyof typeof SIZES;
  weight?: keyof typeof WEIGHTS;
  tone?: TextTone;
}

export function AppText({
  size = 'body',
  weight = size === 'body' || size === 'meta' ? 'regular' : 'strong',
  tone = 'ink',
  className = '',
  ...props
}: AppTextProps): ReactElement {
  return (
    <Text
      className={`${SIZES[size]} ${WEIGHTS[weight]} ${TONES[tone]} ${className}`}
      style={TABULAR_FIGURES}
      // Text that starts large grows less, so that its words still fit a line.
      maxFontSizeMultiplier={size === 'hero' || size === 'title' ? 1.3 : 2}
      {...props}
    />
  );
}
