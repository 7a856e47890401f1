/** Checks that parsed JSON has exactly the fields and types of a `JsonPacket`. */
import { isCalendarDate } from './calendarDate';
import { PACKET_SCHEMA_VERSION } from './packet';
import type { JsonPacket } from './packet';
import { findRecordDefect } from './packetDefect';
import type { FieldDefect, PacketDefect, RecordCollection } from './packetDefect';
import {
  BRANCH_PATHS,
  BRANCH_TEST_STATUSES,
  CURRENT_VALUES,
  DECIDER_ROLES,
  DECISION_TYPES,
  DEPENDENCY_KINDS,
  ENVIRONMENTS,
  LIFECYCLE_STATES,
  PERMANENT_STATES,
} from './records';
import type { BranchTest, Decision, Dependency, Flag } from './records';

export type JsonObject = Record<string, unknown>;
type ValueCheck = (value: unknown) => boolean;
type Shape<Item> = Record<keyof Item, ValueCheck>;

const TIME_PATTERN = /^T([01]\d|2[0-3]):[0-5]\d:[0-5]\d(\.\d{1,3})?Z$/;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function isString(value: unknown): value is string {
  return typeof value === 'string';
}

const isId: ValueCheck = (value) => isString(value) && value !== '';
const isDate: ValueCheck = (value) => isString(value) && isCalendarDate(value);
const isTimestamp: ValueCheck = (value) =>
  isString(value) && isCalendarDate(value.slice(0, 10)) && TIME_PATTERN.test(value.slice(10));

function allowNull(check: ValueCheck): ValueCheck {
  return (value) => value === null || check(value);
}

function allowValues(values: readonly unknown[]): ValueCheck {
  return (value) => values.includes(value);
}

function allowArray(checkItem: ValueCheck): ValueCheck {
  return (value) => Array.isArray(value) && value.every(checkItem);
}

const PACKET_SHAPE: Shape<JsonPacket> = {
  schemaVersion: allowValues([PACKET_SCHEMA_VERSION]),
  exportedAt: isTimestamp,
  flags: allowArray(isJsonObject),
  dependencies: allowArray(isJsonObject),
  branchTests: allowArray(isJsonObject),
  decisions: allowArray(isJsonObject),
};

const FLAG_SHAPE: Shape<Flag> = {
  id: isId,
  key: isString,
  name: isString,
  description: isString,
  ownerName: isString,
  team: allowNull(isString),
  tags: allowArray(isString),
  environment: allowValues(ENVIRONMENTS),
  rolloutPercent: Number.isInteger,
  currentValue: allowValues(CURRENT_VALUES),
  permanentState: allowValues(PERMANENT_STATES),
  lifecycle: allowValues(LIFECYCLE_STATES),
  createdAt: isDate,
  expiresAt: allowNull(isDate),
  isKillSwitch: allowValues([true, false]),
  killSwitchNote: allowNull(isString),
  cleanedUpAt: allowNull(isDate),
  updatedAt: isTimestamp,
};

const DEPENDENCY_SHAPE: Shape<Dependency> = {
  id: isId,
  fromFlagId: isId,
  toFlagId: isId,
  kind: allowValues(DEPENDENCY_KINDS),
  note: allowNull(isString),
};

const BRANCH_TEST_SHAPE: Shape<BranchTest> = {
  id: isId,
  flagId: isId,
  path: allowValues(BRANCH_PATHS),
  status: allowValues(BRANCH_TEST_STATUSES),
  note: allowNull(isString),
  updatedAt: isTimestamp,
};

const DECISION_SHAPE: Shape<Decision> = {
  id: isId,
  flagId: allowNull(isId),
  type: allowValues(DECISION_TYPES),
  rationale: isString,
  deciderRole: allowValues(DECIDER_ROLES),
  decidedAt: isDate,
};

function createShapeCheck(
  shape: Record<string, ValueCheck>,
): (record: JsonObject) => FieldDefect | undefined {
  const fields = Object.keys(shape);
  return (record) => {
    const field = fields.find((name) => !shape[name]?.(record[name]));
    if (field) return { field, code: field in record ? 'invalid_value' : 'missing_field' };
    const unknownField = Object.keys(record).find((name) => !fields.includes(name));
    return unknownField === undefined ? undefined : { field: unknownField, code: 'unknown_field' };
  };
}

export function findShapeDefect(packet: JsonObject): PacketDefect | undefined {
  const fieldDefect = createShapeCheck(PACKET_SHAPE)(packet);
  if (fieldDefect) return { code: 'invalid_field', location: null, fieldDefect };

  const records = packet as Record<RecordCollection, JsonObject[]>;
  return (
    findRecordDefect('flags', records.flags, createShapeCheck(FLAG_SHAPE)) ??
    findRecordDefect('dependencies', records.dependencies, createShapeCheck(DEPENDENCY_SHAPE)) ??
    findRecordDefect('branchTests', records.branchTests, createShapeCheck(BRANCH_TEST_SHAPE)) ??
    findRecordDefect('decisions', records.decisions, createShapeCheck(DECISION_SHAPE))
  );
}
