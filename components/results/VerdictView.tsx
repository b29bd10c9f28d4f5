import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { Confidence, Verdict } from '@/types/session';
import { CONFIDENCE_WORDS, verdictHeadline } from '@/utils/sessions/verdict';

const PIPS = [1, 2, 3];
const FILLED_PIPS: Record<Confidence, number> = { firm: 3, likely: 2, open: 1, none: 0 };

/** A verdict on the hero card: how sure it is, what it names, and what it leaves open. */
export function VerdictView({ verdict }: { verdict: Verdict }): ReactElement {
  const { confidence, detail } = verdict;
  return (
    <View role="group" aria-label="Verdict" className="gap-0.5">
      <View className="flex-row items-center gap-1">
        <AppText size="caps" tone="champagne" className="flex-1">
          {CONFIDENCE_WORDS[confidence]}
        </AppText>
        {PIPS.map((pip) => (
          <View
            key={pip}
            className={`h-1.5 w-5 rounded-full ${pip <= FILLED_PIPS[confidence] ? 'bg-champagne' : 'bg-moss'}`}
          />
        ))}
      </View>
      <AppText size="heading" tone="card">
        {verdictHeadline(verdict)}
      </AppText>
      {detail !== '' && (
        <AppText size="meta" tone="mist">
          {detail}
        </AppText>
      )}
    </View>
  );
}
