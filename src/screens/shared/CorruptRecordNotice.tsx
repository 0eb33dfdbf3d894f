import type { ReactNode } from 'react';

import { Notice } from 'src/components/ui/Notice';
import type { RecordName } from 'src/domain/records';
import { useStoreState } from 'src/hooks/useAppStore';

interface CorruptRecordNoticeProps {
  name: Exclude<RecordName, 'settings'>;
}

const TEXTS = {
  pregnancy: { title: 'Your saved dates couldn’t be read', text: 'Please enter them again.' },
  contact: { title: 'Your saved number couldn’t be read', text: 'Please enter it again.' },
  kickSessions: { title: 'Some sessions couldn’t be read', text: 'Any others are shown below.' },
  kicks: { title: 'Some kicks couldn’t be read', text: 'This count may be lower than yours.' },
  contractions: {
    title: 'Some contractions couldn’t be read',
    text: 'Any others are shown below.',
  },
};

export function CorruptRecordNotice({ name }: CorruptRecordNoticeProps): ReactNode {
  const isCorrupt = useStoreState(state => state.corruptRecordNames.includes(name));
  return isCorrupt && <Notice tone="error" {...TEXTS[name]} />;
}
