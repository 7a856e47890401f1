import { addDays } from '../../src/domain/calendarDate';
import type { CalendarDate } from '../../src/domain/calendarDate';
import { BRANCH_PATHS } from '../../src/domain/records';
import type { RegisterRecords } from '../../src/domain/records';
import { createBranchTest, createDecision, createDependency, createFlag } from './recordBuilders';

const MIXED_TEXT =
  'Rollback notes <script>alert(1)</script> & 長い説明文 Длинное описание نص طويل. ';
const FLAG_COUNT = 12;

function createText(length: number): string {
  return `${MIXED_TEXT.repeat(Math.ceil(length / MIXED_TEXT.length)).slice(0, length - 1)}.`;
}

function createKey(index: number): string {
  const suffix = `_${String(index).padStart(2, '0')}`;
  return (
    'platform.observability.pipeline_ingestion.async_batching_variant'.slice(
      0,
      64 - suffix.length,
    ) + suffix
  );
}

/** Every field at its length limit, with markup and non-Latin text. The first flag links to all others. */
export function createLongestRecords(today: CalendarDate): RegisterRecords {
  const note = createText(2000);
  const flags = Array.from({ length: FLAG_COUNT }, (_, index) =>
    createFlag(createKey(index), {
      name: createText(120),
      description: note,
      ownerName: createText(80),
      team: 'W'.repeat(80),
      tags: [createText(80), 'タグ', 'web'],
      rolloutPercent: index % 3 === 1 ? 0 : 100,
      permanentState: index % 2 === 0 ? 'undecided' : 'remove_flag',
      createdAt: addDays(today, index * 100 - 2400),
      expiresAt: addDays(today, index * 100 - 1090),
      isKillSwitch: true,
      killSwitchNote: note,
    }),
  );
  const hubId = createKey(0);
  return {
    flags,
    dependencies: flags.slice(1).map(({ id }, index) => {
      if (index < 4) return createDependency(hubId, id, 'requires', index === 0 ? note : null);
      return createDependency(id, hubId, index < 9 ? 'requires' : 'conflicts');
    }),
    branchTests: BRANCH_PATHS.map((path) => createBranchTest(hubId, path, 'failing', note)),
    decisions: flags.map(({ id }) =>
      createDecision(`decision:${id}`, id, { rationale: note, decidedAt: today }),
    ),
  };
}
