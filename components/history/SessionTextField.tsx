import type { ReactElement } from 'react';

import { Field } from '@/components/ui/Field';
import { InlineError } from '@/components/ui/InlineError';
import { SESSION_TEXT_LIMITS } from '@/constants/limits';
import { capitalize } from '@/utils/text/wording';

const PLACEHOLDERS = {
  label: 'Client or exercise',
  note: 'Spectroscope, Chelsea filter, inclusions',
};

interface SessionTextFieldProps {
  name: keyof typeof SESSION_TEXT_LIMITS;
  value: string;
  onChangeText: (text: string) => void;
}

export function SessionTextField({ name, ...input }: SessionTextFieldProps): ReactElement {
  const limit = SESSION_TEXT_LIMITS[name];
  return (
    <Field
      {...input}
      label={capitalize(name)}
      placeholder={PLACEHOLDERS[name]}
      multiline={name === 'note'}
      maxLength={limit}
    >
      {input.value.length >= limit && (
        <InlineError message={`A ${name} holds ${limit} characters. Any more are left out`} />
      )}
    </Field>
  );
}
