export const NOTICE_TEXT = {
  tagline: 'Know which flags can go, and why the rest stay.',
  title: 'Before you start',
  limitation:
    'FlagDocket records intent only. It does not evaluate flags in production, control traffic, replace monitoring or guarantee a safe release.',
  verifyTitle: 'Verify in your deployed system',
  offlineTitle: 'Works offline',
  offlineMessage: 'No account, ads, analytics or tracking.',
  acknowledge: 'I understand',
} as const;

export const NOTICE_CHECK_LABELS = {
  targeting: 'Targeting',
  propagation: 'Propagation',
  caching: 'Cache behaviour',
  dependencies: 'Dependencies',
  codePaths: 'Both code paths',
  metrics: 'Metrics',
  authority: 'Authority',
  rollback: 'Rollback',
} as const;
