import Clipboard from '@react-native-clipboard/clipboard';
import { openSettings, openURL } from 'expo-linking';

import type { Device } from '../types';
import { createBrightness } from './brightness';
import { reportCrash } from './crashReporting';
import { createNetwork } from './network';
import { pickPhoto, recoverPhoto } from './photoPicker';
import { photoStorage } from './photoStorage';
import { scanner } from './scanner';
import { secureStorage } from './secureStorage';

export function createNativeDevice(): Device {
  return {
    scanner,
    secureStorage,
    brightness: createBrightness(),
    network: createNetwork(),
    photoStorage,
    pickPhoto,
    recoverPhoto,
    copyToClipboard: (text) => Clipboard.setString(text),
    openSettings,
    openUrl: openURL,
    reportCrash,
  };
}
