import type { ReactNode } from 'react';

import { Card } from 'src/components/ui/Card';
import { Text } from 'src/components/ui/Text';
import { HOME_NOTES } from 'src/content/homeNotes';
import { getWeekContent } from 'src/content/weeks';
import type { GestationalAge } from 'src/domain/progress';

interface WeeklyNoteProps {
  age: GestationalAge;
}

const LAST_NOTE_WEEK = 42;

function getDailyTip({ weeks, days }: GestationalAge): string | undefined {
  const { tips } = getWeekContent(weeks);
  return tips[days % tips.length];
}

export function WeeklyNote({ age }: WeeklyNoteProps): ReactNode {
  const note = HOME_NOTES[Math.min(age.weeks, LAST_NOTE_WEEK)] ?? {
    title: 'A tip for this week',
    text: getDailyTip(age),
  };
  return (
    <Card>
      <Text role="heading" variant="label" color="primary">
        {note.title}
      </Text>
      <Text>{note.text}</Text>
    </Card>
  );
}
