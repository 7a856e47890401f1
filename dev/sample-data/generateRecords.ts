import { addDays } from '../../src/domain/calendarDate';
import type { CalendarDate } from '../../src/domain/calendarDate';
import {
  BRANCH_PATHS,
  BRANCH_TEST_STATUSES,
  DECIDER_ROLES,
  PERMANENT_STATES,
} from '../../src/domain/records';
import type { Dependency, Flag, RegisterRecords } from '../../src/domain/records';
import { createBranchTest, createDecision, createDependency, createFlag } from './recordBuilders';

const AREAS = ['checkout', 'search', 'billing', 'mobile', 'auth', 'feed', 'api', 'admin', 'email'];
const FEATURES = ['async_pipeline', 'new-layout', 'v2', 'prefetch_on_open', 'bulk.export', 'retry'];
const NAMES = ['One-page checkout', 'Größere Vorschau', '検索の再ランク', 'Say "hello", twice', ''];
const OWNERS = ['Payments', 'Équipe données', 'group::source code', 'Поиск', 'Platform; core'];
const TAGS = ['web', 'ios', 'android', 'beta', 'experiment', 'ops', 'q1', 'données'];
const ROLLOUTS = [0, 0, 0, 5, 25, 40, 50, 75, 100, 100, 100];
const SENTENCES = [
  'Error rate stayed flat for a week, so we widened the audience.',
  'Waiting for the account recovery flow before going further.',
  'Les tests passent sur les deux chemins.',
  '旧バージョンの利用率が 2% を下回るまで待つ。',
];
const DECISIONS_PER_FLAG = 4;

interface RandomSource {
  /** An integer from 0 to `limit` − 1. */
  nextInteger: (limit: number) => number;
  pickItem: <Item>(items: readonly Item[]) => Item;
  createId: () => string;
}

/** The Park–Miller generator: the same `seed` gives the same records on every engine. */
function createRandomSource(seed: number): RandomSource {
  let state = seed;
  const nextInteger = (limit: number): number => {
    state = (state * 48271) % 2147483647;
    return state % limit;
  };
  const createHex = (): string => (0x10000 + nextInteger(0x10000)).toString(16).slice(1);
  return {
    nextInteger,
    pickItem: (items) => items[nextInteger(items.length)] as (typeof items)[number],
    createId: () =>
      [2, 1, 1, 1, 3].map((length) => Array.from({ length }, createHex).join('')).join('-'),
  };
}

function generateFlag(index: number, today: CalendarDate, random: RandomSource): Flag {
  const { nextInteger, pickItem } = random;
  const createdAt = addDays(today, -nextInteger(900));
  const isKillSwitch = nextInteger(20) === 0;
  return createFlag(`${pickItem(AREAS)}.${pickItem(FEATURES)}_${index}`, {
    id: random.createId(),
    name: pickItem(NAMES),
    description: nextInteger(2) === 0 ? pickItem(SENTENCES) : '',
    ownerName: nextInteger(12) === 0 ? '' : `${pickItem(OWNERS)} ${nextInteger(60)}`,
    tags: Array.from(new Set([pickItem(TAGS), pickItem(TAGS)])),
    rolloutPercent: pickItem(ROLLOUTS),
    permanentState: nextInteger(2) === 0 ? 'undecided' : pickItem(PERMANENT_STATES),
    createdAt,
    expiresAt: nextInteger(10) === 0 ? null : addDays(createdAt, nextInteger(700)),
    isKillSwitch,
    killSwitchNote: isKillSwitch ? pickItem(SENTENCES) : null,
  });
}

/** Each flag links to an earlier one, so there is no cycle and no repeated pair. */
function generateDependencies(flags: Flag[], random: RandomSource): Dependency[] {
  return flags.slice(1).map((flag, previousIndex) => {
    const target = flags[random.nextInteger(previousIndex + 1)] as Flag;
    const kind = random.nextInteger(8) === 0 ? 'conflicts' : 'requires';
    return { ...createDependency(flag.id, target.id, kind), id: random.createId() };
  });
}

/** Generates `flagCount` flags with one link, two tests and four decisions for each. */
export function generateRecords(flagCount: number, today: CalendarDate, seed = 1): RegisterRecords {
  const random = createRandomSource(seed);
  const { nextInteger, pickItem, createId } = random;
  const flags = Array.from({ length: flagCount }, (_, index) => generateFlag(index, today, random));
  return {
    flags,
    dependencies: generateDependencies(flags, random),
    branchTests: flags.flatMap(({ id }) =>
      BRANCH_PATHS.map((path) => ({
        ...createBranchTest(id, path, pickItem(BRANCH_TEST_STATUSES)),
        id: createId(),
      })),
    ),
    decisions: Array.from({ length: flagCount * DECISIONS_PER_FLAG }, () =>
      createDecision(createId(), pickItem(flags).id, {
        type: pickItem(['rollout_change', 'extend_expiry', 'schedule_cleanup', 'other'] as const),
        rationale: pickItem(SENTENCES),
        deciderRole: pickItem(DECIDER_ROLES),
        decidedAt: addDays(today, -nextInteger(900)),
      }),
    ),
  };
}
