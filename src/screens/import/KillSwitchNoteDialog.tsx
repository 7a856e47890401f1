import type { ReactNode } from 'react';

import { AppText } from '../../components/common/AppText';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { TextField } from '../../components/forms/TextField';
import { FLAG_EDITOR_TEXT, FLAG_FIELD_LABELS } from '../../constants/flagEditorText';
import { IMPORT_PREVIEW_TEXT } from '../../constants/importText';
import { toFieldErrors } from '../../constants/validationMessages';
import { useRegister } from '../../hooks/useStores';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { validateSharedNote } from '../../services/csv-import/correctionRules';
import { useImportPreview } from './useImportPreview';

export function KillSwitchNoteDialog({ onClose }: { onClose: () => void }): ReactNode {
  const today = useRegister((state) => state.today);
  const { corrections, setCorrections } = useImportPreview((state) => state);

  function applyNote(killSwitchNote: string | null): void {
    setCorrections({ killSwitchNote });
    onClose();
  }

  const form = useValidatedForm({
    initialValues: { killSwitchNote: corrections.killSwitchNote ?? '' },
    findErrors: ({ killSwitchNote }) =>
      toFieldErrors(validateSharedNote(killSwitchNote.trim(), today)),
    save: ({ killSwitchNote }) => {
      applyNote(killSwitchNote.trim());
      return Promise.resolve();
    },
  });
  return (
    <FormDialog
      title={IMPORT_PREVIEW_TEXT.noteTitle}
      onDismiss={onClose}
      submitLabel={IMPORT_PREVIEW_TEXT.useNote}
      form={form}
    >
      <AppText color="textSecondary">{IMPORT_PREVIEW_TEXT.noteMessage}</AppText>
      <TextField
        label={FLAG_FIELD_LABELS.killSwitchNote}
        {...form.bindField('killSwitchNote')}
        hint={FLAG_EDITOR_TEXT.killSwitchNoteHint}
        multiline
        autoFocus
        actions={
          corrections.killSwitchNote === null
            ? undefined
            : [{ label: IMPORT_PREVIEW_TEXT.removeNote, onPress: () => applyNote(null) }]
        }
      />
    </FormDialog>
  );
}
