import { findColumnField } from './csvColumns';
import type { FlagField } from './csvColumns';
import type { CsvTable, FileRefusal } from './importTypes';

export interface ColumnMapping {
  status: 'mapped';
  columnIndexes: Map<FlagField, number>;
  /** The columns that have an unknown heading, or values and no heading. */
  ignoredColumnIndexes: number[];
}

/** The column at `keyColumnIndex` holds the key, whatever the headings say. */
export function mapColumns(
  { header, rows }: CsvTable,
  keyColumnIndex: number | null,
): ColumnMapping | FileRefusal {
  const columnIndexes = new Map<FlagField, number>();
  const ignoredColumnIndexes: number[] = [];
  if (keyColumnIndex !== null) columnIndexes.set('key', keyColumnIndex);

  for (const [index, heading] of header.cells.entries()) {
    if (index === keyColumnIndex) continue;
    const field = findColumnField(heading);
    if (!field || (field === 'key' && keyColumnIndex !== null)) {
      if (heading || rows.some(({ cells }) => cells[index])) ignoredColumnIndexes.push(index);
      continue;
    }
    const firstIndex = columnIndexes.get(field);
    if (firstIndex !== undefined) {
      return {
        status: 'refused',
        code: 'duplicate_column',
        field,
        rowNumber: header.rowNumber,
        columnIndexes: [firstIndex, index],
      };
    }
    columnIndexes.set(field, index);
  }
  return { status: 'mapped', columnIndexes, ignoredColumnIndexes };
}
