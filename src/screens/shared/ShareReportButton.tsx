import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { IconButton } from 'src/components/ui/IconButton';
import { useShareReport } from 'src/hooks/useShareReport';

export function ShareReportButton(): ReactNode {
  const [shareReport, isSharing] = useShareReport();
  return (
    <IconButton label="Share a report" icon={Share} disabled={isSharing} onPress={shareReport} />
  );
}
