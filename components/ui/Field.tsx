import { useRef } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Input } from '@/components/ui/Input';
import type { InputProps } from '@/components/ui/Input';
import { useReveal } from '@/hooks/useReveal';

export interface FieldProps extends InputProps {
  /** Shown under the input: an error or an echo. */
  children?: ReactNode;
}

/** A labelled input that stays in view while it is in use. */
export function Field({
  children,
  className = '',
  onFocusChange,
  ...props
}: FieldProps): ReactElement {
  const frame = useRef<View>(null);
  const { follow } = useReveal();
  const handleFocusChange = (isFocused: boolean): void => {
    follow(isFocused ? frame.current : null);
    onFocusChange?.(isFocused);
  };
  return (
    <View ref={frame} className={`gap-1.5 ${className}`}>
      <AppText size="caps" tone="quiet" aria-hidden>
        {props.label}
      </AppText>
      <Input {...props} onFocusChange={handleFocusChange} />
      {children}
    </View>
  );
}
