import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';

import calendarImage from 'assets/illustrations/calendar.webp';
import { Button } from 'src/components/ui/Button';
import { FillerIllustration } from 'src/components/ui/FillerIllustration';
import { PageIntro } from 'src/components/ui/PageIntro';
import { ResultCard } from 'src/components/ui/ResultCard';
import { TextButton } from 'src/components/ui/TextButton';
import { DATING_METHOD_TEXTS } from 'src/content/datingMethods';
import { getDatingError, getPregnancyDates, type DatingMethod } from 'src/domain/dating';
import { useActions, useStoreState } from 'src/hooks/useAppStore';
import { useOpenHome } from 'src/hooks/useOpenHome';
import { useTrackedPregnancy } from 'src/hooks/usePregnancy';
import { DateField } from 'src/screens/shared/DateField';
import { Screen } from 'src/screens/shared/Screen';
import { ScrollContent } from 'src/screens/shared/ScrollContent';
import { StackHeader } from 'src/screens/shared/StackHeader';
import { useScreenSize } from 'src/theme/useScreenSize';

import { getCompleteInput, getDefaultValues } from './datingForm';
import { DatingResult } from './DatingResult';
import { CycleLengthField, ScanAgeFields } from './MethodFields';

type DatingFormScreenProps = StaticScreenProps<{ method: DatingMethod }>;

export function DatingFormScreen({ route }: DatingFormScreenProps): ReactNode {
  const { method } = route.params;
  const texts = DATING_METHOD_TEXTS[method];
  const navigation = useNavigation();
  const openHome = useOpenHome();
  const { isShort } = useScreenSize();
  const { saveDates } = useActions();
  const pregnancy = useTrackedPregnancy();
  const currentDate = useStoreState(state => state.currentDate);

  const { control } = useForm({ defaultValues: getDefaultValues(method, pregnancy) });
  const { field: dateField } = useController({ control, name: 'inputDate' });
  const input = getCompleteInput(useWatch({ control }));
  // Derived on each render, because it depends on every field and on currentDate.
  const error = input && getDatingError(input, currentDate);
  const validInput = error ? null : input;

  function handleSave(): void {
    if (!validInput) return;
    saveDates(validInput);
    openHome();
  }

  const result = validInput ? (
    <DatingResult
      dueDate={getPregnancyDates(validInput).dueDate}
      previousDueDate={pregnancy?.dueDate}
    />
  ) : (
    <ResultCard
      caption={`${error ? 'Check' : 'Fill in'} the details above to see your week and due date.`}
    />
  );
  // On a short screen, a pinned result would cover the fields.
  const footer = (
    <>
      {!isShort && result}
      <Button label="Save" disabled={!validInput} onPress={handleSave} />
    </>
  );

  return (
    <Screen header={<StackHeader title={texts.title} />}>
      <ScrollContent footer={footer}>
        <PageIntro title={texts.question} text={texts.hint} />
        <DateField
          label={texts.dateLabel}
          value={dateField.value}
          error={error}
          onChange={dateField.onChange}
        />
        {method === 'lmp' && <CycleLengthField control={control} />}
        {method === 'ultrasound' && <ScanAgeFields control={control} />}
        {isShort && result}
        {pregnancy && (
          <TextButton
            label="Use another method"
            icon={ArrowLeftRight}
            onPress={() => navigation.navigate('DatingMethod', undefined, { pop: true })}
          />
        )}
        <FillerIllustration source={calendarImage} />
      </ScrollContent>
    </Screen>
  );
}
