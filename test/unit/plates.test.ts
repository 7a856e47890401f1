import { createHash } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { PLATE_IMAGES } from '../../src/assets/plates/plateImages';
import { getTopicIcon } from '../../src/components/plates/topicIcons';
import { getPlateExcerpt, searchPlates } from '../../src/domain/plateSearch';
import type { Plate } from '../../src/domain/plateSearch';
import { PLATES } from '../../src/services/plateCatalogue';
import { groupItems } from '../../src/utils/collections';

const PLATE_COUNT = 110;

function getImagePath({ imageAsset }: Plate) {
  return path.join(__dirname, '../../src/assets/plates', imageAsset);
}

function createPlate(id: number, fields: Partial<Plate>): Plate {
  return { id, topic: '', title: '', body: '', imageAsset: '', checks: [], altText: '', ...fields };
}

function findMatchIds(plates: Plate[], searchText: string) {
  return searchPlates(plates, searchText).map(({ plate }) => plate.id);
}

describe('plate catalogue', () => {
  test('the IDs run from 1 to 110', () => {
    const expectedIds = Array.from({ length: PLATE_COUNT }, (_, index) => index + 1);

    expect(PLATES.map(({ id }) => id)).toEqual(expectedIds);
  });

  test('each of 11 topics has 10 consecutive plates', () => {
    const topicPlates = Array.from(groupItems(PLATES, ({ topic }) => topic).values());

    expect(topicPlates.map((plates) => plates.length)).toEqual(Array(11).fill(10));
    expect(topicPlates.flat()).toEqual(PLATES);
  });

  test('each topic has its own icon', () => {
    const icons = new Set(PLATES.map(({ topic }) => getTopicIcon(topic)));

    expect(icons.size).toBe(11);
    expect(icons).not.toContain(getTopicIcon('Unknown topic'));
  });

  test.each(['title', 'body', 'altText'] as const)('every plate has its own %s', (field) => {
    expect(new Set(PLATES.map((plate) => plate[field]).filter(Boolean)).size).toBe(PLATE_COUNT);
  });

  test('every plate has two to four checks', () => {
    expect(PLATES.filter(({ checks }) => checks.length < 2 || checks.length > 4)).toEqual([]);
  });

  test('every plate has a bundled image', () => {
    expect(Object.keys(PLATE_IMAGES)).toEqual(PLATES.map(({ imageAsset }) => imageAsset));
  });

  test('no two images are the same', () => {
    const hashes = PLATES.map((plate) =>
      createHash('sha256')
        .update(readFileSync(getImagePath(plate)))
        .digest('hex'),
    );

    expect(new Set(hashes).size).toBe(PLATE_COUNT);
  });

  test('the images take under 6 MB', () => {
    const byteCount = PLATES.reduce((sum, plate) => sum + statSync(getImagePath(plate)).size, 0);

    expect(byteCount).toBeLessThan(6_000_000);
  });

  test('searching for a title finds its plate by title', () => {
    const missedPlates = PLATES.filter(
      (plate) =>
        !searchPlates(PLATES, plate.title).some(
          (match) => match.plate === plate && match.field === 'title',
        ),
    );

    expect(missedPlates).toEqual([]);
  });
});

describe('searchPlates', () => {
  const plates = [
    createPlate(1, { title: 'Ramps', body: 'Clear the cache.\n\nDon’t wait.' }),
    createPlate(2, { title: 'Polling', topic: 'Cache behaviour' }),
    createPlate(3, { title: 'Cache keys' }),
    createPlate(4, { title: 'Drills', checks: ['Flip the kill switch (twice).'] }),
  ];

  test('title matches come before topic matches, and those before text matches', () => {
    expect(findMatchIds(plates, 'cache')).toEqual([3, 2, 1]);
  });

  test.each([
    ['a blank search', '  ', [1, 2, 3, 4]],
    ['one character', 'y', [3]],
    ['capitals', 'POLLING', [2]],
    ['words in another order', 'keys cache', [3]],
    ['words from different fields', 'ramps clear', [1]],
    ['a word in a check', 'flip', [4]],
    ['a hyphen in place of a space', 'kill-switch', [4]],
    ['a straight apostrophe', "don't", [1]],
    ['a regular expression character', '(', [4]],
    ['one word that no plate has', 'cache zebra', []],
  ])('handles %s', (_description, searchText, expectedIds) => {
    expect(findMatchIds(plates, searchText)).toEqual(expectedIds);
  });
});

describe('getPlateExcerpt', () => {
  const plate = createPlate(1, { body: 'Every layer keeps its last value.\n\nCaches expire.' });

  test('starts at a whole word shortly before the match', () => {
    expect(getPlateExcerpt(plate, 'cache')).toEqual({
      prefix: '…its last value. ',
      match: 'Cache',
      suffix: 's expire.',
    });
  });

  test('keeps the opening words before an early match', () => {
    expect(getPlateExcerpt(plate, 'keeps').prefix).toBe('Every layer ');
  });

  test('is the whole text when no term is in it', () => {
    expect(getPlateExcerpt(plate, 'zebra')).toEqual({
      prefix: '',
      match: '',
      suffix: 'Every layer keeps its last value. Caches expire.',
    });
  });
});
