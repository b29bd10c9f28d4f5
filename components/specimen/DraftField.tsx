import { use, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import type { FieldProps } from '@/components/ui/Field';
import { InlineError } from '@/components/ui/InlineError';
import {
  BlockedSaveContext,
  useDraftField,
  useEditDraft,
  useFieldProblem,
} from '@/hooks/draftHooks';
import type { CheckedKey, TextKey } from '@/utils/collection/specimenRules';

export interface DraftFieldProps extends FieldProps {
  name: CheckedKey;
  onChangeText: (text: string) => void;
}

/** A field of the form. Its error waits while it is being typed in, until a Save is blocked. */
export function DraftField({ name, children, className, ...props }: DraftFieldProps): ReactElement {
  const frame = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);
  const found = useFieldProblem(name, frame);
  const hasSureFix = found?.fix && !found.otherFix;
  const problem = !isFocused || use(BlockedSaveContext) || hasSureFix ? found : undefined;
  const fixes = [problem?.fix, problem?.otherFix].flatMap((fix) =>
    fix ? { label: `Use ${fix}`, onPress: () => props.onChangeText(fix) } : [],
  );
  const handleFocusChange = (hasFocus: boolean): void => {
    setIsFocused(hasFocus);
    props.onFocusChange?.(hasFocus);
  };

  return (
    <View ref={frame} collapsable={false} className={className}>
      <Field {...props} isInvalid={problem !== undefined} onFocusChange={handleFocusChange}>
        {problem ? (
          <InlineError message={problem.message} fix={hasSureFix ? fixes[0] : undefined} />
        ) : (
          children
        )}
        {fixes.length > 1 && (
          <View className="-mt-2 flex-row flex-wrap gap-x-2">
            {fixes.map((fix) => (
              <Button key={fix.label} kind="fix" {...fix} />
            ))}
          </View>
        )}
      </Field>
    </View>
  );
}

export function DraftTextField({
  name,
  ...props
}: FieldProps & { name: TextKey | 'acquiredOn' }): ReactElement {
  const edit = useEditDraft();
  return (
    <DraftField
      {...props}
      name={name}
      value={useDraftField(name)}
      onChangeText={(text) => edit({ [name]: text })}
    />
  );
}
