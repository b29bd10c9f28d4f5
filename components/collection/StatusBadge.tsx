import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { STATUS_LABELS } from '@/constants/vocabulary';
import type { SpecimenStatus } from '@/types/specimen';

const LOOKS = { unknown: 'neutral', needs_testing: 'accent', identified: 'good' } as const;

export function StatusBadge({ status }: { status: SpecimenStatus }): ReactElement {
  return <Badge look={LOOKS[status]} label={STATUS_LABELS[status]} />;
}
