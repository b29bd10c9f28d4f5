import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Input } from '@/components/ui/Input';
import type { InputProps } from '@/components/ui/Input';

export interface FieldProps extends InputProps {
  /** Shown under the input: an error or an echo. */
  children?: ReactNode;
}

/** A labelled input. */
export function Field({ children, className = '', ...props }: FieldProps): ReactElement {
  return (
    <View className={`gap-1.5 ${className}`}>
      <AppText size="caps" tone="quiet" aria-hidden>
        {props.label}
      </AppText>
      <Input {...props} />
      {children}
    </View>
  );
}
