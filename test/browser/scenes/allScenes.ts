import { COMPARE_SCENES } from './compareScenes';
import { FLAG_SCENES } from './flagScenes';
import { IMPORT_SCENES } from './importScenes';
import { PACKET_SCENES } from './packetScenes';
import { PLATE_SCENES } from './plateScenes';
import { REGISTER_SCENES } from './registerScenes';
import { SETTINGS_SCENES } from './settingsScenes';

export const ALL_SCENES = [
  ...REGISTER_SCENES,
  ...FLAG_SCENES,
  ...IMPORT_SCENES,
  ...PACKET_SCENES,
  ...PLATE_SCENES,
  ...COMPARE_SCENES,
  ...SETTINGS_SCENES,
];
