import { describeRowProblems } from '../../constants/importMessages';
import { buildFlag } from '../../domain/flagRules';
import type { Flag, Timestamp } from '../../domain/records';
import { commitChange } from '../commitChange';
import type { ServiceContext } from '../serviceContext';
import type { ImportPreview, ImportRow, ImportSummary, NewRow, UpdateRow } from './importTypes';
import { previewCsvContent } from './previewImport';

/** The flag that `row` leaves in the register. `createId` is called only for a new flag. */
export function buildImportedFlag(
  row: NewRow | UpdateRow,
  createId: () => string,
  now: Timestamp,
): Flag {
  if (row.status === 'update') return buildFlag(row.input, row.storedFlag, now);
  return buildFlag(row.input, { id: createId(), lifecycle: 'proposed' }, now);
}

function needsWrite(row: ImportRow): row is NewRow | UpdateRow {
  return row.status === 'new' || (row.status === 'update' && row.changedFields.length > 0);
}

function summarizeImport(
  { rows, rowCounts }: ImportPreview,
  { id, fileName, createdAt }: { id: string; fileName: string; createdAt: Timestamp },
): ImportSummary {
  const failedRows = rows.filter((row) => row.status === 'error');
  const rowsImported = rowCounts.new + rowCounts.update;
  return {
    job: {
      id,
      fileName,
      rowsTotal: rows.length,
      rowsImported,
      rowsFailed: failedRows.length,
      errors: failedRows.map((row) => ({
        row: row.rowNumber,
        reason: describeRowProblems(row.problems),
      })),
      createdAt,
    },
    newCount: rowCounts.new,
    updatedCount: rowCounts.update,
    unchangedCount: rowsImported - rows.filter(needsWrite).length,
    failedRows,
  };
}

/**
 * Writes the valid rows of `preview` and an ImportJob in one transaction. The rows are marked
 * again if the register has changed since `preview` was built.
 */
export async function commitImport(
  context: ServiceContext,
  fileName: string,
  { table, corrections }: ImportPreview,
): Promise<ImportSummary> {
  const { createId } = context.platform;
  let summary: ImportSummary | undefined;
  await commitChange(context, (state, now) => {
    const preview = previewCsvContent(table, state, corrections);
    if (preview.status !== 'ready') throw new Error(`Preview has status ${preview.status}`);
    summary = summarizeImport(preview, { id: createId(), fileName, createdAt: now });
    const flags = preview.rows
      .filter(needsWrite)
      .map((row) => buildImportedFlag(row, createId, now));
    return { flags, importJobs: [summary.job] };
  });
  if (!summary) throw new Error('commitChange resolved without calling buildChange');
  return summary;
}
