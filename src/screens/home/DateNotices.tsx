import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from 'src/components/ui/Button';
import { Notice } from 'src/components/ui/Notice';
import { POST_TERM_AGE_DAYS, type DatingMethod } from 'src/domain/dating';
import { CallNotice } from 'src/screens/shared/CallNotice';

interface DateNoticesProps {
  gestationalAgeDays: number;
  method: DatingMethod;
}

export function DateNotices({ gestationalAgeDays, method }: DateNoticesProps): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      {gestationalAgeDays < 0 && (
        <Notice
          title="Check your phone’s date"
          text="It is set to a date before this pregnancy began. Your saved dates haven’t changed."
        />
      )}
      {gestationalAgeDays >= POST_TERM_AGE_DAYS && (
        <CallNotice
          title="Your dates have reached 42 weeks"
          text="If you are still pregnant, contact your midwife or doctor today."
        />
      )}
      {gestationalAgeDays > POST_TERM_AGE_DAYS && (
        <Notice
          tone="secondary"
          title="Do your dates need updating?"
          text="You can change them here, or stop tracking in Settings.">
          <Button
            label="Update dates"
            variant="outline"
            isCompact
            onPress={() => navigation.navigate('DatingForm', { method })}
          />
        </Notice>
      )}
    </>
  );
}
