import { COMMON_TEXT } from '../../../constants/commonText';
import { DASHBOARD_TEXT } from '../../../constants/dashboardText';
import { NOTICE_CHECK_LABELS, NOTICE_TEXT } from '../../../constants/noticeText';
import {
  PACKET_SECTION_LABELS,
  PACKET_TEXT,
  RECORD_COUNT_LABELS,
  describePacketScope,
} from '../../../constants/packetText';
import { PDF_TEXT } from '../../../constants/pdfText';
import { BRAND_MARK_PATH } from '../../../theme/brandMark';
import { formatCalendarDate, formatNumber } from '../../../utils/format';
import { renderUserText } from './markup';
import type { PacketDocument } from './packetDocument';

function renderTile(label: string, count: number): string {
  return `<div class="tile"><b>${formatNumber(count)}</b>${label}</div>`;
}

function renderBanner({ state, summary }: PacketDocument): string {
  return `<div class="banner">
    <p class="brand"><svg viewBox="0 0 24 24"><path d="${BRAND_MARK_PATH}"/></svg>${COMMON_TEXT.appName}</p>
    <p class="subject">${PDF_TEXT.subject}</p>
    <h1>${PACKET_TEXT.documentTitle}</h1>
    <p class="date">${formatCalendarDate(state.today)}</p>
    <div class="columns">
      ${renderTile(RECORD_COUNT_LABELS.flags, summary.totalCount)}
      ${renderTile(DASHBOARD_TEXT.stale, summary.staleCount)}
      ${renderTile(DASHBOARD_TEXT.expiring, summary.expiringFlags.length)}
      ${renderTile(DASHBOARD_TEXT.expired, summary.expiredCount)}
    </div>
  </div>`;
}

function renderContents({ options, scoredFlags, decisions }: PacketDocument): string {
  const entries = [
    [PACKET_SECTION_LABELS.summary, PACKET_TEXT.summaryDetail],
    [PACKET_SECTION_LABELS.flags, PACKET_TEXT.formatFlagCount(scoredFlags.length)],
  ];
  if (options.includesLog) {
    entries.push([PACKET_SECTION_LABELS.log, PACKET_TEXT.formatDecisionCount(decisions.length)]);
  }
  const items = entries.map(
    ([label, detail]) => `<li><b>${label}</b><span class="muted">${detail}</span></li>`,
  );
  return `<div><h3>${PDF_TEXT.contents}</h3><ol class="contents">${items.join('')}</ol></div>`;
}

function renderScope({ state, scope, scoredFlags }: PacketDocument): string {
  return `<div>
    <h3>${PACKET_TEXT.scope}</h3>
    <p><b>${renderUserText(describePacketScope(scope))}</b></p>
    <p class="muted">${PDF_TEXT.formatShare(scoredFlags.length, state.flags.length)}</p>
  </div>`;
}

function renderNotice(): string {
  const checks = Object.values(NOTICE_CHECK_LABELS).map((label) => `<li>${label}</li>`);
  return `<div class="card notice">
    <h3>${PACKET_SECTION_LABELS.notice}</h3>
    <p>${NOTICE_TEXT.limitation}</p>
    <p><b>${NOTICE_TEXT.verifyTitle}</b></p>
    <ul>${checks.join('')}</ul>
  </div>`;
}

export function renderCover(packet: PacketDocument): string {
  return `<section class="cover">
    ${renderBanner(packet)}
    <div class="columns details">${renderScope(packet)}${renderContents(packet)}</div>
    ${packet.options.includesNotice ? renderNotice() : ''}
  </section>`;
}
