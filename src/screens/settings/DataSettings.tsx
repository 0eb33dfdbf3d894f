import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { ListGroup } from 'src/components/ui/ListGroup';
import { ListRow } from 'src/components/ui/ListRow';
import { useDeleteAllData } from 'src/hooks/useDeleteAllData';
import { useShareReport } from 'src/hooks/useShareReport';

export function DataSettings(): ReactNode {
  const navigation = useNavigation();
  const [shareReport, isSharing] = useShareReport();
  const [deleteAllData, isDeleting] = useDeleteAllData();
  return (
    <ListGroup label="Your data">
      <ListRow
        icon={FileText}
        tone="secondary"
        title="Share a report"
        subtitle="A PDF for your midwife or doctor"
        isPending={isSharing}
        onPress={shareReport}
      />
      <ListRow
        icon={Download}
        tone="tertiary"
        title="Back up or restore"
        subtitle="A file that you keep"
        onPress={() => navigation.navigate('Backup')}
      />
      <ListRow
        icon={Trash}
        tone="error"
        title="Delete all data"
        subtitle="Remove everything from this phone"
        isPending={isDeleting}
        onPress={deleteAllData}
      />
    </ListGroup>
  );
}
