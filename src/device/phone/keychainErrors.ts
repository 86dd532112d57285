/** errSecUserCanceled, errSecAuthFailed and errSecInteractionNotAllowed. */
const IOS_DENIAL_CODES = ['-128', '-25293', '-25308'];
/** How react-native-keychain words every error of Android's BiometricPrompt. */
const ANDROID_PROMPT_ERROR = /^code: \d+, msg:/;
/** Removing the screen lock invalidates the key, or deletes it so that a new key fails the tag. */
const ANDROID_INVALID_KEY_ERROR = /permanently invalidated|tag verification failed/i;

/** Classifies a rejection of react-native-keychain. Null means that it is unexpected. */
export function classifyKeychainError(error: unknown): 'denied' | 'missing' | null {
  if (!(error instanceof Error)) return null;
  if ('code' in error && IOS_DENIAL_CODES.includes(String(error.code))) return 'denied';
  if (ANDROID_PROMPT_ERROR.test(error.message)) return 'denied';
  return ANDROID_INVALID_KEY_ERROR.test(error.message) ? 'missing' : null;
}
