import type { ReactNode } from 'react';

import { AppText } from '../../components/common/AppText';
import { DialogFrame } from '../../components/dialogs/DialogFrame';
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
  const form = useValidatedForm({
    initialValues: { killSwitchNote: corrections.killSwitchNote ?? '' },
    findErrors: ({ killSwitchNote }) =>
      toFieldErrors(validateSharedNote(killSwitchNote.trim(), today)),
    save: ({ killSwitchNote }) => {
      setCorrections({ killSwitchNote: killSwitchNote.trim() });
      onClose();
      return Promise.resolve();
    },
  });
  return (
    <DialogFrame
      title={IMPORT_PREVIEW_TEXT.noteTitle}
      onDismiss={onClose}
      primaryButton={{ label: IMPORT_PREVIEW_TEXT.useNote, onPress: form.submit }}
    >
      <AppText color="textSecondary">{IMPORT_PREVIEW_TEXT.noteMessage}</AppText>
      <TextField
        label={FLAG_FIELD_LABELS.killSwitchNote}
        {...form.bindField('killSwitchNote')}
        hint={FLAG_EDITOR_TEXT.killSwitchNoteHint}
        multiline
        autoFocus
      />
    </DialogFrame>
  );
}
