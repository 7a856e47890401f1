import { useState } from 'react';
import type { ReactNode } from 'react';

import type { SubmissionState } from '../../hooks/useValidatedForm';
import { DialogFrame } from './DialogFrame';
import { getDiscardDialogProps } from './discardDialogProps';

interface FormDialogProps {
  title: string;
  submitLabel: string;
  form: SubmissionState;
  onDismiss: () => void;
  children: ReactNode;
}

/** A form in a dialog. Dismissing it with unsaved changes asks first, in the same native dialog. */
export function FormDialog({
  title,
  submitLabel,
  form,
  onDismiss,
  children,
}: FormDialogProps): ReactNode {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  if (isConfirmingDiscard) {
    return (
      <DialogFrame {...getDiscardDialogProps(onDismiss, () => setIsConfirmingDiscard(false))} />
    );
  }
  return (
    <DialogFrame
      title={title}
      onDismiss={form.isDirty ? () => setIsConfirmingDiscard(true) : onDismiss}
      primaryButton={{ label: submitLabel, onPress: form.submit, isPending: form.isSaving }}
    >
      {children}
    </DialogFrame>
  );
}
