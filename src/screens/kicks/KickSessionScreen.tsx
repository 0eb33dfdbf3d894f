import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, type ScrollView } from 'react-native';

import { Button } from 'src/components/ui/Button';
import { IconButton } from 'src/components/ui/IconButton';
import { useStoreState } from 'src/hooks/useAppStore';
import { Screen } from 'src/screens/shared/Screen';
import { ScrollContent } from 'src/screens/shared/ScrollContent';
import { StackHeader } from 'src/screens/shared/StackHeader';

import { NoteField } from './NoteField';
import { SessionSummary } from './SessionSummary';
import { useDeleteSession } from './useDeleteSession';

type KickSessionScreenProps = StaticScreenProps<{ sessionId: string; isSummary: boolean }>;

export function KickSessionScreen({ route }: KickSessionScreenProps): ReactNode {
  const { sessionId, isSummary } = route.params;
  const navigation = useNavigation();
  const session = useStoreState(state => state.kickSessions.find(({ id }) => id === sessionId));
  const deleteSession = useDeleteSession(sessionId);
  const scrollViewRef = useRef<ScrollView>(null);

  // The note is the last element, and iOS does not scroll a multiline input into view.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollViewRef.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);

  async function handleDelete(): Promise<void> {
    if (await deleteSession()) navigation.goBack();
  }

  const deleteButton = <IconButton label="Delete session" icon={Trash} onPress={handleDelete} />;
  return (
    <Screen
      header={
        <StackHeader
          title={isSummary ? 'Session finished' : 'Kick session'}
          action={deleteButton}
        />
      }>
      {session?.state === 'finished' && (
        <ScrollContent
          ref={scrollViewRef}
          footer={<Button label="Done" onPress={navigation.goBack} />}>
          <SessionSummary session={session} />
          <NoteField sessionId={sessionId} initialText={session.note ?? ''} />
        </ScrollContent>
      )}
    </Screen>
  );
}
