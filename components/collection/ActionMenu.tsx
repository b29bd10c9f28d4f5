import { useEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { LucideIcon } from 'lucide-react-native';

import { AppText } from '@/components/ui/AppText';
import { Dialog } from '@/components/ui/Dialog';
import { IconWell } from '@/components/ui/IconWell';
import { Tappable } from '@/components/ui/Tappable';
import type { MessageAction } from '@/types/message';

export interface MenuItem extends MessageAction {
  icon: LucideIcon;
}

interface ActionMenuProps {
  title: string;
  /** A rule parts each group from the next. */
  groups: MenuItem[][];
  onClose: () => void;
}

/** A short list of things to do. It closes as one is chosen. */
export function ActionMenu({ title, groups, onClose }: ActionMenuProps): ReactElement {
  // The choice waits for the dialog to go: iOS would take down a system sheet presented on it.
  const chosen = useRef<() => void>(null);
  useEffect(() => () => chosen.current?.(), []);

  const renderItem = ({ label, icon, onPress }: MenuItem): ReactElement => (
    <Tappable
      key={label}
      role="button"
      aria-label={label}
      onPress={() => {
        chosen.current = onPress;
        onClose();
      }}
      className="min-h-12 flex-row items-center gap-3 py-1.5 active:opacity-60"
    >
      <IconWell icon={icon} size={40} />
      <AppText size="subhead" weight="semi" className="shrink">
        {label}
      </AppText>
    </Tappable>
  );
  return (
    <Dialog title={title} onCancel={onClose}>
      {groups
        .filter((items) => items.length > 0)
        .map((items, index) => (
          <View key={items[0].label} className={index > 0 ? 'border-t border-line pt-3' : ''}>
            {items.map(renderItem)}
          </View>
        ))}
    </Dialog>
  );
}
