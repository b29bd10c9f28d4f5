import type { ReactElement } from 'react';
import { View } from 'react-native';

import { InlineError } from '@/components/ui/InlineError';
import type { ParamDraft } from '@/types/reading';
import type { ParamProblem } from '@/utils/readings/checkParam';

interface ParamErrorProps {
  problem: ParamProblem;
  onFix: (draft: ParamDraft) => void;
}

export function ParamError({ problem: { message, fix }, onFix }: ParamErrorProps): ReactElement {
  return (
    <View className="min-h-11 w-full justify-center py-1">
      <InlineError
        message={message}
        fix={fix && { label: fix.label, onPress: () => onFix(fix.draft) }}
      />
    </View>
  );
}
