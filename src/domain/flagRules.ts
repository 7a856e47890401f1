import { addDays } from './calendarDate';
import type { CalendarDate } from './calendarDate';
import { deriveLifecycle, validateFlagIsActive } from './lifecycle';
import type { Flag, FlagInput, Timestamp } from './records';
import { validateRollout } from './rollout';
import { MAX_NOTE_LENGTH, countCharacters, trimToNull, validateLength } from './text';
import type { ValidationError } from './validationError';

const KEY_PATTERN = /^[a-z0-9_.-]{2,64}$/;
const MAX_NAME_LENGTH = 120;
const MAX_LABEL_LENGTH = 80;
const MAX_TAG_COUNT = 50;
const MIN_KILL_SWITCH_NOTE_LENGTH = 10;

export function createDefaultFlagInput(
  createdAt: CalendarDate,
  defaultExpiryDays: number,
): FlagInput {
  return {
    key: '',
    name: '',
    description: '',
    ownerName: '',
    team: null,
    tags: [],
    environment: 'prod',
    rolloutPercent: 0,
    currentValue: 'off',
    permanentState: 'undecided',
    createdAt,
    expiresAt: addDays(createdAt, defaultExpiryDays),
    isKillSwitch: false,
    killSwitchNote: null,
  };
}

/** Trims `tags` and drops blanks and repeats in any case, keeping the first spelling. */
export function normalizeTags(tags: string[]): string[] {
  const tagsByLowerCase = new Map<string, string>();
  for (const untrimmedTag of tags) {
    const tag = untrimmedTag.trim();
    const lowerCaseTag = tag.toLowerCase();
    if (tag !== '' && !tagsByLowerCase.has(lowerCaseTag)) tagsByLowerCase.set(lowerCaseTag, tag);
  }
  return Array.from(tagsByLowerCase.values());
}

export function normalizeFlagInput(input: FlagInput): FlagInput {
  return {
    ...input,
    key: input.key.trim(),
    name: input.name.trim(),
    description: input.description.trim(),
    ownerName: input.ownerName.trim(),
    team: trimToNull(input.team),
    tags: normalizeTags(input.tags),
    killSwitchNote: trimToNull(input.killSwitchNote),
  };
}

function validateKey(key: string): ValidationError[] {
  if (KEY_PATTERN.test(key)) return [];
  if (key === '') return [{ field: 'key', code: 'key_required' }];
  const code = KEY_PATTERN.test(key.toLowerCase()) ? 'key_has_capitals' : 'key_malformed';
  return [{ field: 'key', code }];
}

function validateTags(tags: string[]): ValidationError[] {
  if (tags.length > MAX_TAG_COUNT) {
    return [{ field: 'tags', code: 'too_many_tags', maxCount: MAX_TAG_COUNT }];
  }
  return tags.flatMap((tag) => validateLength('tags', tag, MAX_LABEL_LENGTH));
}

export function validateExpiry({
  createdAt,
  expiresAt,
}: Pick<FlagInput, 'createdAt' | 'expiresAt'>): ValidationError[] {
  if (expiresAt === null || expiresAt >= createdAt) return [];
  return [{ field: 'expiresAt', code: 'date_before_creation', date: expiresAt, createdAt }];
}

function validateKillSwitchNote({ isKillSwitch, killSwitchNote }: FlagInput): ValidationError[] {
  const minLength = MIN_KILL_SWITCH_NOTE_LENGTH;
  if (isKillSwitch && countCharacters(killSwitchNote ?? '') < minLength) {
    return [{ field: 'killSwitchNote', code: 'kill_switch_note_too_short', minLength }];
  }
  return validateLength('killSwitchNote', killSwitchNote, MAX_NOTE_LENGTH);
}

/** Checks what holds for every stored flag, whatever the date. `input` must be normalised. */
export function validateFlagFields(input: FlagInput): ValidationError[] {
  return validateKey(input.key).concat(
    validateLength('name', input.name, MAX_NAME_LENGTH),
    validateLength('description', input.description, MAX_NOTE_LENGTH),
    validateLength('ownerName', input.ownerName, MAX_LABEL_LENGTH),
    validateLength('team', input.team, MAX_LABEL_LENGTH),
    validateTags(input.tags),
    validateRollout(input.rolloutPercent, input.currentValue),
    validateExpiry(input),
    validateKillSwitchNote(input),
  );
}

export interface FlagValidationContext {
  today: CalendarDate;
  /** The flag being changed, or `undefined` for a new one. */
  storedFlag: Flag | undefined;
  flagsByKey: ReadonlyMap<string, Flag>;
}

/** Checks a new or changed flag. `input` must be normalised. */
export function validateFlag(
  input: FlagInput,
  { today, storedFlag, flagsByKey }: FlagValidationContext,
): ValidationError[] {
  const errors = storedFlag ? validateFlagIsActive(storedFlag, 'key') : [];
  if (input.key !== storedFlag?.key && flagsByKey.has(input.key)) {
    errors.push({ field: 'key', code: 'key_duplicate', key: input.key });
  }
  // A stored creation date stays valid when the clock or the time zone moves back past it.
  if (input.createdAt > today && input.createdAt !== storedFlag?.createdAt) {
    errors.push({ field: 'createdAt', code: 'date_in_future' });
  }
  return errors.concat(validateFlagFields(input));
}

/** Completes a valid `input` with the fields that the app derives. */
export function buildFlag(
  input: FlagInput,
  base: Pick<Flag, 'id' | 'lifecycle'>,
  updatedAt: Timestamp,
): Flag {
  return {
    id: base.id,
    key: input.key,
    name: input.name,
    description: input.description,
    ownerName: input.ownerName,
    team: input.team,
    tags: input.tags,
    environment: input.environment,
    rolloutPercent: input.rolloutPercent,
    currentValue: input.currentValue,
    permanentState: input.permanentState,
    lifecycle: deriveLifecycle(base.lifecycle, input),
    createdAt: input.createdAt,
    expiresAt: input.expiresAt,
    isKillSwitch: input.isKillSwitch,
    killSwitchNote: input.killSwitchNote,
    cleanedUpAt: null,
    updatedAt,
  };
}
