import type { Register } from '../domain/records';
import { DEFAULT_SETTINGS, MAX_EXPIRY_DAYS, MIN_EXPIRY_DAYS } from '../domain/settings';
import { FULL_WEIGHT_AGE_DAYS, STALE_BAND_RANGES } from '../domain/staleScore';
import type { StaleBand, StaleScorePart } from '../domain/staleScore';
import { formatCount, formatList, formatNumber } from '../utils/format';
import { COMMON_TEXT } from './commonText';

const DEFAULT_EXPIRY_DAYS = DEFAULT_SETTINGS.defaultExpiryDays;

export const SETTINGS_TEXT = {
  title: 'Settings',
  noticeTitle: 'What FlagDocket doesn’t do',
  formatVersion: (version: string): string => `${COMMON_TEXT.appName} ${version}`,
} as const;

export const SCORE_FORMULA_TEXT = {
  title: 'Stale score',
  readOnly: 'Fixed',
  summary: `A flag’s score is the sum of these six parts, out of ${STALE_BAND_RANGES.stale.maxScore}. A removed flag always scores 0.`,
  partLabels: {
    age: `Age, rising over ${FULL_WEIGHT_AGE_DAYS} days`,
    expired: 'Past its expiry date',
    extremeRollout: 'Rollout at 0% or 100%',
    undecided: 'Permanent state undecided',
    untested: 'Fewer than 2 paths passing',
    unowned: COMMON_TEXT.noOwner,
  } satisfies Record<StaleScorePart, string>,
  formatWeight: (part: StaleScorePart, weight: number): string =>
    part === 'age' ? `up to +${weight}` : `+${weight}`,
  formatPartLabel: (label: string, weightText: string): string => `${label}: ${weightText} points`,
  formatBandRange: (band: StaleBand): string =>
    `${STALE_BAND_RANGES[band].minScore}–${STALE_BAND_RANGES[band].maxScore}`,
  formatBandLabel: (label: string, range: string): string => `${label}: ${range}`,
} as const;

export const EXPIRY_PERIOD_TEXT = {
  title: 'Default expiry period',
  explanation:
    'Sets the expiry date of flags that you add or import from now on. Existing flags keep theirs.',
  change: 'Change',
  changeLabel: 'Change the default expiry period',
  field: 'Days',
  fieldHint: `From ${MIN_EXPIRY_DAYS} to ${formatNumber(MAX_EXPIRY_DAYS)}, counted from a flag’s creation.`,
  save: 'Save',
  reset: 'Reset to defaults',
  resetHint: `Restores the ${DEFAULT_EXPIRY_DAYS}-day expiry period and nothing else, since the score’s weights are fixed.`,
  resetDone: `Restored the ${DEFAULT_EXPIRY_DAYS}-day expiry period`,
  formatPeriod: (dayCount: number): string => formatCount(dayCount, 'day'),
  formatSaved: (dayCount: number): string =>
    `New flags now expire after ${formatCount(dayCount, 'day')}`,
} as const;

export const BACKUP_TEXT = {
  title: 'Your data',
  location: 'Your register is stored on this device. FlagDocket never sends it anywhere.',
  deviceBackup:
    'An iPhone’s or iPad’s own device backup includes it. On Android, backup is off for this app.',
  advice:
    'To back it up, export a JSON file and keep it somewhere else. It always holds all flags and the log.',
  nothingToExport: 'There is nothing to export yet. You can restore a JSON export from before.',
  export: 'Export everything',
  restore: 'Restore from JSON',
} as const;

export const DELETE_ALL_TEXT = {
  title: 'Start over',
  summary: 'Erases the whole register and your settings from this device.',
  open: 'Delete all data',
  dialogTitle: 'Delete all data?',
  confirmationWord: 'DELETE',
  confirm: 'Delete all',
  consequence:
    'Your settings and the app’s copies of exported and picked files will be erased. This can’t be undone.',
  failed: 'Couldn’t delete your data. Nothing was deleted.',
  done: 'All data deleted',
  cacheRemains:
    'Your register was deleted, but copies of exported or picked files may still be on this device.',
  formatLoss: (register: Register): string => {
    const counts = Object.entries({
      flag: register.flags,
      link: register.dependencies,
      'test note': register.branchTests,
      decision: register.decisions,
      'import record': register.importJobs,
    })
      .filter(([, records]) => records.length > 0)
      .map(([noun, records]) => formatCount(records.length, noun));
    return counts.length > 0 ? `This deletes ${formatList(counts)}.` : 'Your register is empty.';
  },
} as const;
