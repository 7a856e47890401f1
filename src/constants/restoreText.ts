import { MAX_PACKET_BYTE_COUNT, PACKET_SCHEMA_VERSION } from '../domain/packet';
import type {
  FieldDefect,
  PacketDefect,
  RecordCollection,
  RecordLocation,
} from '../domain/packetDefect';
import {
  formatByteCount,
  formatCount,
  formatList,
  formatNumber,
  shortenInMiddle,
} from '../utils/format';
import { describeValidationError } from './validationMessages';

const MAX_LISTED_CYCLE_KEYS = 6;
const MAX_FIELD_NAME_LENGTH = 40;

const RECORD_NAMES: Record<RecordCollection, string> = {
  flags: 'Flag',
  dependencies: 'Link',
  branchTests: 'Test',
  decisions: 'Decision',
};

export const RESTORE_TEXT = {
  title: 'Restore',
  introTitle: 'Restore a JSON packet',
  introMessage:
    'Bring back the flags, links, tests and decisions that you exported. You see what the file holds before anything changes.',
  chooseFile: 'Choose JSON file',
  chooseAnotherFile: 'Choose another file',
  change: 'Change',
  changeFile: 'Change file',
  checking: 'Checking the file',
  readFailed: 'Couldn’t read the file.',
  refusedTitle: 'This file can’t be restored',
  unchanged: 'Nothing was changed.',
  checked: 'Every record in the file passed its checks.',
  packetHeading: 'In this packet',
  registerHeading: 'On this phone now',
  replacement:
    'Restoring replaces every flag, link, test and decision on this phone. Your settings stay.',
  restore: 'Restore packet',
  replace: 'Replace with this packet',
  confirmTitle: 'Replace your register?',
  confirmationWord: 'RESTORE',
  confirm: 'Replace',
  failed: 'Couldn’t restore the packet. Nothing was changed.',
  restoredTitle: 'Packet restored',
  openDashboard: 'Open the Dashboard',
  formatExportDate: (date: string): string => `Exported ${date}`,
  formatRestored: (flagCount: number, decisionCount: number): string =>
    `Your register now holds ${formatCount(flagCount, 'flag')} and ${formatCount(decisionCount, 'decision')}.`,
} as const;

/** The counts are of stored records that the packet lacks. */
export function describeLostRecords(flagCount: number, decisionCount: number): string {
  if (flagCount + decisionCount === 0) {
    return 'The packet has every flag and decision on this phone. Any edits since its export will be lost.';
  }
  const losses = [
    ...(flagCount > 0 ? [formatCount(flagCount, 'flag')] : []),
    ...(decisionCount > 0 ? [formatCount(decisionCount, 'decision')] : []),
  ];
  return `You will lose ${formatList(losses)} that the packet doesn’t have, and any edits since its export.`;
}

function describeFieldDefect(defect: FieldDefect): string {
  const field = `“${shortenInMiddle(defect.field, MAX_FIELD_NAME_LENGTH)}”`;
  switch (defect.code) {
    case 'missing_field':
      return `has no ${field} field.`;
    case 'unknown_field':
      return `has a field ${field} that FlagDocket doesn’t know.`;
    case 'invalid_value':
      return `has an invalid ${field}.`;
    case 'duplicate_value':
      return `has the same ${field} as an earlier one.`;
    case 'duplicate_link':
      return 'joins two flags that are already linked.';
    case 'duplicate_test':
      return 'covers the same flag and path as an earlier one.';
    case 'unknown_flag':
      return `has a ${field} that matches no flag in the file.`;
    case 'inconsistent_lifecycle':
      return 'is in a state that its rollout, permanent state or cleanup date rules out.';
    case 'rule_violation':
      return `has an invalid ${field}. ${describeValidationError(defect.violation)}`;
  }
}

function describeLocation(location: RecordLocation | null): string {
  if (!location) return 'The file';
  return `${RECORD_NAMES[location.collection]} ${formatNumber(location.index + 1)} in the file`;
}

export function describePacketDefect(defect: PacketDefect): string {
  switch (defect.code) {
    case 'truncated':
      return 'The file is cut short or damaged. Copy it again from where you saved it.';
    case 'not_utf8':
      return 'The file isn’t UTF-8 text, so it is cut short or not a JSON packet. A PDF can’t be restored.';
    case 'foreign':
      return 'The file isn’t a FlagDocket packet. Choose a JSON file that the app exported.';
    case 'too_large':
      return `The file is ${formatByteCount(defect.byteCount)}, and a packet is at most ${formatByteCount(MAX_PACKET_BYTE_COUNT)}.`;
    case 'newer_version':
      return `The packet is version ${defect.schemaVersion}, and this app reads version ${PACKET_SCHEMA_VERSION}. Update FlagDocket, then try again.`;
    case 'cycle':
      return `These flags require each other in a cycle: ${formatList(defect.cycleKeys, MAX_LISTED_CYCLE_KEYS)}.`;
    case 'invalid_field':
      return `${describeLocation(defect.location)} ${describeFieldDefect(defect.fieldDefect)}`;
  }
}
