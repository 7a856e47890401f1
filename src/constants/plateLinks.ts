/** The plates that screens link to, under the question that each answers. */
export const PLATE_LINKS = {
  staleScore: { plateId: 92, label: 'How the score works' },
  dependencyCycle: { plateId: 43, label: 'Why cycles are refused' },
  killSwitchNote: { plateId: 21, label: 'What a kill-switch note needs' },
  branchTests: { plateId: 31, label: 'Why both paths need tests' },
  cleanupOrder: { plateId: 81, label: 'The safe order of removal' },
} as const;
