import type { RecommendedAction } from '../domain/recommendedAction';
import { formatNumber } from '../utils/format';

export const NEXT_STEP_BUTTON_LABELS: Record<Exclude<RecommendedAction, 'none'>, string> = {
  review_permanent_flag: 'Record the review',
  finish_cleanup: 'Record the cleanup',
  decide_permanent_state: 'Decide now',
  resolve_expiry: 'Extend or schedule',
  name_owner: 'Add an owner',
  test_on_path: 'Record the test',
  test_off_path: 'Record the test',
};

export const FLAG_DETAIL_TEXT = {
  title: 'Flag',
  edit: 'Edit flag',
  delete: 'Delete this flag',
  changeState: 'Change state',
  restore: 'Restore flag',
  addLink: 'Add link',
  tabs: 'Sections',
  tabLabels: { overview: 'Overview', dependencies: 'Dependencies', tests: 'Tests', log: 'Log' },
  onOrOffStep: 'On / off',
  cleanupStep: 'Cleanup',
  missingTitle: 'This flag was deleted',
  missingMessage: 'Its decisions are still in the decision log.',
  nextStep: 'Next step',
  noLinksTitle: 'No links yet',
  noLinksMessage: 'Record which flags this one requires, and which it must never run with.',
  removeLinkTitle: 'Remove this link?',
  removeLink: 'Remove link',
  removeLinkFailed: 'Couldn’t remove the link. Nothing was changed.',
  noTestNote: 'No note yet.',
  neverChanged: 'Never recorded',
  update: 'Update',
  formatStepper: (stateLabel: string): string => `State: ${stateLabel}`,
  formatRemoved: (date: string): string =>
    `Removed on ${date}. It is read-only until you restore it.`,
  formatPoints: (points: number): string => (points > 0 ? `+${points}` : '0'),
  formatScorePart: (fact: string, points: number, weight: number): string =>
    `${fact}: ${points} of ${weight} points`,
  formatRemoveLink: (key: string): string => `Remove link to ${key}`,
  formatOpenFlag: (key: string): string => `Open ${key}`,
  formatMoreNeighbors: (count: number): string => `+${formatNumber(count)} more`,
  formatDiagram: (counts: string[]): string => `Diagram of links. ${counts.join('. ')}`,
  formatUpdateTest: (pathLabel: string): string => `Update ${pathLabel.toLowerCase()}`,
  formatChanged: (date: string): string => `Changed ${date}`,
  formatShowMore: (hiddenCount: number): string => `Show more (${formatNumber(hiddenCount)})`,
} as const;
