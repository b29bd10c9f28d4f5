import { memo } from 'react';
import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { GemDrawing } from '@/components/ui/GemDrawing';
import { KindBadge } from '@/components/ui/KindBadge';
import { ListRow } from '@/components/ui/ListRow';
import { useDecimal } from '@/hooks/storeHooks';
import { candidateTitle, manMadeKind } from '@/utils/library/titles';
import { colorsOfVariety } from '@/utils/library/varieties';
import { formatRange } from '@/utils/readings/formatReading';
import { mineralSpan } from '@/utils/readings/spans';
import { isSameName } from '@/utils/reference/nameIndex';
import type { MineralName } from '@/utils/reference/nameIndex';
import { foldText } from '@/utils/text/foldText';
import { capitalize, dotted } from '@/utils/text/wording';

interface MineralRowProps {
  item: MineralName;
  onPress: (item: MineralName) => void;
  /** Titles the row "Ruby" rather than "Corundum, ruby". */
  leadsWithVariety?: boolean;
}

/** Each search makes its hits anew, though most rows stay as they are. */
function isSameRow(
  { item, ...rest }: MineralRowProps,
  { item: other, ...others }: MineralRowProps,
): boolean {
  return isSameName(item, other) && shallowEqual(rest, others);
}

export const MineralRow = memo(function MineralRow({
  item,
  onPress,
  leadsWithVariety = false,
}: MineralRowProps): ReactElement {
  const { mineral, variety, otherName, color } = item;
  const ri = formatRange('ri', mineralSpan(mineral, 'ri'), useDecimal());
  const varietyTitle = leadsWithVariety ? variety : null;
  const alias = otherName && !foldText(mineral.name).includes(foldText(otherName)) && otherName;
  return (
    <ListRow
      title={varietyTitle ?? candidateTitle({ name: mineral.name, variety })}
      detail={dotted([
        varietyTitle && mineral.name,
        alias,
        `RI ${ri}`,
        capitalize(mineral.crystalSystem),
      ])}
      picture={
        <GemDrawing
          mineralId={mineral.id}
          color={
            color ??
            colorsOfVariety(mineral, variety ?? otherName ?? '')[0] ??
            mineral.typicalColors[0]
          }
          size={40}
        />
      }
      badge={<KindBadge kind={manMadeKind(mineral)} />}
      onPress={() => onPress(item)}
    />
  );
}, isSameRow);
