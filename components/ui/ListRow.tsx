import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { AppText } from '@/components/ui/AppText';
import { CARD_FRAME } from '@/components/ui/Card';
import { PALETTE } from '@/constants/tokens';

import { Tappable } from './Tappable';

const CHEVRON = <ChevronRight size={18} color={PALETTE.edge} />;

interface ListRowProps {
  title: string;
  detail?: string | null;
  picture: ReactNode;
  onPress: () => void;
  onLongPress?: () => void;
  badge?: ReactNode;
  /** A control of its own, in place of the chevron. */
  control?: ReactNode;
}

export function ListRow({
  title,
  detail,
  picture,
  onPress,
  onLongPress,
  badge,
  control,
}: ListRowProps): ReactElement {
  return (
    <View className={`${CARD_FRAME} flex-row items-center`}>
      <Tappable
        role="button"
        onPress={() => onPress()}
        onLongPress={onLongPress}
        className="min-h-16 flex-1 flex-row items-center gap-3 px-3 py-2.5 active:opacity-60"
      >
        {picture}
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <AppText size="subhead" numberOfLines={2} className="shrink">
              {title}
            </AppText>
            {badge}
          </View>
          {detail ? (
            <AppText size="meta" tone="quiet">
              {detail}
            </AppText>
          ) : null}
        </View>
        {!control && CHEVRON}
      </Tappable>
      {control}
    </View>
  );
}
