import type { InitialState } from '@react-navigation/native';

import { useStoreState } from 'src/hooks/useAppStore';

/** Opens Dating Setup above Home after Welcome, or when the stored pregnancy is corrupt. */
export function useInitialState(isFirstSetup: boolean): InitialState {
  const pregnancy = useStoreState(state => state.pregnancy);
  const isPregnancyCorrupt = useStoreState(state => state.corruptRecordNames.includes('pregnancy'));
  const home = { name: 'Tabs' };

  if (!pregnancy && (isFirstSetup || isPregnancyCorrupt)) {
    return { routes: [home, { name: 'DatingMethod' }] };
  }
  if (pregnancy && !pregnancy.outcome && isFirstSetup) {
    return { routes: [home, { name: 'DatingForm', params: { method: pregnancy.method } }] };
  }
  return { routes: [home] };
}
