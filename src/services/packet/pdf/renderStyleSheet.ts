/**
 * The printable area is about 687 × 1016 CSS pixels in Chromium (Android) and 644 × 952 in WebKit
 * (iOS), which scales pages differently. The cover and the summary must fit the smaller.
 */
import { PAGE_LAYOUT } from '../../../platform/pageLayout';
import { LIGHT_PALETTE as colors } from '../../../theme/tokens';

/** The print view cannot load the app's bundled fonts, so these are the phones' own. */
const TEXT_FONTS = "'Avenir Next', Roboto, 'Noto Sans', sans-serif";
const KEY_FONTS = "Menlo, 'Noto Sans Mono', monospace";

const BASE_STYLES = `
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { font: 10.5px/1.4 ${TEXT_FONTS}; color: ${colors.text}; overflow-wrap: anywhere; }
b { font-weight: 600; }
bdi { white-space: pre-wrap; }
code { font: 10px/1.4 ${KEY_FONTS}; }
li { list-style: none; }
h3 { font-size: 12px; }
.muted { color: ${colors.textSecondary}; }
.new-page { break-before: page; }
.heading { display: flex; align-items: baseline; justify-content: space-between; margin-bottom: 10px; padding-bottom: 4px; border-bottom: 2px solid ${colors.primary}; }
.heading h2 { font-size: 20px; color: ${colors.primary}; }
.heading p { color: ${colors.textSecondary}; }
.columns { display: flex; gap: 8px; }
.columns > * { flex: 1; min-width: 0; }
.card { padding: 8px 12px; border: 1px solid ${colors.border}; border-radius: 10px; background: ${colors.surface}; }
.score, .pill { flex: none; padding: 1px 7px; border: 1px solid; border-radius: 6px; font-size: 9.5px; white-space: nowrap; }
.score b { font-size: 11px; font-weight: 700; }
.pill { color: ${colors.primary}; font-weight: 600; background: ${colors.background}; }
.low { color: ${colors.success}; border-color: transparent; background: ${colors.successContainer}; }
.watch { color: ${colors.warning}; background: ${colors.warningContainer}; }
.stale { color: ${colors.onPrimary}; border-color: ${colors.error}; background: ${colors.error}; }
`;

const COVER_STYLES = `
.cover { font-size: 12px; }
.cover h3 { margin-bottom: 6px; font-size: 14px; color: ${colors.primary}; }
.banner { padding: 36px; border-radius: 20px; color: ${colors.onHeader}; background: ${colors.header} radial-gradient(circle at 40px -50px, ${colors.headerAccent} 430px, ${colors.header} 431px); }
.brand { display: flex; align-items: center; gap: 8px; margin-bottom: 200px; font-size: 20px; font-weight: 700; }
.brand svg { width: 30px; height: 30px; fill: none; stroke: currentColor; stroke-width: 1.8; stroke-linecap: round; stroke-linejoin: round; }
.subject { font-size: 13px; font-weight: 600; letter-spacing: 0.12em; text-transform: uppercase; }
h1 { font-size: 46px; line-height: 1.2; }
.date { margin: 4px 0 44px; font-size: 18px; }
.tile { padding: 12px 16px; border-radius: 12px; background: ${colors.headerTile}; }
.tile b { display: block; font-size: 30px; line-height: 1.2; font-weight: 700; }
.details { gap: 36px; padding: 30px 36px; }
.contents li { display: flex; justify-content: space-between; padding: 0 0 5px; margin-bottom: 5px; border-bottom: 1px solid ${colors.border}; }
.notice { padding: 22px 35px; border-radius: 16px; break-inside: avoid; }
.notice p { margin-bottom: 10px; }
.notice ul { display: grid; grid-template-columns: repeat(4, 1fr); gap: 8px; }
.notice li::before { content: ''; display: inline-block; width: 10px; height: 10px; margin: 0 7px -1px 0; border: 1px solid ${colors.primary}; border-radius: 3px; background: ${colors.background}; }
`;

const SUMMARY_STYLES = `
.summary > .columns { margin-bottom: 8px; }
.summary h3 { display: flex; align-items: baseline; justify-content: space-between; margin-bottom: 2px; }
.summary small { font-size: 9.5px; font-weight: 400; color: ${colors.textSecondary}; }
.states { color: ${colors.textSecondary}; }
.states b { display: block; font-size: 20px; line-height: 1.2; font-weight: 700; color: ${colors.text}; }
.chart { display: flex; align-items: flex-end; height: 94px; text-align: center; }
.chart div { flex: 1; }
.chart i { display: block; margin: 0 7px; border-radius: 4px 4px 0 0; background: ${colors.primary}; }
.chart p { padding-top: 2px; border-top: 1px solid ${colors.outline}; font-size: 9.5px; color: ${colors.textSecondary}; }
.entry { display: flex; align-items: center; gap: 6px; padding: 3px 0; border-top: 1px solid ${colors.border}; font-size: 10px; }
.entry > div { flex: 1; min-width: 0; }
.entry code { display: block; font-size: 10px; }
.one-line, .one-line bdi { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
.status { flex: none; font-weight: 600; }
.more { padding-top: 2px; border-top: 1px solid ${colors.border}; font-size: 9.5px; font-weight: 600; color: ${colors.primary}; }
`;

/** The first flag starts a page already; moving it whole would strand the heading. */
const FLAG_STYLES = `
article { margin-top: 10px; padding-bottom: 6px; border: 1px solid ${colors.outline}; border-radius: 10px; break-inside: avoid; }
article:first-of-type { break-inside: auto; }
article header { display: flex; align-items: center; gap: 6px; padding: 6px 12px; border-radius: 9px 9px 0 0; background: ${colors.primaryContainer}; }
article header div { flex: 1; min-width: 0; }
article header code { font-size: 12px; font-weight: 700; }
dl { display: flex; flex-wrap: wrap; padding: 4px 4px 4px 12px; }
dl div { min-width: 19.9%; padding: 2px 8px 1px 0; }
dt, .label { font-size: 9.5px; color: ${colors.textSecondary}; }
dd { font-weight: 600; }
.row { padding: 1px 12px 1px 104px; }
.label { display: inline-block; width: 92px; margin-left: -92px; }
.next-step { margin-bottom: 4px; padding-top: 4px; padding-bottom: 4px; border: solid ${colors.border}; border-width: 1px 0; background: ${colors.surface}; }
.next-step b { color: ${colors.primary}; }
.part { display: inline-block; margin-right: 12px; }
.warning, .warning .label { font-weight: 600; color: ${colors.warning}; }
.passing { color: ${colors.success}; }
.failing { color: ${colors.error}; }
`;

const LOG_STYLES = `
.empty-log { margin-top: 24px; break-inside: avoid; }
table { width: 100%; table-layout: fixed; border-collapse: collapse; }
tr { break-inside: avoid; }
tbody tr:first-child { break-inside: auto; }
th, td { padding: 4px 10px 4px 0; border-bottom: 1px solid ${colors.border}; text-align: left; vertical-align: top; }
th { font-size: 9.5px; font-weight: 600; color: ${colors.textSecondary}; border-color: ${colors.outline}; }
th:nth-child(1) { width: 84px; }
th:nth-child(2) { width: 116px; }
td code { color: ${colors.primary}; }
`;

/** Only Chromium prints `footerText` and the page numbers; WebKit has no page margin boxes. */
export function renderStyleSheet(footerText: string): string {
  const { width, height, margin } = PAGE_LAYOUT;
  const footerStyle = `font: 8.5px ${TEXT_FONTS}; color: ${colors.textSecondary};`;
  const pageStyles = `
@page {
  size: ${width}pt ${height}pt;
  margin: ${margin}pt;
  @bottom-left { content: '${footerText}'; ${footerStyle} }
  @bottom-right { content: counter(page) ' / ' counter(pages); ${footerStyle} }
}
@page :first { @bottom-left { content: none; } @bottom-right { content: none; } }`;
  return pageStyles + BASE_STYLES + COVER_STYLES + SUMMARY_STYLES + FLAG_STYLES + LOG_STYLES;
}
