/** Text that a user typed enters the document only through these functions, which escape it. */
import { STALE_BAND_LABELS } from '../../../constants/labels';
import { getStaleBand } from '../../../domain/staleScore';

const SPECIAL_CHARACTER_PATTERN = /[&<>"']/g;

export function escapeHtml(text: string): string {
  return text.replace(SPECIAL_CHARACTER_PATTERN, (character) => `&#${character.charCodeAt(0)};`);
}

/** Keeps the line breaks and the writing direction of what the user typed. */
export function renderUserText(text: string): string {
  return `<bdi>${escapeHtml(text)}</bdi>`;
}

export function renderKey(key: string): string {
  return `<code>${escapeHtml(key)}</code>`;
}

/** The band is named, and each has its own fill, so that it survives a greyscale printer. */
export function renderScoreBadge(score: number): string {
  const band = getStaleBand(score);
  return `<span class="score ${band}"><b>${score}</b> ${STALE_BAND_LABELS[band]}</span>`;
}

export function renderSectionHeading(label: string, subtitleText: string): string {
  return `<header class="heading"><h2>${escapeHtml(label)}</h2><p>${escapeHtml(subtitleText)}</p></header>`;
}
