import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { NO_REVEAL, RevealContext } from '@/hooks/useReveal';
import type { MessageAction } from '@/types/message';

interface DialogProps {
  title: string;
  text?: string;
  confirm?: MessageAction & { kind?: 'main' | 'danger'; isDisabled?: boolean };
  cancelLabel?: string;
  onCancel: () => void;
  children?: ReactNode;
}

/** The one dialog. It is open while it is mounted. */
export function Dialog({
  title,
  text,
  confirm,
  cancelLabel = 'Cancel',
  onCancel,
  children,
}: DialogProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView behavior="padding" className="flex-1 bg-night/50">
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="grow items-center justify-center px-4 py-12"
        >
          <View className="w-full max-w-[400px] gap-3 rounded-card bg-card p-5">
            <AppText role="heading" aria-level={2} size="heading">
              {title}
            </AppText>
            {text && <AppText tone="quiet">{text}</AppText>}
            <RevealContext value={NO_REVEAL}>{children}</RevealContext>
            <View className="mt-2 flex-row flex-wrap gap-3">
              <Button
                kind="plain"
                label={cancelLabel}
                onPress={onCancel}
                className="min-w-24 grow"
              />
              {confirm && <Button {...confirm} className="min-w-24 grow" />}
            </View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}
