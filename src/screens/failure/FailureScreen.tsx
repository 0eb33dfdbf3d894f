import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';

import cloudImage from 'assets/illustrations/cloud.webp';
import { Button } from 'src/components/ui/Button';
import { EmptyState } from 'src/components/ui/EmptyState';
import { Footnote } from 'src/components/ui/Footnote';
import { Page } from 'src/components/ui/Page';
import { ScrollContent } from 'src/screens/shared/ScrollContent';

interface FailureScreenProps {
  title: string;
  onRetry: () => void;
}

/** Renders without the store and the navigator. */
export function FailureScreen({ title, onRetry }: FailureScreenProps): ReactNode {
  return (
    <Page>
      <ScrollContent
        footer={
          <Footnote>
            If anything about your health worries you, call your midwife or doctor.
          </Footnote>
        }>
        <EmptyState
          image={cloudImage}
          title={title}
          text="Nothing you saved has been changed. Try again, or restart your phone.">
          <Button label="Retry" icon={RotateCcw} onPress={onRetry} />
        </EmptyState>
      </ScrollContent>
    </Page>
  );
}
