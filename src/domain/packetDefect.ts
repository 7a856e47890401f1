import type { RegisterRecords } from './records';
import type { ValidationError } from './validationError';

export type RecordCollection = keyof RegisterRecords;

/** What is wrong with one field of a record, or of the packet itself. */
export type FieldDefect = { field: string } & (
  | { code: 'missing_field' | 'unknown_field' | 'invalid_value' }
  | { code: 'duplicate_value' | 'duplicate_link' | 'duplicate_test' | 'unknown_flag' }
  | { code: 'inconsistent_lifecycle' }
  | { code: 'rule_violation'; violation: ValidationError }
);

export interface RecordLocation {
  collection: RecordCollection;
  index: number;
}

/** Why a file cannot be restored. `location` is `null` for a top-level field. */
export type PacketDefect =
  | { code: 'truncated' | 'foreign' | 'not_utf8' }
  | { code: 'too_large'; byteCount: number }
  | { code: 'newer_version'; schemaVersion: number }
  | { code: 'cycle'; cycleKeys: string[] }
  | { code: 'invalid_field'; location: RecordLocation | null; fieldDefect: FieldDefect };

/** Returns the first defect that `findDefect` finds in `records`, with its location. */
export function findRecordDefect<Item>(
  collection: RecordCollection,
  records: Item[],
  findDefect: (record: Item) => FieldDefect | undefined,
): PacketDefect | undefined {
  for (const [index, record] of records.entries()) {
    const fieldDefect = findDefect(record);
    if (fieldDefect) return { code: 'invalid_field', location: { collection, index }, fieldDefect };
  }
  return undefined;
}
