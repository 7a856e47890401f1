import type { PermanentState } from '../domain/records';

export const FLAG_FIELD_LABELS = {
  key: 'Key',
  name: 'Name',
  description: 'Description',
  ownerName: 'Owner',
  team: 'Team',
  tags: 'Tags',
  environment: 'Environment',
  rolloutPercent: 'Rollout %',
  currentValue: 'Current value',
  permanentState: 'Permanent state',
  createdAt: 'Created',
  expiresAt: 'Expires',
  killSwitchNote: 'Kill-switch note',
} as const;

export const PERMANENT_STATE_HINTS: Record<PermanentState, string> = {
  undecided: 'Nobody has decided yet what stays in the end.',
  keep_on: 'The on path stays for good.',
  keep_off: 'The off path stays for good.',
  remove_flag: 'The flag goes, and the path that runs now stays.',
};

export const FLAG_EDITOR_TEXT = {
  newTitle: 'New flag',
  editTitle: 'Edit flag',
  save: 'Save flag',
  identityHeading: 'Identity',
  ownershipHeading: 'Ownership',
  stateHeading: 'Current state',
  planHeading: 'Plan',
  keyHint: 'Required. 2–64 lower-case letters, digits, _ . or -',
  useLowerCase: 'Use lower case',
  addTag: 'Add',
  tagHint: 'Separate several tags with commas.',
  expiryHint: 'Past this date the stale score rises.',
  clearExpiry: 'No expiry',
  killSwitchHint: 'Needs a note on when to use it',
  killSwitchNoteHint: 'When to use it, who may, and what happens then.',
  formatSetRollout: (rolloutPercent: number): string => `Set to ${rolloutPercent}`,
  formatSetValue: (valueLabel: string): string => `Make it ${valueLabel}`,
  formatUseOwner: (owner: string): string => `Use owner ${owner}`,
  formatAddTag: (tag: string): string => `Add tag ${tag}`,
  formatRemoveTag: (tag: string): string => `Remove tag ${tag}`,
} as const;
