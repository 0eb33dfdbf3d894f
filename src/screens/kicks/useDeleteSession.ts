import { useActions, useServices } from 'src/hooks/useAppStore';

/** Returns a function that asks for confirmation and resolves to whether it deleted the session. */
export function useDeleteSession(sessionId: string): () => Promise<boolean> {
  const { dialogs } = useServices();
  const { deleteKickSession } = useActions();
  return async () => {
    const isConfirmed = await dialogs.confirmAction({
      title: 'Delete this session?',
      message: 'Its kicks and note will be removed. This can’t be undone.',
      confirmLabel: 'Delete',
    });
    if (isConfirmed) deleteKickSession(sessionId);
    return isConfirmed;
  };
}
