import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TYPED_CONFIRMATION_TEXT } from '../../constants/exportText';
import { hasRecords } from '../../domain/packet';
import { useFullExport } from '../../hooks/useFullExport';
import { useRegister } from '../../hooks/useStores';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { layoutStyles } from '../../theme/layoutStyles';
import { ActionButton } from '../common/ActionButton';
import { FooterNote } from '../common/FooterNote';
import { TextField } from '../forms/TextField';
import { DialogFrame } from './DialogFrame';

interface TypedConfirmationDialogProps {
  title: string;
  /** Accepted in any case. */
  confirmationWord: string;
  confirmLabel: string;
  /** Shown in a toast, with Retry, if `onConfirm` rejects. */
  failureMessage: string;
  /** The parent closes the dialog once this has succeeded. */
  onConfirm: () => Promise<unknown>;
  onDismiss: () => void;
  /** What will be lost. */
  children: ReactNode;
}

/** Guards an action that destroys stored records, and offers to export them first. */
export function TypedConfirmationDialog(props: TypedConfirmationDialogProps): ReactNode {
  const { confirmationWord } = props;
  const canExport = useRegister(hasRecords);
  const fullExport = useFullExport();
  const form = useValidatedForm({
    initialValues: { typedWord: '' },
    findErrors: ({ typedWord }) =>
      typedWord.trim().toLowerCase() === confirmationWord.toLowerCase()
        ? []
        : [
            {
              field: 'typedWord',
              message: TYPED_CONFIRMATION_TEXT.formatMismatch(confirmationWord),
            },
          ],
    save: props.onConfirm,
    failureMessage: props.failureMessage,
  });

  return (
    <DialogFrame
      title={props.title}
      onDismiss={props.onDismiss}
      primaryButton={{
        label: props.confirmLabel,
        variant: 'danger',
        onPress: form.submit,
        isPending: form.isSaving,
        isDisabled: fullExport.isPending,
      }}
    >
      {props.children}
      {canExport && (
        <View style={layoutStyles.stack}>
          <ActionButton
            variant="secondary"
            icon="export-variant"
            label={TYPED_CONFIRMATION_TEXT.exportFirst}
            onPress={fullExport.run}
            isPending={fullExport.isPending}
            isDisabled={form.isSaving}
          />
          <FooterNote text={TYPED_CONFIRMATION_TEXT.exportHint} />
        </View>
      )}
      <TextField
        label={TYPED_CONFIRMATION_TEXT.formatPrompt(confirmationWord)}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        {...form.bindField('typedWord')}
      />
    </DialogFrame>
  );
}
