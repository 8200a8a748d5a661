import type { i18n } from 'i18next';
import { useMemo, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import type { Services } from './data/services';
import type { Session } from './data/stores/session';
import { AppContext } from './ui/hooks/useApp';
import { Gates } from './ui/navigation/Gates';
import { CrashScreen } from './ui/screens/CrashScreen';
import { Themed } from './ui/theme/Themed';
import type { Views } from './ui/views/views';

interface Props {
  services: Services;
  session: Session;
  views: Views;
  wording: i18n;
}

export function App({ services, session, views, wording }: Props): ReactNode {
  const app = useMemo(() => ({ ...services, session, views }), [services, session, views]);
  return (
    <AppContext value={app}>
      <Themed wording={wording}>
        <ErrorBoundary FallbackComponent={CrashScreen} onError={services.report}>
          <Gates />
        </ErrorBoundary>
      </Themed>
    </AppContext>
  );
}
