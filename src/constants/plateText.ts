import type { Plate, PlateMatchField } from '../domain/plateSearch';
import { formatCount } from '../utils/format';

export const PLATE_TEXT = {
  checksTitle: 'Verify in the deployed system',
  formatNumber: (plateId: number): string => `Plate ${plateId}`,
  formatPosition: (plateId: number, plateCount: number): string => `${plateId} of ${plateCount}`,
  previous: 'Previous',
  next: 'Next',
} as const;

export const PLATE_LIBRARY_TEXT = {
  title: 'Plates',
  searchPlaceholder: 'Search title, topic or text',
  topics: 'Topics',
  allTopics: 'All',
  matchHeadings: {
    title: 'In the title',
    topic: 'In the topic',
    text: 'In the text',
  } satisfies Record<PlateMatchField, string>,
  noMatchTitle: 'No plates match',
  noMatchMessage: 'Try a shorter search or another word, such as “cache” or “expiry”.',
  searchAllTopics: 'Search all topics',
  formatOtherTopics: (topic: string, plateCount: number): string =>
    `Nothing in ${topic} matches, but other topics have ${formatCount(plateCount, 'plate')}.`,
  formatPlateCount: (plateCount: number): string => formatCount(plateCount, 'plate'),
  formatChip: (topic: string, plateCount: number): string => `${topic} · ${plateCount}`,
  formatChipLabel: (topic: string, plateCount: number): string =>
    `${topic}, ${formatCount(plateCount, 'plate')}`,
  formatRowLabel: ({ id, title, topic }: Plate): string => `Plate ${id}. ${title}. ${topic}`,
  formatNumberAndTopic: ({ id, topic }: Plate): string => `Plate ${id} · ${topic}`,
} as const;
