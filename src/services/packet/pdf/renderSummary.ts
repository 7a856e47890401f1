import { DASHBOARD_TEXT } from '../../../constants/dashboardText';
import {
  describeDayOffset,
  describeDependencyWarning,
  describeMainScoreReasons,
  describeOwner,
} from '../../../constants/flagDescriptions';
import { BUCKET_AXIS_LABELS, LIFECYCLE_LABELS } from '../../../constants/labels';
import { PACKET_SECTION_LABELS, PACKET_TEXT } from '../../../constants/packetText';
import { PDF_TEXT } from '../../../constants/pdfText';
import type { DashboardSummary } from '../../../domain/dashboardSummary';
import type { DependencyWarning } from '../../../domain/dependencyWarnings';
import { AGE_BUCKETS, ROLLOUT_BUCKETS } from '../../../domain/flagSegments';
import type { AgeBucket, RolloutBucket } from '../../../domain/flagSegments';
import { sortFlags } from '../../../domain/flagSort';
import { isActiveFlag } from '../../../domain/lifecycle';
import { LIFECYCLE_STATES } from '../../../domain/records';
import type { Flag } from '../../../domain/records';
import type { ScoredFlag } from '../../../domain/scoredFlag';
import { selectFlagWarnings } from '../../../store/registerSelectors';
import { formatNumber, shortenInMiddle } from '../../../utils/format';
import {
  escapeHtml,
  renderKey,
  renderScoreBadge,
  renderSectionHeading,
  renderUserText,
} from './markup';
import type { PacketDocument } from './packetDocument';

/** These limits keep the summary on one page when every list is full of the longest keys. */
const MAX_FLAG_ROWS = 5;
const MAX_WARNING_ROWS = 3;
const MAX_KEY_LENGTH = 33;
const MAX_BAR_HEIGHT_PX = 60;

interface Shortlist {
  title: string;
  emptyMessage: string;
  rowsHtml: string[];
  totalCount: number;
}

function renderStateCounts({ lifecycleCounts }: DashboardSummary): string {
  const cells = LIFECYCLE_STATES.map(
    (state) =>
      `<div><b>${formatNumber(lifecycleCounts[state] ?? 0)}</b>${LIFECYCLE_LABELS[state]}</div>`,
  );
  return `<div class="card columns states">${cells.join('')}</div>`;
}

function renderChart<Bucket extends RolloutBucket | AgeBucket>(
  title: string,
  buckets: readonly Bucket[],
  counts: Partial<Record<Bucket, number>>,
  activeCount: number,
): string {
  const maxCount = Math.max(1, ...buckets.map((bucket) => counts[bucket] ?? 0));
  const bars = buckets.map((bucket) => {
    const count = counts[bucket] ?? 0;
    const height = Math.ceil((count / maxCount) * MAX_BAR_HEIGHT_PX);
    return `<div><b>${formatNumber(count)}</b><i style="height:${height}px"></i><p>${escapeHtml(BUCKET_AXIS_LABELS[bucket])}</p></div>`;
  });
  return `<div class="card">
    <h3>${title}<small>${DASHBOARD_TEXT.formatActiveCount(activeCount)}</small></h3>
    <div class="chart">${bars.join('')}</div>
  </div>`;
}

function renderShortlist({ title, emptyMessage, rowsHtml, totalCount }: Shortlist): string {
  const hiddenCount = totalCount - rowsHtml.length;
  return `<div class="card shortlist">
    <h3>${title}</h3>
    ${rowsHtml.join('') || `<p class="muted">${emptyMessage}</p>`}
    ${hiddenCount > 0 ? `<p class="more">${PDF_TEXT.formatMore(hiddenCount)}</p>` : ''}
  </div>`;
}

function renderFlagRow(flag: Flag, detailText: string, badgeHtml: string): string {
  const key = renderKey(shortenInMiddle(flag.key, MAX_KEY_LENGTH));
  return `<div class="entry"><div>${key}<p class="muted one-line">${renderUserText(detailText)}</p></div>${badgeHtml}</div>`;
}

function renderMostStale({ mostStaleFlags, staleCount }: DashboardSummary): string {
  return renderShortlist({
    title: DASHBOARD_TEXT.mostStaleTitle,
    emptyMessage: DASHBOARD_TEXT.noActiveFlags,
    rowsHtml: mostStaleFlags.map((scoredFlag) =>
      renderFlagRow(
        scoredFlag.flag,
        describeMainScoreReasons(scoredFlag),
        renderScoreBadge(scoredFlag.score),
      ),
    ),
    totalCount: staleCount,
  });
}

function renderOwnerList(
  title: string,
  emptyMessage: string,
  scoredFlags: ScoredFlag[],
  describeStatus: (scoredFlag: ScoredFlag) => string,
): string {
  const rowsHtml = scoredFlags.slice(0, MAX_FLAG_ROWS).map((scoredFlag) => {
    const status = `<span class="status">${describeStatus(scoredFlag)}</span>`;
    return renderFlagRow(scoredFlag.flag, describeOwner(scoredFlag.flag), status);
  });
  return renderShortlist({ title, emptyMessage, rowsHtml, totalCount: scoredFlags.length });
}

function describeExpiryOffset({ daysUntilExpiry }: ScoredFlag): string {
  return describeDayOffset(daysUntilExpiry ?? 0);
}

/** A conflict is reported on both of its flags; with both in scope, it is listed once. */
function listWarnings({ state, scoredFlags, flagIds }: PacketDocument): DependencyWarning[] {
  return scoredFlags
    .flatMap(({ flag }) => selectFlagWarnings(state, flag.id))
    .filter(
      ({ kind, flag, otherFlag }) =>
        kind !== 'conflict_both_on' || !flagIds.has(otherFlag.id) || flag.key < otherFlag.key,
    );
}

function renderWarnings(warnings: DependencyWarning[]): string {
  return renderShortlist({
    title: PDF_TEXT.warningsTitle,
    emptyMessage: PDF_TEXT.noWarnings,
    rowsHtml: warnings
      .slice(0, MAX_WARNING_ROWS)
      .map(
        (warning) =>
          `<div class="entry"><div>${renderKey(warning.flag.key)}<p class="muted">${escapeHtml(describeDependencyWarning(warning))}</p></div></div>`,
      ),
    totalCount: warnings.length,
  });
}

export function renderSummary(packet: PacketDocument): string {
  const { summary, scoredFlags } = packet;
  const { activeCount, expiringFlags } = summary;
  const expiredFlags = scoredFlags.filter(({ isExpired }) => isExpired);
  const killSwitches = scoredFlags.filter(({ flag }) => flag.isKillSwitch && isActiveFlag(flag));
  return `<section class="new-page summary">
    ${renderSectionHeading(PACKET_SECTION_LABELS.summary, PACKET_TEXT.summaryDetail)}
    ${renderStateCounts(summary)}
    <div class="columns">
      ${renderChart(DASHBOARD_TEXT.rolloutTitle, ROLLOUT_BUCKETS, summary.rolloutCounts, activeCount)}
      ${renderChart(DASHBOARD_TEXT.ageTitle, AGE_BUCKETS, summary.ageCounts, activeCount)}
    </div>
    <div class="columns">
      ${renderMostStale(summary)}
      ${renderOwnerList(
        PDF_TEXT.killSwitchesTitle,
        PDF_TEXT.noKillSwitches,
        sortFlags(killSwitches, 'score'),
        ({ passingPathCount }) => PDF_TEXT.formatPassingPaths(passingPathCount),
      )}
    </div>
    <div class="columns">
      ${renderOwnerList(
        DASHBOARD_TEXT.expired,
        PDF_TEXT.noExpiredFlags,
        sortFlags(expiredFlags, 'expiry'),
        describeExpiryOffset,
      )}
      ${renderOwnerList(
        DASHBOARD_TEXT.expiringTitle,
        DASHBOARD_TEXT.noExpiringFlags,
        expiringFlags,
        describeExpiryOffset,
      )}
    </div>
    ${renderWarnings(listWarnings(packet))}
  </section>`;
}
