import { memoizeByIdentity } from '../utils/memoize';

export interface Plate {
  id: number;
  topic: string;
  title: string;
  /** Plain text. A blank line separates paragraphs. */
  body: string;
  imageAsset: string;
  checks: string[];
  altText: string;
}

/** In order of relevance. */
const PLATE_MATCH_FIELDS = ['title', 'topic', 'text'] as const;
export type PlateMatchField = (typeof PLATE_MATCH_FIELDS)[number];

export interface PlateMatch {
  plate: Plate;
  /** The most relevant field that, with the fields before it, holds every search term. */
  field: PlateMatchField;
}

export interface PlateExcerpt {
  prefix: string;
  match: string;
  suffix: string;
}

/** Few enough that the match shows on the first line of a narrow row. */
const EXCERPT_PREFIX_LENGTH = 18;

/** Keeps every character's index, so that a match can be located in the original text. */
function normalizeText(text: string): string {
  return text.toLowerCase().replace(/[‘’]/g, "'");
}

function parseSearchTerms(searchText: string): string[] {
  return normalizeText(searchText)
    .split(/[\s-]+/)
    .filter(Boolean);
}

function getPlateText({ body, checks }: Plate): string {
  return [body.replace(/\n+/g, ' '), ...checks].join(' ');
}

/** Built by the first search, so that launch does not pay for it. */
const getSearchIndex = memoizeByIdentity((plates: Plate[]) =>
  plates.map((plate) => {
    const title = normalizeText(plate.title);
    const topic = `${title} ${normalizeText(plate.topic)}`;
    return { plate, title, topic, text: `${topic} ${normalizeText(getPlateText(plate))}` };
  }),
);

/**
 * Returns the plates that hold every word of `searchText`, in any case and order. Title matches
 * come first, then topic matches, then the rest. A blank search matches every plate.
 */
export function searchPlates(plates: Plate[], searchText: string): PlateMatch[] {
  const terms = parseSearchTerms(searchText);
  if (terms.length === 0) return plates.map((plate) => ({ plate, field: 'title' }));
  const matches = getSearchIndex(plates).flatMap((entry) => {
    const field = PLATE_MATCH_FIELDS.find((name) =>
      terms.every((term) => entry[name].includes(term)),
    );
    return field ? [{ plate: entry.plate, field }] : [];
  });
  return PLATE_MATCH_FIELDS.flatMap((field) => matches.filter((match) => match.field === field));
}

/** Splits the plate's text at the first search term that it holds, starting a few words earlier. */
export function getPlateExcerpt(plate: Plate, searchText: string): PlateExcerpt {
  const text = getPlateText(plate);
  const normalizedText = normalizeText(text);
  const term = parseSearchTerms(searchText).find((candidate) => normalizedText.includes(candidate));
  if (term === undefined) return { prefix: '', match: '', suffix: text };

  const matchStart = normalizedText.indexOf(term);
  const matchEnd = matchStart + term.length;
  const precedingText = text.slice(0, matchStart);
  return {
    prefix:
      matchStart <= EXCERPT_PREFIX_LENGTH
        ? precedingText
        : `…${precedingText.slice(-EXCERPT_PREFIX_LENGTH).replace(/^\S*\s/, '')}`,
    match: text.slice(matchStart, matchEnd),
    suffix: text.slice(matchEnd),
  };
}
