import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';

import { Button } from 'src/components/ui/Button';
import { Notice } from 'src/components/ui/Notice';
import { useAnnouncement } from 'src/components/ui/useAnnouncement';
import type { Backup } from 'src/domain/backup';
import { hasUserData } from 'src/domain/records';
import { useActions, useServices, useStoreState } from 'src/hooks/useAppStore';
import { useOpenHome } from 'src/hooks/useOpenHome';
import { ScrollContent } from 'src/screens/shared/ScrollContent';

import { BackupContents } from './BackupContents';

interface RestorePreviewProps {
  backup: Backup;
  onCancel: () => void;
}

export function RestorePreview({ backup, onCancel }: RestorePreviewProps): ReactNode {
  const openHome = useOpenHome();
  const { restoreBackup } = useActions();
  const { dialogs } = useServices();
  const hasData = useStoreState(hasUserData);
  const [status, setStatus] = useState<'idle' | 'writing' | 'settled'>('idle');
  // After a failed write, success waits until the error banner's Retry has written the rest.
  const isRestored = useStoreState(state => status === 'settled' && state.saveError === null);
  useAnnouncement(isRestored ? 'Backup restored' : null);

  async function handleRestore(): Promise<void> {
    const confirmation = {
      title: 'Replace your data?',
      message:
        'Everything in Tenmoon on this phone will be replaced by this backup. This can’t be undone.',
      confirmLabel: 'Replace',
    };
    if (hasData && !(await dialogs.confirmAction(confirmation))) return;
    setStatus('writing');
    await restoreBackup(backup);
    setStatus('settled');
  }

  const footer = isRestored ? (
    <>
      <Notice
        tone="tertiary"
        icon={CircleCheck}
        title="Backup restored"
        text="Everything in it is now on this phone."
      />
      <Button label="Done" onPress={openHome} />
    </>
  ) : (
    <>
      <Button label="Restore this backup" disabled={status !== 'idle'} onPress={handleRestore} />
      <Button label="Cancel" variant="outline" disabled={status !== 'idle'} onPress={onCancel} />
    </>
  );
  return (
    <ScrollContent footer={footer}>
      <BackupContents backup={backup} />
    </ScrollContent>
  );
}
