import { useState } from 'react';
import type { ReactElement } from 'react';
import Pencil from 'lucide-react-native/icons/pencil';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { TextCard } from '@/components/ui/TextCard';
import { useAppDispatch } from '@/hooks/storeHooks';
import { changeSession } from '@/store/actions/sessionActions';
import type { Session } from '@/types/session';

import { SessionTextField } from './SessionTextField';

/** A saved session's note, and the way to change it and the label. */
export function SessionNotes({ session }: { session: Session }): ReactElement {
  const dispatch = useAppDispatch();
  const { label, note } = session;
  const [typed, setTyped] = useState<Pick<Session, 'label' | 'note'> | null>(null);

  const handleSave = (): void => {
    if (typed)
      void dispatch(changeSession(session, { label: typed.label.trim(), note: typed.note.trim() }));
    setTyped(null);
  };

  return (
    <>
      <TextCard title="Note" text={note} />
      <Button
        kind="link"
        icon={Pencil}
        label={label || note ? 'Edit label and note' : 'Add a label or note'}
        onPress={() => setTyped({ label, note })}
        className="-my-2 -ml-2 self-start"
      />
      {typed && (
        <Dialog
          title="Label and note"
          confirm={{ label: 'Save', onPress: handleSave }}
          onCancel={() => setTyped(null)}
        >
          {(['label', 'note'] as const).map((name) => (
            <SessionTextField
              key={name}
              name={name}
              value={typed[name]}
              onChangeText={(text) => setTyped({ ...typed, [name]: text })}
            />
          ))}
        </Dialog>
      )}
    </>
  );
}
