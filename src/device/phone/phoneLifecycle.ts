import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { AppState, Platform } from 'react-native';

import type { Lifecycle } from '../lifecycle';

const MAX_BLUR_INTENSITY = 1;

export const phoneLifecycle: Lifecycle = {
  subscribeToVisibility(listener) {
    // iOS also reports "inactive", for example under the biometric prompt. That is not leaving.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener('foreground');
      if (state === 'background') listener('background');
    });
    return () => subscription.remove();
  },
  setContentHidden(isHidden) {
    if (Platform.OS === 'ios') {
      return isHidden
        ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : disableAppSwitcherProtectionAsync();
    }
    return isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
  },
};
