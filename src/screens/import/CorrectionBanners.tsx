import { useMemo, useState } from 'react';
import type { ReactNode } from 'react';

import { MessageBanner } from '../../components/common/MessageBanner';
import { FLAG_EDITOR_TEXT } from '../../constants/flagEditorText';
import { quoteCellText } from '../../constants/importMessages';
import { describeColumn, describeDateReading } from '../../constants/importRowText';
import { IMPORT_PREVIEW_TEXT, IMPORT_TEXT } from '../../constants/importText';
import { countCorrectableRows } from '../../services/csv-import/correctionRules';
import type { ImportPreview } from '../../services/csv-import/importTypes';
import { KillSwitchNoteDialog } from './KillSwitchNoteDialog';
import { useImportPreview } from './useImportPreview';

/** Offers each correction that would help, and shows each one in force with a way to change it. */
export function CorrectionBanners({ preview }: { preview: ImportPreview }): ReactNode {
  const { rows, table, corrections, dateReading } = preview;
  const setCorrections = useImportPreview((state) => state.setCorrections);
  const [isNoteDialogOpen, setIsNoteDialogOpen] = useState(false);
  const { capitalKeyCount, missingNoteCount } = useMemo(() => countCorrectableRows(rows), [rows]);
  const openNoteDialog = (): void => setIsNoteDialogOpen(true);
  return (
    <>
      {capitalKeyCount > 0 && (
        <MessageBanner
          tone="warning"
          icon="auto-fix"
          message={IMPORT_PREVIEW_TEXT.formatCapitalKeys(capitalKeyCount)}
          action={{
            label: FLAG_EDITOR_TEXT.useLowerCase,
            onPress: () => setCorrections({ usesLowerCaseKeys: true }),
          }}
        />
      )}
      {corrections.usesLowerCaseKeys && (
        <MessageBanner
          tone="primary"
          icon="check"
          message={IMPORT_PREVIEW_TEXT.lowerCaseApplied}
          action={{
            label: IMPORT_PREVIEW_TEXT.undo,
            accessibleLabel: IMPORT_PREVIEW_TEXT.undoLowerCase,
            onPress: () => setCorrections({ usesLowerCaseKeys: false }),
          }}
        />
      )}
      {missingNoteCount > 0 && (
        <MessageBanner
          tone="warning"
          icon="power"
          message={IMPORT_PREVIEW_TEXT.formatMissingNotes(missingNoteCount)}
          action={{ label: IMPORT_PREVIEW_TEXT.addNote, onPress: openNoteDialog }}
        />
      )}
      {corrections.killSwitchNote !== null && (
        <MessageBanner
          tone="primary"
          icon="check"
          message={IMPORT_PREVIEW_TEXT.formatNoteApplied(quoteCellText(corrections.killSwitchNote))}
          action={{ label: IMPORT_PREVIEW_TEXT.editNote, onPress: openNoteDialog }}
        />
      )}
      {corrections.keyColumnIndex !== null && (
        <MessageBanner
          tone="primary"
          icon="check"
          message={IMPORT_PREVIEW_TEXT.formatKeyColumn(
            describeColumn(table.header, corrections.keyColumnIndex),
          )}
          action={{
            label: IMPORT_TEXT.change,
            accessibleLabel: IMPORT_PREVIEW_TEXT.changeKeyColumn,
            onPress: () => setCorrections({ keyColumnIndex: null }),
          }}
        />
      )}
      {dateReading && corrections.dateOrder !== null && (
        <MessageBanner
          tone="primary"
          icon="check"
          message={describeDateReading(dateReading.example, dateReading.order)}
          action={{
            label: IMPORT_TEXT.change,
            accessibleLabel: IMPORT_PREVIEW_TEXT.changeDateOrder,
            onPress: () => setCorrections({ dateOrder: null }),
          }}
        />
      )}
      {isNoteDialogOpen && <KillSwitchNoteDialog onClose={() => setIsNoteDialogOpen(false)} />}
    </>
  );
}
