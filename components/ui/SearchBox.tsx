import type { ReactElement } from 'react';
import { View } from 'react-native';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';

import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { PALETTE } from '@/constants/tokens';

interface SearchBoxProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchBox({ label, value, onChange, autoFocus }: SearchBoxProps): ReactElement {
  return (
    <View className="justify-center">
      <Input
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className={value ? 'pl-10 pr-11' : 'pl-10 pr-2'}
      />
      <View className="pointer-events-none absolute left-3">
        <Search size={18} color={PALETTE.quiet} />
      </View>
      {value !== '' && (
        <View className="absolute right-0.5">
          <IconButton label="Clear search" icon={X} tone="quiet" onPress={() => onChange('')} />
        </View>
      )}
    </View>
  );
}
