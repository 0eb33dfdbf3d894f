import type { ReactNode } from 'react';

import moonImage from 'assets/illustrations/moon.webp';
import { Button } from 'src/components/ui/Button';
import { EmptyState } from 'src/components/ui/EmptyState';
import { useActions } from 'src/hooks/useAppStore';
import { useDeleteAllData } from 'src/hooks/useDeleteAllData';
import { useOpenHome } from 'src/hooks/useOpenHome';
import { Screen } from 'src/screens/shared/Screen';
import { ScrollContent } from 'src/screens/shared/ScrollContent';
import { StackHeader } from 'src/screens/shared/StackHeader';

export function StopTrackingScreen(): ReactNode {
  const openHome = useOpenHome();
  const { stopTracking } = useActions();
  const [deleteAllData, isDeleting] = useDeleteAllData();

  function handleKeepData(): void {
    stopTracking();
    openHome();
  }

  const footer = (
    <>
      <Button label="Stop and keep my data" disabled={isDeleting} onPress={handleKeepData} />
      <Button
        label="Stop and delete all data"
        variant="destructive"
        disabled={isDeleting}
        onPress={deleteAllData}
      />
    </>
  );
  return (
    <Screen header={<StackHeader title="Stop tracking" />}>
      <ScrollContent footer={footer}>
        <EmptyState
          image={moonImage}
          title="You don’t need a reason"
          text="Tenmoon and its widget will stop showing weeks, sizes and the countdown. If you keep your data, you can undo this in Settings."
        />
      </ScrollContent>
    </Screen>
  );
}
