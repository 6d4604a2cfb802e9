import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ServicesContext } from './src/context/ServicesContext';
import { createQueryClient } from './src/modules/runtime/queryClient';
import { Startup } from './src/navigation/Startup';
import type { Services } from './src/services/types';

export function App({ services }: { services: Services }) {
  const [queryClient] = useState(() => createQueryClient(services.reporter));
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <Startup />
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}
