import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import type { ReactElement, Ref } from 'react';
import { TextInput } from 'react-native';
import type { TextInputProps } from 'react-native';

import { TABULAR_FIGURES } from '@/components/ui/AppText';
import { PALETTE } from '@/constants/tokens';
import { useIsWindowReady } from '@/hooks/useIsWindowReady';

export interface InputProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  isInvalid?: boolean;
  onFocusChange?: (isFocused: boolean) => void;
  ref?: Ref<TextInput>;
}

export function Input({
  label,
  isInvalid = false,
  onFocusChange,
  className = 'px-3',
  autoFocus = false,
  ref,
  ...props
}: InputProps): ReactElement {
  const input = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => input.current, []);

  // Android gives no keyboard to an input that takes focus before its window can.
  const takesFocus = useIsWindowReady() && autoFocus;
  useEffect(() => {
    if (takesFocus) input.current?.focus();
  }, [takesFocus]);

  const [isFocused, setIsFocused] = useState(false);
  const handleFocusChange = (hasFocus: boolean): void => {
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
  };
  const border = isFocused ? 'border-forest' : 'border-line';
  return (
    <TextInput
      ref={input}
      aria-label={label}
      aria-invalid={isInvalid}
      autoComplete="off"
      placeholderTextColor={PALETTE.quiet}
      maxFontSizeMultiplier={2}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      onFocus={() => handleFocusChange(true)}
      onBlur={() => handleFocusChange(false)}
      style={TABULAR_FIGURES}
      className={`min-w-0 rounded-control border py-2.5 font-semi text-[16px] text-ink web:outline-none ${props.multiline ? 'max-h-48 min-h-24' : 'min-h-12'} ${isFocused ? 'bg-card' : 'bg-field'} ${isInvalid ? 'border-bad' : border} ${className}`}
      {...props}
    />
  );
}
