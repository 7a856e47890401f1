import { addDays } from '../../src/domain/calendarDate';
import type { CalendarDate } from '../../src/domain/calendarDate';
import type {
  BranchTest,
  DeciderRole,
  DecisionType,
  Flag,
  RegisterRecords,
} from '../../src/domain/records';
import { createBranchTest, createDecision, createDependency, createFlag } from './recordBuilders';
import { SAMPLE_FLAG_ROWS } from './sampleFlagRows';
import type { SampleFlagRow } from './sampleFlagRows';

const DAYS_FROM_EXPIRY_TO_CLEANUP = 50;

const KILL_SWITCH_NOTES: Record<string, string> = {
  'payments.disable_3ds':
    'Turn on if the 3-D Secure provider fails for over five minutes. Tell Risk first: fraud liability moves to us.',
  'cdn.failover':
    'On-call turns this on when the primary CDN’s error rate passes 5%. It takes 60 s.',
  'search.disable_suggestions': 'Sheds about a third of search load. Safe to use at any time.',
};

const DESCRIPTIONS: Record<string, string> = {
  'search.legacy_ranker': 'Keeps the old ranking model reachable for the catalogue search.',
  'checkout.v2': 'Puts address, delivery and payment on one page instead of three steps.',
};

const DEPENDENCIES = [
  createDependency('checkout.v2', 'cart.api_v3', 'requires', 'Reads totals from the new endpoint.'),
  createDependency('checkout.wallets', 'checkout.v2'),
  createDependency('checkout.v2', 'checkout.express', 'conflicts', 'Both replace the pay button.'),
  createDependency('db.orders_read_new', 'db.orders_dual_write'),
  createDependency('auth.passkeys', 'auth.session_rotation'),
  createDependency('auth.magic_link', 'auth.session_rotation'),
  createDependency('feed.ranking_v4', 'search.vector_recall'),
  createDependency('search.vector_recall', 'search.legacy_ranker', 'conflicts'),
  createDependency('reports.scheduled', 'reports.csv_streaming'),
  createDependency('pricing.regional', 'billing.tax_engine_v2'),
];

type DecisionRow = [
  flagKey: string | null,
  ageDays: number,
  DecisionType,
  DeciderRole,
  rationale: string,
];

// prettier-ignore
const DECISION_ROWS: DecisionRow[] = [
  ['cdn.failover', 356, 'keep_permanent', 'operations', 'The standby CDN is our only way round a provider outage.'],
  ['payments.disable_3ds', 200, 'keep_permanent', 'operations', 'Used twice this year. It stays, with a drill every quarter.'],
  ['search.disable_suggestions', 90, 'keep_permanent', 'engineering', 'Cheapest way to shed search load in a peak.'],
  ['checkout.v2', 60, 'rollout_change', 'engineering', 'Staff testing found nothing blocking, so customers start at 10%.'],
  ['reports.csv_streaming', 48, 'schedule_cleanup', 'engineering', 'Nobody has needed the buffered path for six months.'],
  ['checkout.express', 41, 'schedule_cleanup', 'product', 'One-page checkout makes the express button redundant.'],
  [null, 30, 'schedule_cleanup', 'product', 'The experiment ended with no measurable lift.'],
  ['auth.passkeys', 23, 'extend_expiry', 'operations', 'Waiting for the account recovery flow before going wider.'],
  ['billing.tax_engine_v2', 12, 'other', 'qa', 'Both engines agreed on all 40,000 replayed invoices.'],
  ['checkout.v2', 2, 'rollout_change', 'product', 'Error rate stayed flat for a week at 10%, so we moved to 30%.'],
];

function createSampleFlag(row: SampleFlagRow, today: CalendarDate): Flag {
  const [
    key,
    name,
    ownerName,
    rolloutPercent,
    ageDays,
    daysUntilExpiry,
    permanentState,
    tags,
    lifecycle,
  ] = row;
  return createFlag(key, {
    name,
    description: DESCRIPTIONS[key] ?? '',
    ownerName,
    team: ['Payments', 'Billing'].includes(ownerName) ? 'Commerce' : null,
    tags: tags.split(' '),
    rolloutPercent,
    permanentState,
    createdAt: addDays(today, -ageDays),
    expiresAt: addDays(today, daysUntilExpiry),
    isKillSwitch: key in KILL_SWITCH_NOTES,
    killSwitchNote: KILL_SWITCH_NOTES[key] ?? null,
    cleanedUpAt:
      lifecycle === 'removed'
        ? addDays(today, daysUntilExpiry + DAYS_FROM_EXPIRY_TO_CLEANUP)
        : null,
    ...(lifecycle && { lifecycle }),
  });
}

/** Long-expired flags have no tests. The rest have two passing paths, or one and a gap. */
function createSampleTests(flag: Flag, index: number, today: CalendarDate): BranchTest[] {
  if (flag.lifecycle === 'proposed' || (flag.expiresAt ?? today) < addDays(today, -100)) return [];
  const onPathTest = createBranchTest(
    flag.id,
    'on',
    'passing',
    `Covered by the ${flag.key.split('.')[0]} end-to-end suite.`,
  );
  const hasGap = index % 3 === 1 && !flag.isKillSwitch;
  const offPathTest = hasGap
    ? createBranchTest(
        flag.id,
        'off',
        index % 2 === 0 ? 'failing' : 'planned',
        'Needs a fixture with the flag off.',
      )
    : createBranchTest(flag.id, 'off');
  return [onPathTest, offPathTest];
}

/** A believable register of a small shop, dated relative to `today`. */
export function createSampleRecords(today: CalendarDate): RegisterRecords {
  const flags = SAMPLE_FLAG_ROWS.map((row) => createSampleFlag(row, today));
  const reviewDecisions = DECISION_ROWS.map(
    ([flagKey, ageDays, type, deciderRole, rationale], index) =>
      createDecision(`decision:${index}`, flagKey, {
        type,
        deciderRole,
        rationale,
        decidedAt: addDays(today, -ageDays),
      }),
  );
  const cleanupDecisions = flags.flatMap(({ id, cleanedUpAt, currentValue }) => {
    if (cleanedUpAt === null) return [];
    const rationale = `The ${currentValue === 'on' ? 'off' : 'on'} path is deleted and released on every platform.`;
    return createDecision(`cleanup:${id}`, id, {
      type: 'cleanup_done',
      deciderRole: 'engineering',
      rationale,
      decidedAt: cleanedUpAt,
    });
  });
  return {
    flags,
    dependencies: DEPENDENCIES,
    branchTests: flags.flatMap((flag, index) => createSampleTests(flag, index, today)),
    decisions: [...cleanupDecisions, ...reviewDecisions],
  };
}
