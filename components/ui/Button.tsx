import type { ReactElement } from 'react';
import type { LucideIcon } from 'lucide-react-native';

import { AppText } from '@/components/ui/AppText';
import { PALETTE } from '@/constants/tokens';

import { Tappable } from './Tappable';

const BOX = 'min-h-12 border px-3.5 py-2';
const LINK = 'min-h-11 min-w-11 px-2';

const KINDS = {
  main: { box: `${BOX} border-forest bg-forest`, tone: 'card' },
  plain: { box: `${BOX} border-line bg-card`, tone: 'forest' },
  done: { box: `${BOX} border-good-tint bg-good-tint`, tone: 'good' },
  danger: { box: `${BOX} border-bad bg-bad`, tone: 'card' },
  warning: { box: `${BOX} border-bad-tint bg-bad-tint`, tone: 'bad' },
  off: { box: `${BOX} border-track bg-track`, tone: 'quiet' },
  fix: { box: 'my-1 min-h-11 bg-champagne px-3', tone: 'forest' },
  link: { box: LINK, tone: 'bronze' },
  helper: { box: LINK, tone: 'bronze' },
  inkLink: { box: LINK, tone: 'forest' },
} as const;

interface ButtonProps {
  label: string;
  onPress?: () => void;
  kind?: Exclude<keyof typeof KINDS, 'off'>;
  icon?: LucideIcon;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  kind = 'main',
  icon: Icon,
  isDisabled = false,
  className = '',
}: ButtonProps): ReactElement {
  const { box, tone } = KINDS[isDisabled ? 'off' : kind];
  return (
    <Tappable
      role="button"
      aria-label={label}
      disabled={isDisabled || kind === 'done'}
      onPress={() => onPress?.()}
      className={`max-w-full flex-row items-center justify-center gap-1.5 rounded-control active:opacity-70 ${box} ${className}`}
    >
      {Icon && <Icon size={17} color={PALETTE[tone]} />}
      <AppText
        size={kind === 'helper' ? 'meta' : 'body'}
        weight="strong"
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Tappable>
  );
}
