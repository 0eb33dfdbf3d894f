import type { ReactNode } from 'react';

import { findRunningSession } from 'src/domain/kicks';
import { useStoreState } from 'src/hooks/useAppStore';

import { KickCounter } from './KickCounter';
import { KickHistory } from './KickHistory';

export function KicksScreen(): ReactNode {
  const runningSession = useStoreState(state => findRunningSession(state.kickSessions));
  return runningSession ? <KickCounter session={runningSession} /> : <KickHistory />;
}
