import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { QuestionCard } from '@/components/spreadsheet/QuestionCard';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useDecimal } from '@/hooks/storeHooks';
import type { SpecimenUpdate } from '@/types/spreadsheet';
import { specimenTitle } from '@/utils/collection/identity';
import { describeUpdate } from '@/utils/spreadsheet/importWording';
import { countOf } from '@/utils/text/wording';

interface KnownRowsCardProps {
  differing: readonly SpecimenUpdate[];
  updatesKnown: boolean | null;
  onChoose: (updatesKnown: boolean) => void;
}

const FIRST_SHOWN = 3;
const MORE_SHOWN = 20;

/** Shows how rows differ from the specimens that they stand for, and asks whether to update those. */
export function KnownRowsCard({
  differing,
  updatesKnown,
  onChoose,
}: KnownRowsCardProps): ReactElement {
  const decimal = useDecimal();
  const [shown, setShown] = useState(FIRST_SHOWN);
  const more = Math.min(MORE_SHOWN, differing.length - shown);
  return (
    <QuestionCard
      subject="Already in your collection"
      text={`The sheet differs for ${countOf(differing.length, 'specimen')}. Update or skip?`}
      options={[true, false].map((answer) => ({
        label: answer ? 'Update' : 'Skip',
        answer,
        isChosen: answer === updatesKnown,
      }))}
      onAnswer={onChoose}
    >
      {differing.slice(0, shown).map((update) => (
        <View key={update.before.id} accessible className="my-0.5 border-l-2 border-champagne pl-3">
          <AppText size="meta" weight="strong" numberOfLines={1}>
            {`${specimenTitle(update.before)} · ${update.before.catalogNumber}`}
          </AppText>
          <AppText size="meta">{describeUpdate(update, decimal).join('\n')}</AppText>
        </View>
      ))}
      {more > 0 && (
        <Button
          kind="inkLink"
          label={`Show ${more} more`}
          onPress={() => setShown(shown + more)}
          className="-my-1 -ml-2 self-start"
        />
      )}
      <AppText size="meta" tone="quiet">
        An update keeps photos, sessions and whatever the sheet lacks.
      </AppText>
    </QuestionCard>
  );
}
