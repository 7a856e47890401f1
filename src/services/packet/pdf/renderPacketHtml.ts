import { COMMON_TEXT } from '../../../constants/commonText';
import { PACKET_TEXT } from '../../../constants/packetText';
import { summarizeDashboard } from '../../../domain/dashboardSummary';
import { sortFlags } from '../../../domain/flagSort';
import type { PacketOptions, PacketScope } from '../../../domain/packet';
import type { RegisterState } from '../../../store/registerStore';
import { formatCalendarDate } from '../../../utils/format';
import { selectPacketRecords, selectScopedFlags } from '../packetContents';
import type { PacketDocument } from './packetDocument';
import { renderCover } from './renderCover';
import { renderFlagSections } from './renderFlagSections';
import { renderLog } from './renderLog';
import { renderStyleSheet } from './renderStyleSheet';
import { renderSummary } from './renderSummary';

const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'";

/** Returns a self-contained document for printing, with scores as of `state.today`. */
export function renderPacketHtml(
  state: RegisterState,
  scope: PacketScope,
  options: PacketOptions,
): string {
  const scoredFlags = sortFlags(selectScopedFlags(state, scope), 'key');
  const packet: PacketDocument = {
    state,
    scope,
    options,
    scoredFlags,
    flagIds: new Set(scoredFlags.map(({ flag }) => flag.id)),
    decisions: selectPacketRecords(state, scope, options).decisions,
    summary: summarizeDashboard(scoredFlags),
  };
  const title = `${COMMON_TEXT.appName} · ${PACKET_TEXT.documentTitle} · ${formatCalendarDate(state.today)}`;
  return [
    '<!DOCTYPE html><html lang="en-GB"><head><meta charset="utf-8">',
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
    `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">`,
    `<title>${title}</title><style>${renderStyleSheet(title)}</style></head><body>`,
    renderCover(packet),
    renderSummary(packet),
    renderFlagSections(packet),
    options.includesLog ? renderLog(packet) : '',
    '</body></html>',
  ].join('');
}
