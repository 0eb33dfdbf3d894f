import { useNavigation } from '@react-navigation/native';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';

import { ListGroup } from 'src/components/ui/ListGroup';
import { ListRow } from 'src/components/ui/ListRow';
import { DATING_METHOD_TEXTS } from 'src/content/datingMethods';
import type { Contact } from 'src/domain/contact';
import { useStoreState } from 'src/hooks/useAppStore';
import { useDateFormatter } from 'src/hooks/useDateFormatter';

function describeContact(contact: Contact | null): string {
  if (!contact) return 'Add your midwife or doctor';
  return contact.name ? `${contact.name} · ${contact.phoneNumber}` : contact.phoneNumber;
}

export function PregnancySettings(): ReactNode {
  const navigation = useNavigation();
  const { formatDate } = useDateFormatter();
  const pregnancy = useStoreState(state => state.pregnancy);
  const contact = useStoreState(state => state.contact);
  return (
    <ListGroup label={pregnancy?.outcome ? 'Your care' : 'Pregnancy'}>
      {!pregnancy && (
        <ListRow
          icon={CalendarHeart}
          tone="primary"
          title="Set your dates"
          subtitle="Find your week and due date"
          onPress={() => navigation.navigate('DatingMethod')}
        />
      )}
      {pregnancy && !pregnancy.outcome && (
        <ListRow
          icon={CalendarHeart}
          tone="primary"
          title="Edit dates"
          subtitle={`${DATING_METHOD_TEXTS[pregnancy.method].title} · due ${formatDate(pregnancy.dueDate)}`}
          onPress={() => navigation.navigate('DatingForm', { method: pregnancy.method })}
        />
      )}
      <ListRow
        icon={Phone}
        tone="warning"
        title="Who to call"
        subtitle={describeContact(contact)}
        onPress={() => navigation.navigate('Contact')}
      />
    </ListGroup>
  );
}
