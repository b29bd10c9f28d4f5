import { useState } from 'react';
import type { ReactElement } from 'react';

import { QuestionCard } from '@/components/spreadsheet/QuestionCard';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Dialog } from '@/components/ui/Dialog';
import type { SheetImport } from '@/hooks/useSheetImport';
import { FIELD_LABELS } from '@/utils/spreadsheet/columns';
import type { Column, SheetField } from '@/utils/spreadsheet/columns';
import { shortened } from '@/utils/spreadsheet/importWording';
import { columnQuestions } from '@/utils/spreadsheet/questions';
import { dotted } from '@/utils/text/wording';

interface ColumnDialogProps {
  columns: readonly Column[];
  at: number;
  samples: readonly string[];
  flow: SheetImport;
  onClose: () => void;
}

const FIELDS = Object.keys(FIELD_LABELS) as SheetField[];

export function ColumnDialog({
  columns,
  at,
  samples,
  flow,
  onClose,
}: ColumnDialogProps): ReactElement {
  const { header, field } = columns[at];
  const [offered] = useState(() =>
    FIELDS.filter((each) => each === field || (each !== 'id' && each !== 'reading')),
  );
  return (
    <Dialog title={shortened(header)} text={dotted(samples)} cancelLabel="Done" onCancel={onClose}>
      <ChipGroup
        title="Goes to"
        options={offered}
        selected={[field]}
        labelOf={(each) => FIELD_LABELS[each]}
        onPress={(each) => flow.setField(at, each)}
      />
      {columnQuestions(columns, at).map(({ about, places, ...question }) => (
        <QuestionCard
          key={about}
          {...question}
          onAnswer={(answer) => flow.answer(places, answer)}
        />
      ))}
    </Dialog>
  );
}
