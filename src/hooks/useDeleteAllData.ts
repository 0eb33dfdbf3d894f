import { useActions, useServices } from './useAppStore';
import { useAsyncTask, type AsyncTask } from './useAsyncTask';

export function useDeleteAllData(): AsyncTask {
  const { dialogs } = useServices();
  const { deleteAllData } = useActions();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.confirmAction({
      title: 'Delete all data?',
      message:
        'Your dates, kick sessions, contractions, saved number and settings will be removed from this phone. This can’t be undone.',
      confirmLabel: 'Delete all data',
    });
    if (isConfirmed) await deleteAllData();
  }

  return useAsyncTask(confirmDeletion, {
    title: 'Not everything was deleted',
    message: 'Some of your data is still on this phone. Please try again.',
  });
}
