/** The development entry. A phone gets the device adapters and a browser gets the stand-ins. */
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '../src/App';
import { createDeviceAdapters } from '../src/platform/device/createDeviceAdapters';
import { withBrowserStandIns } from './browser/withBrowserStandIns';
import { withDataset } from './sample-data/withDataset';

const isBrowser = Platform.OS === 'web';
const urlParameters = new URLSearchParams(isBrowser ? window.location.search : '');
const datasetName = urlParameters.get('dataset') ?? process.env.EXPO_PUBLIC_DATASET;

const deviceAdapters = datasetName
  ? withDataset(createDeviceAdapters(`flagdocket-${datasetName}.db`), datasetName)
  : createDeviceAdapters();
const platform = isBrowser
  ? withBrowserStandIns(deviceAdapters, urlParameters.get('fault'))
  : deviceAdapters;

registerRootComponent(() => createElement(App, { platform }));
