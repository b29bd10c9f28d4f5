import { memo, startTransition, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';

import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { PALETTE } from '@/constants/tokens';

interface SearchBoxProps {
  label: string;
  onSearch: (query: string) => void;
  autoFocus?: boolean;
}

const LENS = <Search size={18} color={PALETTE.quiet} />;

/** It holds its own text, so a key shows at once and the list follows when it can. */
export const SearchBox = memo(function SearchBox({
  label,
  onSearch,
  autoFocus,
}: SearchBoxProps): ReactElement {
  const [value, setValue] = useState('');
  const handleChange = (text: string): void => {
    setValue(text);
    startTransition(() => onSearch(text));
  };
  return (
    <View className="justify-center">
      <Input
        label={label}
        placeholder={label}
        value={value}
        onChangeText={handleChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className={value ? 'pl-10 pr-11' : 'pl-10 pr-2'}
      />
      <View className="pointer-events-none absolute left-3">{LENS}</View>
      {value !== '' && (
        <View className="absolute right-0.5">
          <IconButton label="Clear search" icon={X} tone="quiet" onPress={() => handleChange('')} />
        </View>
      )}
    </View>
  );
});
