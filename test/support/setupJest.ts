import * as fc from 'fast-check';
import { setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
fc.configureGlobal({ seed: 20270110, numRuns: 60 });

/** FlatList renders its next batch on a 50 ms timer, which can fire between two `act` scopes. */
function isListBatchWarning([format, componentName]: unknown[]) {
  return String(format).includes('not wrapped in act') && componentName === 'VirtualizedList';
}

const logError = console.error;
console.error = (...args) => {
  if (!isListBatchWarning(args)) logError(...args);
};
