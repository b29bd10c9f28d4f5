import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { ColumnDialog } from '@/components/spreadsheet/ColumnDialog';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Tappable } from '@/components/ui/Tappable';
import { PALETTE } from '@/constants/tokens';
import { useFirstRowsFirst } from '@/hooks/useFirstRowsFirst';
import type { OpenSheet, SheetImport } from '@/hooks/useSheetImport';
import { destinationOf, shortened } from '@/utils/spreadsheet/importWording';
import { sampleCells } from '@/utils/spreadsheet/parseTable';

interface ColumnListProps {
  sheet: OpenSheet;
  flow: SheetImport;
}

const FILLS_NO_FIELD = ['extra', 'skip', 'reading', 'id'];

/** Which column goes where. A column with no cells has nothing to decide, and is not listed. */
export function ColumnList({ sheet: { table, columns }, flow }: ColumnListProps): ReactElement {
  const [edited, setEdited] = useState<number | null>(null);
  const samples = useMemo(
    () => table.headers.map((_, at) => sampleCells(table, at, 3).map(shortened)),
    [table],
  );
  const filled = useFirstRowsFirst(samples.flatMap((cells, at) => (cells.length > 0 ? at : [])));

  const renderColumn = (at: number): ReactElement => {
    const { header, field } = columns[at];
    const destination = destinationOf(columns[at]);
    return (
      <Tappable
        key={at}
        role="button"
        aria-label={`Column ${header}: ${destination}. For example ${samples[at][0]}`}
        onPress={() => setEdited(at)}
        className="min-h-14 flex-row items-center gap-1 border-t border-line py-2 active:opacity-60"
      >
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <View className="min-w-0 grow basis-20">
            <AppText weight="semi" numberOfLines={2}>
              {header}
            </AppText>
            <AppText size="meta" tone="quiet" numberOfLines={1}>
              {samples[at][0]}
            </AppText>
          </View>
          <View className="max-w-full">
            <Badge
              label={destination}
              look={FILLS_NO_FIELD.includes(field) ? 'neutral' : 'accent'}
            />
          </View>
        </View>
        <ChevronRight size={18} color={PALETTE.edge} />
      </Tappable>
    );
  };

  return (
    <Card title="Columns">
      <View className="-mb-2">{filled.map(renderColumn)}</View>
      {edited !== null && (
        <ColumnDialog
          columns={columns}
          at={edited}
          samples={samples[edited]}
          flow={flow}
          onClose={() => setEdited(null)}
        />
      )}
    </Card>
  );
}
