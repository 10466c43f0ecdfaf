import { useEffect, useState, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSettings } from '../../queries/useSettings';
import { ServicesContext, useServices } from '../../services/ServicesContext';
import { createAppLock } from './appLock';
import { IsLockedContext } from './IsLockedContext';
import { LockScreen } from './LockScreen';

/** Covers `children` while the app is locked. They stay mounted, so that a form keeps what was typed. */
export function AppLockGate({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const { isAppLockOn } = useSettings();
  const [appLock] = useState(() =>
    createAppLock(services, {
      isInitiallyLocked: isAppLockOn,
      doSystemScreensCauseBackground: Platform.OS === 'android',
    }),
  );
  const status = useSyncExternalStore(appLock.subscribe, appLock.getStatus);
  const isLocked = isAppLockOn && status !== 'unlocked';

  useEffect(() => (isAppLockOn ? appLock.start() : appLock.reset()), [appLock, isAppLockOn]);
  useEffect(() => {
    // After a failure, the lock screen still covers the app from the moment it enters the background.
    services.authenticator.setSnapshotHidden(isAppLockOn).catch(() => undefined);
  }, [isAppLockOn, services]);

  return (
    <View style={styles.fill}>
      <View aria-hidden={isLocked} collapsable={false} style={[styles.fill, isLocked && styles.hidden]}>
        <ServicesContext value={appLock.services}>
          <IsLockedContext value={isLocked}>{children}</IsLockedContext>
        </ServicesContext>
      </View>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <LockScreen hasFailed={status === 'failed'} onUnlock={appLock.unlock} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, hidden: { opacity: 0, pointerEvents: 'none' } });
