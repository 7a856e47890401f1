import { screen } from '@testing-library/react-native';

import { PLATES } from '../../src/services/plateCatalogue';
import { enterText, press, renderApp } from '../support/screenDriver';

const SEARCH_LABEL = 'Search title, topic or text';

async function openLibrary(searchText = '') {
  await renderApp();
  await press('Plates');
  await enterText(SEARCH_LABEL, searchText);
}

async function openPlate(plateId: number) {
  await openLibrary(PLATES[plateId - 1]!.title);
  await press(new RegExp(`^Plate ${plateId}\\. `));
}

function getListedPlateIds() {
  return screen
    .getAllByRole('button', { name: /^Plate \d+\. / })
    .map(({ props }) => Number(/\d+/.exec(props.accessibilityLabel)));
}

describe('Plate library', () => {
  test('groups the plates under their topic, with its count', async () => {
    await openLibrary();

    expect(screen.getByRole('heading', { name: 'Rollout' })).toBeOnTheScreen();
    expect(screen.getByText('10 plates')).toBeOnTheScreen();
    expect(getListedPlateIds().slice(0, 3)).toEqual([1, 2, 3]);
  });

  test('mounts only some of the 110 rows', async () => {
    await openLibrary();

    expect(getListedPlateIds().length).toBeLessThan(60);
  });

  test('a topic chip lists that topic', async () => {
    await openLibrary();

    await press('Cleanup, 10 plates', 'radio');

    expect(getListedPlateIds()[0]).toBe(81);
  });

  test('the All chip lifts the topic', async () => {
    await openLibrary();
    await press('Cleanup, 10 plates', 'radio');

    await press('All, 110 plates', 'radio');

    expect(getListedPlateIds()[0]).toBe(1);
  });

  test('a search for "kill" lists title matches before topic matches', async () => {
    await openLibrary('kill');

    expect(getListedPlateIds().slice(0, 4)).toEqual([21, 26, 29, 22]);
  });

  test('a search leaves chips only for the topics that match', async () => {
    await openLibrary('Switch polarity');

    expect(screen.getByRole('radio', { name: /^Kill switches/ })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: /^Rollout/ })).not.toBeOnTheScreen();
  });

  test('a search with no results can be cleared', async () => {
    await openLibrary('zebra');
    expect(screen.getByText('No plates match')).toBeOnTheScreen();

    await press('Clear search');

    expect(getListedPlateIds()[0]).toBe(1);
  });

  test('a search with results only in other topics offers them', async () => {
    await openLibrary();
    await press('Rollout, 10 plates', 'radio');
    await enterText(SEARCH_LABEL, 'Switch polarity');

    await press('Search all topics');

    expect(getListedPlateIds()[0]).toBe(24);
  });
});

describe('Plate', () => {
  test('shows the number, topic, title, diagram, text and checks', async () => {
    const { topic, title, altText, body, checks } = PLATES[22]!;

    await openPlate(23);

    for (const text of ['Plate 23', topic, title, ...body.split('\n\n'), ...checks]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(screen.getByLabelText(altText)).toBeOnTheScreen();
  });

  test.each([22, 24])('goes from plate 23 to plate %i', async (plateId) => {
    await openPlate(23);

    await press(`Plate ${plateId}`);

    expect(screen.getByRole('heading', { name: PLATES[plateId - 1]!.title })).toBeOnTheScreen();
  });

  test('after paging, Back returns to the library and its search', async () => {
    await openPlate(23);
    await press('Plate 24');
    await press('Plate 25');

    await press('Back');

    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue(PLATES[22]!.title);
  });

  test.each([
    [1, 'Previous'],
    [110, 'Next'],
  ])('plate %i disables %s', async (plateId, name) => {
    await openPlate(plateId);

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });
});
