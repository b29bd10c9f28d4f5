import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ColumnList } from '@/components/spreadsheet/ColumnList';
import { IncomingSpecimen } from '@/components/spreadsheet/IncomingSpecimen';
import { KnownRowsCard } from '@/components/spreadsheet/KnownRowsCard';
import { QuestionCard } from '@/components/spreadsheet/QuestionCard';
import { Card } from '@/components/ui/Card';
import { HeroCard, HeroFigure } from '@/components/ui/HeroCard';
import { Notice } from '@/components/ui/Notice';
import type { OpenSheet, SheetImport } from '@/hooks/useSheetImport';
import { describeRefused, remarksOn } from '@/utils/spreadsheet/importWording';
import { openQuestions } from '@/utils/spreadsheet/questions';
import { listOf } from '@/utils/text/wording';

interface SheetPreviewProps {
  sheet: OpenSheet;
  flow: SheetImport;
}

const SHOWN_SPECIMENS = 3;

/** What the import would do, and what it has to ask first. */
export function SheetPreview({ sheet, flow }: SheetPreviewProps): ReactElement {
  const { table, columns, plan, choices } = sheet;
  const { added, differing, unchangedCount } = plan;
  const remarks = remarksOn(table, plan);
  const isKnown = differing.length + unchangedCount > 0;
  const figures = isKnown
    ? { New: added.length, Changed: differing.length, Unchanged: unchangedCount }
    : {
        'New specimens': added.length,
        Minerals: new Set(added.flatMap(({ mineralName }) => mineralName ?? [])).size,
      };

  return (
    <>
      <HeroCard>
        <View className="flex-row flex-wrap gap-x-7 gap-y-2">
          {Object.entries(figures).map(([label, count]) => (
            <HeroFigure key={label} label={label} value={String(count)} />
          ))}
        </View>
      </HeroCard>
      {unchangedCount === table.rows.length && (
        <Notice look="good" text="Your collection already holds everything in this sheet." />
      )}
      {plan.refused.length > 0 && <Notice look="bad" text={describeRefused(plan)} />}
      {openQuestions(columns).map(({ about, places, ...question }) => (
        <QuestionCard
          key={about + places[0]}
          {...question}
          subject={listOf(places.map((at) => columns[at].header))}
          onAnswer={(answer) => flow.answer(places, answer)}
        />
      ))}
      {differing.length > 0 && (
        <KnownRowsCard plan={plan} chosen={choices.known} onChoose={flow.setKnown} />
      )}
      {added.length > 0 && (
        <Card title={added.length > SHOWN_SPECIMENS ? 'The first specimens' : 'As they will look'}>
          {added.slice(0, SHOWN_SPECIMENS).map((specimen) => (
            <IncomingSpecimen key={specimen.id} specimen={specimen} />
          ))}
        </Card>
      )}
      {remarks.length > 0 && <Notice look="info" text={remarks.join('\n\n')} />}
      <ColumnList sheet={sheet} flow={flow} />
    </>
  );
}
