import type { FlagInput } from '../../domain/records';

export type FlagField = keyof FlagInput;

/** The documented heading of each field, then its synonyms. Templates use this column order. */
export const COLUMN_HEADINGS: Record<FlagField, [documented: string, ...synonyms: string[]]> = {
  key: ['key', 'flag key', 'feature key', 'feature flag key', 'toggle key'],
  name: ['name', 'flag name', 'feature name', 'display name'],
  ownerName: ['owner', 'owner name', 'flag owner', 'owned by'],
  rolloutPercent: [
    'rollout_percent',
    'rollout',
    'rollout percentage',
    'rollout pct',
    'percent',
    'percentage',
  ],
  currentValue: ['current_value', 'value', 'current state'],
  createdAt: [
    'created_at',
    'created',
    'created on',
    'created date',
    'creation date',
    'date created',
  ],
  expiresAt: [
    'expires_at',
    'expires',
    'expires on',
    'expiry',
    'expiry date',
    'expiration',
    'expiration date',
  ],
  isKillSwitch: ['is_kill_switch', 'kill switch'],
  tags: ['tags', 'tag', 'labels'],
  description: ['description', 'desc'],
  team: ['team', 'team name'],
  environment: ['environment', 'env'],
  permanentState: ['permanent_state', 'intended state', 'intended permanent state'],
  killSwitchNote: ['kill_switch_note', 'kill switch notes'],
};

export const FLAG_FIELDS = Object.keys(COLUMN_HEADINGS) as FlagField[];

/** Headings that may hold keys, names or numeric IDs. They mark a header row but map to no field. */
const AMBIGUOUS_KEY_HEADINGS = new Set([
  'flag',
  'feature',
  'featureflag',
  'toggle',
  'id',
  'flagid',
]);

const PUNCTUATION_PATTERN = /[\s\u200b-\u2015\u2060_.:*?%()-]+/g;

/** Drops case, spaces and punctuation, so that "Rollout (%)" equals "rollout". */
export function normalizeWords(text: string): string {
  return text.toLowerCase().replace(PUNCTUATION_PATTERN, '');
}

const FIELDS_BY_HEADING = new Map(
  FLAG_FIELDS.flatMap((field) =>
    COLUMN_HEADINGS[field].map((heading) => [normalizeWords(heading), field] as const),
  ),
);

export function findColumnField(heading: string): FlagField | undefined {
  return FIELDS_BY_HEADING.get(normalizeWords(heading));
}

/** More than every other heading together. */
export const KEY_HEADING_SCORE = 1000;

/** Rates how much `cells` resembles a header row. */
export function scoreHeaderRow(cells: string[]): number {
  return cells.reduce((score, cell) => {
    const heading = normalizeWords(cell);
    const field = FIELDS_BY_HEADING.get(heading);
    if (field === 'key') return score + KEY_HEADING_SCORE;
    return field || AMBIGUOUS_KEY_HEADINGS.has(heading) ? score + 1 : score;
  }, 0);
}

/** The letters that a spreadsheet shows for `columnIndex`: 0 is "A" and 26 is "AA". */
export function toColumnLetters(columnIndex: number): string {
  const prefix = columnIndex < 26 ? '' : toColumnLetters(Math.floor(columnIndex / 26) - 1);
  return prefix + String.fromCharCode(65 + (columnIndex % 26));
}
