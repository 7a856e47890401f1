import * as fc from 'fast-check';
import { setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
fc.configureGlobal({ seed: 20270110, numRuns: 60 });
