import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { ErrorState } from '../components/molecules/ErrorState';
import { ErrorBoundary } from '../components/organisms/ErrorBoundary';
import { FillingScrollView } from '../components/templates/FillingScrollView';
import { ScreenFrame } from '../components/templates/ScreenFrame';
import { useServices } from '../context/ServicesContext';
import { ToastProvider } from '../context/ToastContext';
import { useStore } from '../hooks/useStore';
import type { Runtime } from '../modules/runtime/createRuntime';
import { RuntimeContext } from '../modules/runtime/RuntimeContext';
import { useRuntimeQuery } from '../modules/runtime/useRuntimeQuery';
import { ThemeContext } from '../theme';
import { RootNavigator } from './RootNavigator';

function useSystemColorScheme() {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

function RunningApp({ runtime }: { runtime: Runtime }) {
  const systemColorScheme = useSystemColorScheme();
  const appearance = useStore(runtime.settingsStore, settings => settings.appearance);

  useEffect(() => {
    runtime.services.setNativeAppearance(appearance);
  }, [appearance, runtime]);

  return (
    <RuntimeContext value={runtime}>
      <ThemeContext value={appearance === 'system' ? systemColorScheme : appearance}>
        <ErrorBoundary onError={runtime.services.reporter.recordError}>
          <ToastProvider>
            <RootNavigator />
          </ToastProvider>
        </ErrorBoundary>
      </ThemeContext>
    </RuntimeContext>
  );
}

/** Opens local storage behind the boot splash, then shows the app or a way to try again. */
export function Startup() {
  const services = useServices();
  const systemColorScheme = useSystemColorScheme();
  const { data: runtime, isFetched, refetch } = useRuntimeQuery();

  useEffect(() => {
    if (isFetched) {
      services.hideBootSplash();
    }
  }, [isFetched, services]);

  if (runtime) {
    return <RunningApp runtime={runtime} />;
  }
  return (
    isFetched && (
      <ThemeContext value={systemColorScheme}>
        <ScreenFrame>
          <FillingScrollView>
            <ErrorState
              title="Aim36 couldn’t open your data"
              message="Nothing was erased. Make sure your device has free storage and the app is up to date, then try again."
              onRetry={refetch}
            />
          </FillingScrollView>
        </ScreenFrame>
      </ThemeContext>
    )
  );
}
