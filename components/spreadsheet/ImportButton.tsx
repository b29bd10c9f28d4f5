import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Spinner } from '@/components/ui/Spinner';
import type { SheetImport } from '@/hooks/useSheetImport';
import { confirmLabel } from '@/utils/spreadsheet/importWording';
import { isAnswered, openQuestions } from '@/utils/spreadsheet/questions';
import { countOf } from '@/utils/text/wording';

/** A shorter sheet is done before a spinner could be read. */
const LONG_SHEET = 100;

export function ImportButton({ flow }: { flow: SheetImport }): ReactElement {
  const { sheet, activity } = flow;
  if (activity && (!sheet || sheet.table.rows.length > LONG_SHEET)) {
    return (
      <View className="min-h-12 grow justify-center">
        <Spinner label={activity} />
      </View>
    );
  }
  if (!sheet) return <Button label="Choose a file" onPress={flow.pick} className="grow" />;

  const { columns, plan, choices } = sheet;
  const unanswered =
    openQuestions(columns).filter((question) => !isAnswered(question)).length +
    Number(plan.differing.length > 0 && choices.known === null);
  return (
    <Button
      label={
        unanswered > 0 ? `Answer ${countOf(unanswered, 'question')} to import` : confirmLabel(plan)
      }
      isDisabled={unanswered > 0 || plan.added.length + plan.updated.length === 0}
      onPress={flow.confirm}
      className="grow"
    />
  );
}
