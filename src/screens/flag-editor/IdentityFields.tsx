import type { ReactNode } from 'react';

import { SectionHeading } from '../../components/common/SectionHeading';
import { TextField } from '../../components/forms/TextField';
import { FLAG_EDITOR_TEXT, FLAG_FIELD_LABELS } from '../../constants/flagEditorText';
import type { FormFields } from '../../hooks/useValidatedForm';
import type { FlagFormValues } from './flagFormValues';

export function IdentityFields({ form }: { form: FormFields<FlagFormValues> }): ReactNode {
  const lowerCaseKey = form.values.key.toLowerCase();
  const canLowerCase = form.getError('key') !== undefined && lowerCaseKey !== form.values.key;
  const lowerCaseAction = {
    label: FLAG_EDITOR_TEXT.useLowerCase,
    onPress: () => form.setValues({ key: lowerCaseKey }),
  };
  return (
    <>
      <SectionHeading title={FLAG_EDITOR_TEXT.identityHeading} />
      <TextField
        label={FLAG_FIELD_LABELS.key}
        {...form.bindField('key')}
        hint={FLAG_EDITOR_TEXT.keyHint}
        actions={canLowerCase ? [lowerCaseAction] : undefined}
        autoCapitalize="none"
        autoCorrect={false}
        isMonospace
      />
      <TextField label={FLAG_FIELD_LABELS.name} {...form.bindField('name')} />
      <TextField
        label={FLAG_FIELD_LABELS.description}
        {...form.bindField('description')}
        multiline
      />
    </>
  );
}
