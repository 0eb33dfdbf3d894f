import Download from 'lucide-react-native/icons/download';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import { Button } from 'src/components/ui/Button';
import { Notice } from 'src/components/ui/Notice';
import { TextCard } from 'src/components/ui/TextCard';
import type { BackupParseResult } from 'src/domain/backup';
import { hasUserData } from 'src/domain/records';
import { useActions, useStoreState } from 'src/hooks/useAppStore';
import { useAsyncTask } from 'src/hooks/useAsyncTask';
import { Screen } from 'src/screens/shared/Screen';
import { ScrollContent } from 'src/screens/shared/ScrollContent';
import { StackHeader } from 'src/screens/shared/StackHeader';

import { BACKUP_ERROR_TEXTS } from './backupErrorTexts';
import { RestorePreview } from './RestorePreview';

function BackupCard(): ReactNode {
  const [shareBackup, isSharing] = useAsyncTask(useActions().shareBackup, {
    title: 'The backup couldn’t be made',
    message: 'Check that your phone has free space, then try again.',
  });
  return (
    <TextCard
      title="Back up"
      text="Tenmoon has no cloud. Save one file with everything in it, and keep it somewhere other than this phone.">
      <Notice
        icon={LockKeyholeOpen}
        title="Keep it private"
        text="Anyone who has the file can read it."
      />
      <Button label="Save a backup" icon={Download} disabled={isSharing} onPress={shareBackup} />
    </TextCard>
  );
}

export function BackupScreen(): ReactNode {
  const { pickBackup } = useActions();
  const hasData = useStoreState(hasUserData);
  const [result, setResult] = useState<BackupParseResult | null>(null);
  const [chooseFile, isChoosing] = useAsyncTask(async () => setResult(await pickBackup()), {
    title: 'That file couldn’t be opened',
    message: 'It may not be a text file, or it may still be downloading. Nothing was changed.',
  });

  // The error is at the end of the screen, which is out of view on a small phone.
  const scrollViewRef = useRef<ScrollView>(null);
  useEffect(() => {
    if (result?.error) scrollViewRef.current?.scrollToEnd();
  }, [result]);

  return (
    <Screen header={<StackHeader title="Back up or restore" />}>
      {result?.backup ? (
        <RestorePreview backup={result.backup} onCancel={() => setResult(null)} />
      ) : (
        <ScrollContent ref={scrollViewRef}>
          {hasData && <BackupCard />}
          <TextCard
            title="Restore"
            text="Choose a Tenmoon backup. You’ll see what it holds before anything is replaced.">
            {result?.error && <Notice tone="error" {...BACKUP_ERROR_TEXTS[result.error]} />}
            <Button
              label="Choose a backup file"
              icon={FolderOpen}
              variant={hasData ? 'tonal' : 'primary'}
              disabled={isChoosing}
              onPress={chooseFile}
            />
          </TextCard>
        </ScrollContent>
      )}
    </Screen>
  );
}
