import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import type { RestoreQuestion } from '@/hooks/useRestore';
import { addsAnything, describeOffer, hasNewerEdits } from '@/utils/export/restoreWording';
import type { Statement } from '@/utils/export/restoreWording';

const FIRST_ITEMS = 5;
const MORE_ITEMS = 100;

function StatementText({ text, items = [] }: Statement): ReactElement {
  const [shown, setShown] = useState(FIRST_ITEMS);
  const more = Math.min(items.length - shown, MORE_ITEMS);
  return (
    <View className="gap-1.5">
      <AppText tone="quiet">{text}</AppText>
      {items.length > 0 && (
        <View className="gap-1.5 rounded-control bg-field p-3">
          {items.slice(0, shown).map((item) => (
            <AppText key={item} size="meta">
              {item}
            </AppText>
          ))}
          {more > 0 && (
            <Button
              kind="inkLink"
              label={`Show ${more} more`}
              onPress={() => setShown(shown + more)}
            />
          )}
        </View>
      )}
    </View>
  );
}

export function RestoreDialog({
  found,
  plan,
  source,
  confirm,
  cancel,
}: RestoreQuestion): ReactElement {
  const subject = source === 'safetyCopy' ? 'the safety copy' : 'this export';
  const [canAdd, canUpdate] = [addsAnything(plan), hasNewerEdits(plan)];
  const add = { label: canUpdate ? 'Only add' : 'Restore', onPress: () => confirm('add') };
  const update = { label: canAdd ? 'Add and update' : 'Update', onPress: () => confirm('update') };
  const [main, other] = [...(canUpdate ? [update] : []), ...(canAdd ? [add] : [])];
  return (
    <Dialog
      title={main ? `Restore ${subject}?` : 'Nothing to restore'}
      confirm={main}
      cancelLabel={main ? 'Cancel' : 'Close'}
      onCancel={cancel}
    >
      {describeOffer(found, plan, subject).map((statement) => (
        <StatementText key={statement.text} {...statement} />
      ))}
      {other && <Button kind="plain" {...other} className="-mb-2 mt-2" />}
    </Dialog>
  );
}
