import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { QuestionCard } from '@/components/spreadsheet/QuestionCard';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useDecimal } from '@/hooks/storeHooks';
import type { KnownChoice } from '@/types/spreadsheet';
import { specimenTitle } from '@/utils/collection/identity';
import { describeUpdate } from '@/utils/spreadsheet/importWording';
import type { ImportPlan } from '@/utils/spreadsheet/planImport';
import { countOf } from '@/utils/text/wording';

interface KnownRowsCardProps {
  plan: ImportPlan;
  chosen: KnownChoice | null;
  onChoose: (choice: KnownChoice) => void;
}

const CHOICES: { answer: KnownChoice; label: string }[] = [
  { answer: 'update', label: 'Update' },
  { answer: 'skip', label: 'Skip' },
  { answer: 'add', label: 'Keep both' },
];

const FIRST_SHOWN = 3;
const MORE_SHOWN = 20;

/** Shows how rows differ from the specimens that they stand for, and asks whether to update those. */
export function KnownRowsCard({
  plan: { differing, mayBeOthers },
  chosen,
  onChoose,
}: KnownRowsCardProps): ReactElement {
  const decimal = useDecimal();
  const [shown, setShown] = useState(FIRST_SHOWN);
  const more = Math.min(MORE_SHOWN, differing.length - shown);
  return (
    <QuestionCard
      subject="Already in your collection"
      text={`The sheet differs for ${countOf(differing.length, 'specimen')}. Update or skip?`}
      options={CHOICES.filter(({ answer }) => mayBeOthers || answer !== 'add').map((choice) => ({
        ...choice,
        isChosen: choice.answer === chosen,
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
        {mayBeOthers && ' If these are other stones with the same numbers, keep both.'}
      </AppText>
    </QuestionCard>
  );
}
