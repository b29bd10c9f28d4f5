import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FactGrid } from '@/components/ui/FactGrid';
import { GemDrawing } from '@/components/ui/GemDrawing';
import { TextCard } from '@/components/ui/TextCard';
import { PARAM_KEYS, PARAM_RULES } from '@/constants/readings';
import { useDecimal } from '@/hooks/storeHooks';
import type { Mineral } from '@/types/mineral';
import { manMadeKind } from '@/utils/library/titles';
import { formatNumber } from '@/utils/numbers/formatNumber';
import { benchFacts } from '@/utils/readings/benchFacts';
import { formatSpan } from '@/utils/readings/formatReading';
import { mineralSpan } from '@/utils/readings/spans';
import { capitalize } from '@/utils/text/wording';

const SIGNS = { positive: ' (+)', negative: ' (−)', either: ' (+/−)' };

export function MineralProfile({ mineral }: { mineral: Mineral }): ReactElement {
  const decimal = useDecimal();
  const { opticCharacter, opticSign } = mineral;
  const facts = [
    ...PARAM_KEYS.map((key) => ({
      label: PARAM_RULES[key].name,
      value:
        mineral.isRiUnmeasurable && key !== 'sg'
          ? 'Not measurable'
          : formatSpan(key, mineralSpan(mineral, key), decimal),
    })),
    {
      label: 'Optic character',
      value: capitalize(opticCharacter) + (opticSign ? SIGNS[opticSign] : ''),
    },
    { label: 'Crystal system', value: capitalize(mineral.crystalSystem) },
    { label: 'Hardness (Mohs)', value: formatNumber(mineral.hardness, decimal, 0, 2) },
    {
      label: 'This entry describes',
      value: `${capitalize(manMadeKind(mineral) ?? 'natural')} material`,
    },
  ];

  return (
    <>
      <FactGrid title="Properties" pill={mineral.isAggregate ? 'Aggregate' : null} facts={facts} />
      <TextCard title="Notes" text={mineral.notes} />
      <Card title="More tests">
        {benchFacts(mineral).map(({ label, value }) => (
          <View key={label} accessible>
            <AppText size="meta" tone="quiet">
              {label}
            </AppText>
            <AppText weight="semi">{value}</AppText>
          </View>
        ))}
      </Card>
      <Card title="Colors">
        <View className="flex-row flex-wrap gap-y-3">
          {mineral.colors.map((color) => (
            <View key={color} className="min-w-[25%] items-center gap-1 px-1">
              <GemDrawing mineralId={mineral.id} color={color} size={40} />
              <AppText size="meta">{capitalize(color)}</AppText>
            </View>
          ))}
        </View>
      </Card>
      <TextCard title="Varieties and trade names" text={mineral.variety} />
    </>
  );
}
