import { useActions } from './useAppStore';
import { useAsyncTask, type AsyncTask } from './useAsyncTask';

export function useShareReport(): AsyncTask {
  return useAsyncTask(useActions().shareReport, {
    title: 'The report couldn’t be shared',
    message: 'Check that your phone has free space, then try again.',
  });
}
