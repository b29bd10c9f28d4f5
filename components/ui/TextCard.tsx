import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';

interface TextCardProps {
  title: string;
  text: string | null;
}

/** A card of prose, left out when there is none. */
export function TextCard({ title, text }: TextCardProps): ReactElement | null {
  if (!text) return null;
  return (
    <Card title={title}>
      <AppText selectable>{text}</AppText>
    </Card>
  );
}
