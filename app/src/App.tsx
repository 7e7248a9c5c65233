import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Root } from './components/navigation/Root';
import { ConfirmHost } from './components/ui/ConfirmHost';
import { ToastHost } from './components/ui/ToastHost';
import { QueryProvider } from './providers/api/QueryProvider';
import { ConnectivityProvider } from './providers/connectivity/ConnectivityProvider';
import { LanguageProvider } from './providers/language/LanguageProvider';
import { SessionProvider } from './providers/session/SessionProvider';
import { ThemeProvider } from './providers/theme/ThemeProvider';
import { page } from './services/page';

// The splash stays until the session and its cache are read, so that the first screen drawn is the right one.
void preventAutoHideAsync();
page.keepForOffline();

export function Providers({ children }: { children: ReactNode }) {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ThemeProvider>
        <LanguageProvider>
          <ConnectivityProvider>
            <SessionProvider>
              <ToastHost>
                <QueryProvider>
                  <ConfirmHost>{children}</ConfirmHost>
                </QueryProvider>
              </ToastHost>
            </SessionProvider>
          </ConnectivityProvider>
        </LanguageProvider>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}

export function App() {
  return (
    <Providers>
      <Root />
    </Providers>
  );
}
