import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { Card } from 'src/components/ui/Card';
import { TextField } from 'src/components/ui/TextField';
import { MAX_NOTE_CODE_POINTS } from 'src/domain/kicks';
import { countCodePoints, truncateText } from 'src/domain/text';
import { useActions } from 'src/hooks/useAppStore';

interface NoteFieldProps {
  sessionId: string;
  initialText: string;
}

// Saving rewrites the whole history, so it waits for a pause in typing.
const SAVE_DELAY_MS = 600;

export function NoteField({ sessionId, initialText }: NoteFieldProps): ReactNode {
  const { setKickSessionNote } = useActions();
  const [text, setText] = useState(initialText);
  const saveNote = useEffectEvent(() => setKickSessionNote(sessionId, text));

  useEffect(() => {
    const timeout = setTimeout(() => saveNote(), SAVE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [text]);

  // Leaving the app or the screen saves without the delay.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => saveNote());
    return () => {
      subscription.remove();
      saveNote();
    };
  }, []);

  function handleChangeText(nextText: string): void {
    const truncatedText = truncateText(nextText, MAX_NOTE_CODE_POINTS);
    // Truncating after an insertion before the end would drop text that the user typed earlier.
    const isInsertion = !nextText.startsWith(text) && nextText.endsWith(text.slice(-1));
    if (truncatedText === nextText || !isInsertion) setText(truncatedText);
  }

  return (
    <Card>
      <TextField
        label="Note"
        detail={`${countCodePoints(text)} of ${MAX_NOTE_CODE_POINTS}`}
        placeholder="Optional, such as “after dinner”"
        multiline
        value={text}
        onChangeText={handleChangeText}
      />
    </Card>
  );
}
