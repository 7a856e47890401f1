import { COMMON_TEXT } from '../../../constants/commonText';
import {
  describeDependencyWarning,
  describeRecommendedAction,
  describeScorePart,
} from '../../../constants/flagDescriptions';
import { FLAG_DETAIL_TEXT } from '../../../constants/flagDetailText';
import { FLAG_FIELD_LABELS } from '../../../constants/flagEditorText';
import { listFlagFields } from '../../../constants/flagFields';
import {
  BRANCH_PATH_LABELS,
  BRANCH_TEST_STATUS_LABELS,
  CLEANUP_STATE_LABELS,
  LIFECYCLE_LABELS,
  LINK_RELATION_LABELS,
} from '../../../constants/labels';
import { PACKET_SECTION_LABELS } from '../../../constants/packetText';
import { PDF_TEXT } from '../../../constants/pdfText';
import { getCleanupState } from '../../../domain/cleanupState';
import { LINK_RELATIONS, getFlagLinks } from '../../../domain/dependencyGraph';
import type { LinkedFlag } from '../../../domain/dependencyGraph';
import { BRANCH_PATHS } from '../../../domain/records';
import type { Flag } from '../../../domain/records';
import type { ScoredFlag } from '../../../domain/scoredFlag';
import { STALE_SCORE_PARTS, calculateStaleScoreParts } from '../../../domain/staleScore';
import {
  selectBranchTest,
  selectDependencyGraph,
  selectFlagWarnings,
  selectIsPermanentFlag,
  selectRecommendedAction,
} from '../../../store/registerSelectors';
import type { RegisterState } from '../../../store/registerStore';
import { formatCalendarDate } from '../../../utils/format';
import {
  escapeHtml,
  renderKey,
  renderScoreBadge,
  renderSectionHeading,
  renderUserText,
} from './markup';
import type { PacketDocument } from './packetDocument';

function renderField(label: string, html: string): string {
  return `<div><dt>${label}</dt><dd>${html}</dd></div>`;
}

function renderRow(label: string, html: string, className = ''): string {
  return `<div class="row ${className}"><span class="label">${label}</span>${html}</div>`;
}

function renderNote(note: string | null | undefined): string {
  return note ? ` — ${renderUserText(note)}` : '';
}

function renderHeader({ flag, score }: ScoredFlag, isPermanent: boolean): string {
  const name = flag.name === '' ? '' : `<p>${renderUserText(flag.name)}</p>`;
  const killSwitch = flag.isKillSwitch ? `<span class="pill">${COMMON_TEXT.killSwitch}</span>` : '';
  const kept = isPermanent ? `<span class="pill">${COMMON_TEXT.keptOnPurpose}</span>` : '';
  return `<header><div><h3>${renderKey(flag.key)}</h3>${name}</div>${killSwitch}${kept}${renderScoreBadge(score)}</header>`;
}

function renderFields(scoredFlag: ScoredFlag, isPermanent: boolean): string {
  const { flag } = scoredFlag;
  const cleanupState = CLEANUP_STATE_LABELS[getCleanupState(flag, isPermanent)];
  const cleanupDate = flag.cleanedUpAt ? ` · ${formatCalendarDate(flag.cleanedUpAt)}` : '';
  const fields = [
    renderField(PDF_TEXT.state, LIFECYCLE_LABELS[flag.lifecycle]),
    renderField(PDF_TEXT.cleanup, cleanupState + cleanupDate),
    ...listFlagFields(scoredFlag).map(({ label, value }) =>
      renderField(label, renderUserText(value)),
    ),
  ];
  return `<dl>${fields.join('')}</dl>`;
}

function renderNextStep(state: RegisterState, scoredFlag: ScoredFlag): string {
  const action = selectRecommendedAction(state, scoredFlag);
  const { title, reason } = describeRecommendedAction(action, scoredFlag);
  return renderRow(FLAG_DETAIL_TEXT.nextStep, `<b>${title}.</b> ${reason}`, 'next-step');
}

function renderScoreBreakdown(scoredFlag: ScoredFlag): string {
  const points = calculateStaleScoreParts(scoredFlag);
  const parts = STALE_SCORE_PARTS.filter((part) => points[part] > 0).map(
    (part) =>
      `<span class="part">${describeScorePart(part, scoredFlag)} <b>+${points[part]}</b></span>`,
  );
  return renderRow(PDF_TEXT.score, parts.join(' ') || PDF_TEXT.noScoreParts);
}

function renderTexts({ description, tags, killSwitchNote }: Flag): string {
  return (
    (description ? renderRow(FLAG_FIELD_LABELS.description, renderUserText(description)) : '') +
    (tags.length > 0
      ? renderRow(FLAG_FIELD_LABELS.tags, tags.map(renderUserText).join(', '))
      : '') +
    (killSwitchNote
      ? renderRow(FLAG_FIELD_LABELS.killSwitchNote, renderUserText(killSwitchNote))
      : '')
  );
}

function renderLink({ flag, dependency }: LinkedFlag, flagIds: ReadonlySet<string>): string {
  const outside = flagIds.has(flag.id) ? '' : `, ${PDF_TEXT.outsidePacket}`;
  return `${renderKey(flag.key)} <span class="muted">(${flag.rolloutPercent}%${outside})</span>${renderNote(dependency.note)}`;
}

function renderLinks({ state, flagIds }: PacketDocument, flag: Flag): string {
  const links = getFlagLinks(selectDependencyGraph(state), flag.id);
  const linkRows = LINK_RELATIONS.filter((relation) => links[relation].length > 0).map((relation) =>
    renderRow(
      LINK_RELATION_LABELS[relation],
      links[relation].map((link) => renderLink(link, flagIds)).join('<br>'),
    ),
  );
  const warningRows = selectFlagWarnings(state, flag.id).map((warning) =>
    renderRow(PDF_TEXT.warning, escapeHtml(describeDependencyWarning(warning)), 'warning'),
  );
  return linkRows.concat(warningRows).join('') || renderRow(PDF_TEXT.links, PDF_TEXT.noLinks);
}

function renderTests(state: RegisterState, flag: Flag): string {
  return BRANCH_PATHS.map((path) => {
    const branchTest = selectBranchTest(state, flag.id, path);
    const status = branchTest?.status ?? 'none';
    const statusHtml = `<b class="${status}">${BRANCH_TEST_STATUS_LABELS[status]}</b>`;
    return renderRow(BRANCH_PATH_LABELS[path], statusHtml + renderNote(branchTest?.note));
  }).join('');
}

function renderFlagSection(packet: PacketDocument, scoredFlag: ScoredFlag): string {
  const { state } = packet;
  const { flag } = scoredFlag;
  const isPermanent = selectIsPermanentFlag(state, flag);
  return [
    '<article>',
    renderHeader(scoredFlag, isPermanent),
    renderFields(scoredFlag, isPermanent),
    renderNextStep(state, scoredFlag),
    renderScoreBreakdown(scoredFlag),
    renderTexts(flag),
    renderLinks(packet, flag),
    renderTests(state, flag),
    '</article>',
  ].join('');
}

export function renderFlagSections(packet: PacketDocument): string {
  const heading = renderSectionHeading(PACKET_SECTION_LABELS.flags, PDF_TEXT.flagsSubtitle);
  const sections = packet.scoredFlags.map((scoredFlag) => renderFlagSection(packet, scoredFlag));
  return `<section class="new-page">${heading}${sections.join('')}</section>`;
}
