import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import type { ManMadeKind } from '@/types/mineral';
import { capitalize } from '@/utils/text/wording';

export function KindBadge({ kind }: { kind: ManMadeKind | null }): ReactElement | null {
  return kind && <Badge look="accent" label={capitalize(kind)} />;
}
