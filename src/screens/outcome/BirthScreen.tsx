import { useState, type ReactNode } from 'react';

import sunriseImage from 'assets/illustrations/sunrise.webp';
import { Button } from 'src/components/ui/Button';
import { FillerIllustration } from 'src/components/ui/FillerIllustration';
import { PageIntro } from 'src/components/ui/PageIntro';
import { getBirthDateError } from 'src/domain/pregnancy';
import { useActions, useStoreState } from 'src/hooks/useAppStore';
import { useOpenHome } from 'src/hooks/useOpenHome';
import { BirthResult } from 'src/screens/shared/BirthResult';
import { DateField } from 'src/screens/shared/DateField';
import { Screen } from 'src/screens/shared/Screen';
import { ScrollContent } from 'src/screens/shared/ScrollContent';
import { StackHeader } from 'src/screens/shared/StackHeader';

export function BirthScreen(): ReactNode {
  const openHome = useOpenHome();
  const { recordBirth } = useActions();
  const pregnancy = useStoreState(state => state.pregnancy);
  const currentDate = useStoreState(state => state.currentDate);
  const [birthDate, setBirthDate] = useState(
    pregnancy?.outcome?.type === 'birth' ? pregnancy.outcome.birthDate : null,
  );
  if (!pregnancy) return null;

  const error = birthDate && getBirthDateError(pregnancy, birthDate, currentDate);
  const validDate = error ? null : birthDate;

  function handleSave(): void {
    if (validDate === null) return;
    recordBirth(validDate);
    openHome();
  }

  const footer = (
    <>
      {validDate !== null && <BirthResult pregnancy={pregnancy} birthDate={validDate} />}
      <Button label="Save" disabled={validDate === null} onPress={handleSave} />
    </>
  );
  return (
    <Screen header={<StackHeader title="Baby is here" />}>
      <ScrollContent footer={footer}>
        <PageIntro
          title="When was your baby born?"
          text="The weeks and the countdown will stop. Your data is kept, and you can undo this in Settings."
        />
        <DateField label="Birth date" value={birthDate} error={error} onChange={setBirthDate} />
        <FillerIllustration source={sunriseImage} />
      </ScrollContent>
    </Screen>
  );
}
