import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { AppModal } from '@/components/ui/AppModal';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import type { MessageAction } from '@/types/message';

const FILL = { flex: 1 };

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
    <AppModal isTransparent label={title} onClose={onCancel}>
      <View className="flex-1 bg-night/50">
        <KeyboardAvoidingView behavior="padding" style={FILL}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow items-center justify-center px-4 py-12"
          >
            <View className="w-full max-w-[400px] gap-3 rounded-card bg-card p-5">
              <AppText role="heading" aria-level={2} size="heading">
                {title}
              </AppText>
              {text && <AppText tone="quiet">{text}</AppText>}
              {children}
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
      </View>
    </AppModal>
  );
}
