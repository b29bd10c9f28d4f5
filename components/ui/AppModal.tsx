import { useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';
import type { ModalProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { UnderTabBarContext } from '@/hooks/useBottomClearance';
import { WindowReadyContext } from '@/hooks/useIsWindowReady';
import { NO_REVEAL, RevealContext } from '@/hooks/useReveal';
import { ShownToastContext } from '@/hooks/useToast';

/** An iPhone allows a modal only portrait unless it is told otherwise. */
const ORIENTATIONS: ModalProps['supportedOrientations'] = [
  'portrait',
  'portrait-upside-down',
  'landscape',
];

interface AppModalProps {
  label: string;
  /** The screen behind shows through. */
  isTransparent?: boolean;
  /** Called for Android's Back and for Escape. */
  onClose: () => void;
  children: ReactNode;
}

/** The window of everything that lies over a screen. It is open while it is mounted. */
export function AppModal({
  label,
  isTransparent = false,
  onClose,
  children,
}: AppModalProps): ReactElement {
  const [isShown, setIsShown] = useState(false);
  // The keyboard of the screen behind would cover the modal, and type into a hidden field.
  useEffect(() => void KeyboardController.dismiss(), []);
  return (
    <Modal
      transparent={isTransparent}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      aria-label={label}
      onShow={() => setIsShown(true)}
      onRequestClose={onClose}
    >
      <WindowReadyContext value={isShown}>
        <UnderTabBarContext value={false}>
          <ShownToastContext value={null}>
            <RevealContext value={NO_REVEAL}>{children}</RevealContext>
          </ShownToastContext>
        </UnderTabBarContext>
      </WindowReadyContext>
    </Modal>
  );
}
