import { memo } from 'react';
import type { ReactElement } from 'react';

import { GemDrawing } from '@/components/ui/GemDrawing';
import { KindBadge } from '@/components/ui/KindBadge';
import { ListRow } from '@/components/ui/ListRow';
import { useDecimal } from '@/hooks/storeHooks';
import { pickedIdentity } from '@/utils/collection/identity';
import { candidateTitle, manMadeKind } from '@/utils/library/titles';
import { formatSpan } from '@/utils/readings/formatReading';
import { mineralSpan } from '@/utils/readings/spans';
import type { MineralName } from '@/utils/reference/nameIndex';
import { capitalize, dotted } from '@/utils/text/wording';

interface MineralRowProps {
  item: MineralName;
  onPress: (item: MineralName) => void;
  /** Titles the row "Ruby" rather than "Corundum, ruby". */
  leadsWithVariety?: boolean;
}

export const MineralRow = memo(function MineralRow({
  item,
  onPress,
  leadsWithVariety = false,
}: MineralRowProps): ReactElement {
  const { mineral, variety } = item;
  const ri = formatSpan('ri', mineralSpan(mineral, 'ri'), useDecimal());
  const varietyTitle = leadsWithVariety ? variety : null;
  return (
    <ListRow
      title={varietyTitle ?? candidateTitle({ name: mineral.name, variety })}
      detail={dotted([varietyTitle && mineral.name, `RI ${ri}`, capitalize(mineral.crystalSystem)])}
      picture={
        <GemDrawing
          mineralId={mineral.id}
          color={pickedIdentity(mineral, variety, null).color}
          size={40}
        />
      }
      badge={<KindBadge kind={manMadeKind(mineral)} />}
      onPress={() => onPress(item)}
    />
  );
});
