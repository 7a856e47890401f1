import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import type { NavigationAction } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import type { ReactNode } from 'react';

import type { SubmissionState } from '../../hooks/useValidatedForm';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ActionButton } from '../common/ActionButton';
import { ScreenLayout } from '../common/ScreenLayout';
import { DialogFrame } from '../dialogs/DialogFrame';
import { getDiscardDialogProps } from '../dialogs/discardDialogProps';
import { FormScrollColumn } from './FormScrollColumn';

interface FormScreenProps {
  title: string;
  submitLabel: string;
  form: SubmissionState;
  /** Leaves the screen once the form is saved. Defaults to going back. */
  onSaved?: () => void;
  /** Shown above the submit button. */
  footerNote?: ReactNode;
  children: ReactNode;
}

/** A form with its submit button. Leaving with unsaved changes asks first. */
export function FormScreen({
  title,
  submitLabel,
  form,
  onSaved,
  footerNote,
  children,
}: FormScreenProps): ReactNode {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(form.isDirty && !form.isSaved, ({ data }) => setBlockedAction(data.action));

  // An effect, so that the guard above is already lifted when the screen leaves. It waits for the
  // focus because Retry can save from under another screen, which leaving would close instead.
  const shouldLeave = useIsFocused() && form.isSaved;
  const leaveScreen = useEffectEvent(() => (onSaved ? onSaved() : navigation.goBack()));
  useEffect(() => {
    if (shouldLeave) leaveScreen();
  }, [shouldLeave]);

  function discardChanges(action: NavigationAction): void {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  return (
    <ScreenLayout
      title={title}
      footer={
        <>
          {footerNote}
          <ActionButton label={submitLabel} onPress={form.submit} isPending={form.isSaving} />
        </>
      }
    >
      <FormScrollColumn rejectedSubmitCount={form.rejectedSubmitCount}>{children}</FormScrollColumn>
      {blockedAction && (
        <DialogFrame
          {...getDiscardDialogProps(
            () => discardChanges(blockedAction),
            () => setBlockedAction(null),
          )}
        />
      )}
    </ScreenLayout>
  );
}
