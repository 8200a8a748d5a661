import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApp, useGate, useLock } from '../hooks/useApp';
import { ClinicContext, useClinicReady } from '../hooks/useClinic';
import { SheetHost } from '../primitives/SheetHost';
import { ToastHost } from '../primitives/Toast';
import { LoadingScreen } from '../screens/account/LoadingScreen';
import { SetupScreen } from '../screens/account/SetupScreen';
import { ShutOutScreen } from '../screens/account/ShutOutScreen';
import { UnlockScreen } from '../screens/account/UnlockScreen';
import { ClinicStack } from './ClinicStack';
import { SignedOutStack } from './SignedOutStack';

/** The chain of gates before the app. What lies behind a closed one is not mounted. */
export function Gates(): ReactNode {
  const gate = useGate();
  switch (gate.at) {
    case 'loading':
      return <LoadingScreen problem={gate.problem} />;
    case 'signed-out':
      return <SignedOutStack />;
    case 'not-staff':
    case 'suspended':
      return <ShutOutScreen cause={gate.at} />;
    case 'setup':
      return <SetupScreen />;
    case 'clinic':
      return (
        <ClinicContext value={gate}>
          <Privacy>
            <Clinic justSetUp={gate.justSetUp} />
          </Privacy>
        </ClinicContext>
      );
  }
}

/** Unlike the other gates, the lock leaves the screens mounted, so that an open form survives. */
function Privacy({ children }: { children: ReactNode }): ReactNode {
  const { phone, report } = useApp();
  const { locked } = useLock();
  useEffect(() => {
    phone.setCovered(true).catch(report);
    return () => void phone.setCovered(false).catch(report);
  }, [phone, report]);

  return (
    <>
      <View
        aria-hidden={locked}
        collapsable={false}
        style={[styles.screens, locked && styles.hidden]}
      >
        {children}
      </View>
      {locked && (
        <View style={StyleSheet.absoluteFill}>
          <UnlockScreen />
        </View>
      )}
    </>
  );
}

function Clinic({ justSetUp }: { justSetUp: boolean }): ReactNode {
  const { ready, problem } = useClinicReady();
  if (!ready) return <LoadingScreen problem={problem} />;
  // Sheets and dialogs get a host here, where they know the clinic and lie under the lock.
  return (
    <ToastHost>
      <SheetHost>
        <ClinicStack justSetUp={justSetUp} />
      </SheetHost>
    </ToastHost>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
