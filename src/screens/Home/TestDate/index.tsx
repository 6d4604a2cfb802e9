import dayjs from 'dayjs';
import { useState } from 'react';
import { Button } from '../../../components/atoms/Button';
import { Row } from '../../../components/atoms/Flex';
import { IconTile } from '../../../components/atoms/IconTile';
import { ListCard } from '../../../components/molecules/ListCard';
import { ListRow } from '../../../components/molecules/ListRow';
import { ScrollScreen } from '../../../components/templates/ScrollScreen';
import { useUserGoals } from '../../../modules/account/useUserGoals';
import { countDaysUntilTest, describeCountdown } from '../../../modules/plan/testDate';
import type { ScreenProps } from '../../../navigation/types';
import { DateCalendar } from './components/DateCalendar';

export function TestDateScreen({ navigation }: ScreenProps<'TestDate'>) {
  const { testDate, updateGoals } = useUserGoals(navigation.goBack);
  const [selectedDate, setSelectedDate] = useState(testDate);
  const daysUntilTest = countDaysUntilTest(selectedDate, Date.now());

  const footer = (
    <Row>
      {testDate !== null && (
        <Button
          label="Remove"
          tone="neutral"
          onPress={() => updateGoals(() => ({ testDate: null }))}
        />
      )}
      <Button
        label="Save date"
        grows
        disabled={daysUntilTest === null}
        onPress={() => updateGoals(() => ({ testDate: selectedDate }))}
      />
    </Row>
  );

  return (
    <ScrollScreen
      width="form"
      header={{ title: 'Test date', onBack: navigation.goBack }}
      footer={footer}
    >
      <ListCard>
        <ListRow
          leading={<IconTile icon="calendar" tone="accentLight" />}
          title={
            daysUntilTest === null
              ? 'When is your test?'
              : dayjs(selectedDate).format('dddd, MMMM D')
          }
          subtitle={
            daysUntilTest === null
              ? 'Your plan spaces out practice exams up to that day.'
              : describeCountdown(daysUntilTest)
          }
        />
      </ListCard>
      <DateCalendar
        selectedDate={daysUntilTest === null ? null : selectedDate}
        onSelect={setSelectedDate}
      />
    </ScrollScreen>
  );
}
