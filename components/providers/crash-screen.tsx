import { router, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/empty-state';
import { reportCrash } from '@/utils/crash-reports';

/** Stands in for the whole app, providers included, so it uses nothing that needs one. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => reportCrash(error), [error]);

  // From home, since the screen that crashed may well do so again.
  function startOver(): void {
    router.replace('/');
    void retry();
  }

  return (
    <View role="alert" className="flex-1 justify-center bg-sheet">
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title="Something went wrong"
        message="Anything you saved or punched is safe."
        action={{ label: 'Back to Earlybell', onPress: startOver }}
      />
    </View>
  );
}
