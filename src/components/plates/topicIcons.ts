import type { IconName } from '../../theme/appearance';

const TOPIC_ICONS: Record<string, IconName> = {
  Rollout: 'trending-up',
  Targeting: 'crosshairs',
  'Kill switches': 'power',
  Testing: 'source-branch',
  Dependencies: 'link-variant',
  'Propagation and caching': 'access-point',
  Metrics: 'chart-line',
  'Rollback and data': 'backup-restore',
  Cleanup: 'broom',
  'Lifecycle and expiry': 'calendar-clock-outline',
  'Ownership and governance': 'shield-account-outline',
};

export function getTopicIcon(topic: string): IconName {
  return TOPIC_ICONS[topic] ?? 'book-open-page-variant-outline';
}
