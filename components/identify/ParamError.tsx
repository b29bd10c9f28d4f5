import type { ReactElement } from 'react';
import { View } from 'react-native';

import { InlineError } from '@/components/ui/InlineError';
import type { ParamEntry } from '@/types/reading';
import type { ParamProblem } from '@/utils/readings/checkParam';

interface ParamErrorProps {
  problem: ParamProblem;
  onFix: (entry: ParamEntry) => void;
}

export function ParamError({ problem: { message, fix }, onFix }: ParamErrorProps): ReactElement {
  return (
    <View className="min-h-11 w-full justify-center py-1">
      <InlineError
        message={message}
        fix={fix && { label: fix.label, onPress: () => onFix(fix.entry) }}
      />
    </View>
  );
}
