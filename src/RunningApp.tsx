import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';

import type { Dependencies } from '@/dependencies';
import { DependenciesContext } from '@/hooks/useDependencies';
import { Navigation } from '@/navigation/Navigation';

/** Provides the dependencies, and runs their background work while the app is mounted. */
export function RunningApp({ dependencies }: { dependencies: Dependencies }): ReactElement {
  useEffect(() => {
    const { catalogue, sync } = dependencies;
    catalogue.start();
    sync.start();
    return () => {
      catalogue.stop();
      sync.stop();
    };
  }, [dependencies]);

  return (
    <DependenciesContext value={dependencies}>
      <QueryClientProvider client={dependencies.queryClient}>
        <ActionSheetProvider>
          <Navigation />
        </ActionSheetProvider>
      </QueryClientProvider>
    </DependenciesContext>
  );
}
