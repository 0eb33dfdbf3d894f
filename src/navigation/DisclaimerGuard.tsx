import { useState, type ReactNode } from 'react';

import { useActions, useStoreState } from 'src/hooks/useAppStore';
import { WelcomeScreen } from 'src/screens/welcome/WelcomeScreen';

import { RootNavigator } from './RootNavigator';

/** Welcome is outside the navigator, so no link can skip the disclaimer. */
export function DisclaimerGuard(): ReactNode {
  const { acceptDisclaimer } = useActions();
  const isAccepted = useStoreState(state => state.settings.disclaimerAcceptedAt !== null);
  const [isFirstSetup, setIsFirstSetup] = useState(false);

  function handleAccept(): void {
    setIsFirstSetup(true);
    acceptDisclaimer();
  }

  return isAccepted ? (
    <RootNavigator isFirstSetup={isFirstSetup} />
  ) : (
    <WelcomeScreen onAccept={handleAccept} />
  );
}
