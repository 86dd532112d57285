import { createContext, useEffect, useMemo, useRef, useState, type PropsWithChildren } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { isLockEnabled } from '../../../db/ledgerSecret';
import type { Session } from '../../../db/session';
import {
  ContentVisibilityContext,
  PrivacyCover,
  type ContentVisibility,
} from '../../../ui/PrivacyCover';
import { reauthenticate } from '../appLock';
import { shouldLockOnResume, type ClockReading } from '../rules/shouldLockOnResume';
import { LockScreen } from './LockScreen';

interface LockSetting {
  isEnabled: boolean;
  /** Call it after the keychain has changed. */
  setIsEnabled: (isEnabled: boolean) => void;
}

export const LockSettingContext = createContext<LockSetting | null>(null);

interface ResumeLockProps extends PropsWithChildren {
  session: Session;
  /** Whether an enabled lock prompts before `children` first show. */
  startsLocked: boolean;
}

/**
 * Locks the open app after an absence. `children` stay mounted, so that a half-filled form or an
 * import survives a visit to another app.
 */
export function ResumeLock({ session, startsLocked, children }: ResumeLockProps) {
  const { clock, keychain, lifecycle } = session.device;
  const [isEnabled, setIsEnabled] = useState<boolean>();
  const [visibility, setVisibility] = useState<ContentVisibility>('visible');
  const leftAtRef = useRef<ClockReading>(null);

  useEffect(() => {
    void isLockEnabled(keychain).then((isEnabledAtMount) => {
      if (isEnabledAtMount && startsLocked) setVisibility('hidden');
      setIsEnabled(isEnabledAtMount);
    });
  }, [keychain, startsLocked]);

  useEffect(() => {
    if (!isEnabled) return;
    void lifecycle.setContentHidden(true);
    const unsubscribe = lifecycle.subscribeToVisibility((appVisibility) => {
      const now = { wallTime: clock.getNow(), monotonicTime: clock.getMonotonicTime() };
      const leftAt = leftAtRef.current ?? now;
      const isLeaving = appVisibility === 'background';
      leftAtRef.current = isLeaving ? leftAt : null;
      setVisibility((current) => {
        if (current === 'hidden' || shouldLockOnResume(leftAt, now)) return 'hidden';
        return isLeaving ? 'covered' : 'visible';
      });
    });
    return () => {
      unsubscribe();
      void lifecycle.setContentHidden(false);
    };
  }, [isEnabled, clock, lifecycle]);

  async function unlockApp(): Promise<void> {
    Keyboard.dismiss();
    if (!(await reauthenticate(session))) return;
    // The passcode screen sends the app to the background, which is no new absence.
    leftAtRef.current = null;
    setVisibility('visible');
  }

  const setting = useMemo(
    () => (isEnabled === undefined ? null : { isEnabled, setIsEnabled }),
    [isEnabled],
  );
  if (!setting) return null;
  return (
    <LockSettingContext value={setting}>
      <ContentVisibilityContext value={visibility}>
        {/* Hiding a flattened view would move the native screens to a new parent. */}
        <View collapsable={false} style={visibility === 'hidden' ? styles.hidden : styles.content}>
          {children}
          <PrivacyCover />
        </View>
      </ContentVisibilityContext>
      {visibility === 'hidden' ? <LockScreen session={session} onUnlock={unlockApp} /> : null}
    </LockSettingContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { display: 'none' },
});
