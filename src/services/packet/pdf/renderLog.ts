import { COMMON_TEXT } from '../../../constants/commonText';
import { DECIDER_ROLE_LABELS, DECISION_TYPE_LABELS } from '../../../constants/labels';
import { PACKET_SECTION_LABELS } from '../../../constants/packetText';
import { PDF_TEXT } from '../../../constants/pdfText';
import { sortDecisionsNewestFirst } from '../../../domain/decisionLog';
import type { Decision, Flag } from '../../../domain/records';
import { selectFlagsById } from '../../../store/registerSelectors';
import { formatCalendarDate } from '../../../utils/format';
import { renderKey, renderSectionHeading, renderUserText } from './markup';
import type { PacketDocument } from './packetDocument';

function renderDecision(decision: Decision, flagsById: ReadonlyMap<string, Flag>): string {
  const flag = decision.flagId === null ? undefined : flagsById.get(decision.flagId);
  const flagLabel = flag ? renderKey(flag.key) : `<i class="muted">${COMMON_TEXT.deletedFlag}</i>`;
  return [
    `<tr><td>${formatCalendarDate(decision.decidedAt)}</td>`,
    `<td><b>${DECISION_TYPE_LABELS[decision.type]}</b>`,
    `<p class="muted">${DECIDER_ROLE_LABELS[decision.deciderRole]}</p></td>`,
    `<td>${flagLabel}<p>${renderUserText(decision.rationale)}</p></td></tr>`,
  ].join('');
}

export function renderLog({ state, decisions }: PacketDocument): string {
  if (decisions.length === 0) {
    const heading = renderSectionHeading(PACKET_SECTION_LABELS.log, PDF_TEXT.noDecisions);
    return `<section class="empty-log">${heading}</section>`;
  }
  const flagsById = selectFlagsById(state);
  const columns = Object.values(PDF_TEXT.logColumns).map((label) => `<th>${label}</th>`);
  const rows = sortDecisionsNewestFirst(decisions).map((decision) =>
    renderDecision(decision, flagsById),
  );
  return `<section class="new-page">
    ${renderSectionHeading(PACKET_SECTION_LABELS.log, PDF_TEXT.logSubtitle)}
    <table><thead><tr>${columns.join('')}</tr></thead><tbody>${rows.join('')}</tbody></table>
  </section>`;
}
