import { useState } from 'react';

import type { DialogText } from 'src/services/types';

import { useServices } from './useAppStore';

export type AsyncTask = [runTask: () => void, isPending: boolean];

/** Tracks whether task is running, and shows failureText in a dialog when it rejects. */
export function useAsyncTask(task: () => Promise<void>, failureText: DialogText): AsyncTask {
  const { dialogs, logError } = useServices();
  const [isPending, setIsPending] = useState(false);

  function runTask(): void {
    setIsPending(true);
    task()
      .catch((error: unknown) => {
        logError(error);
        dialogs.showMessage(failureText);
      })
      .finally(() => setIsPending(false));
  }

  return [runTask, isPending];
}
