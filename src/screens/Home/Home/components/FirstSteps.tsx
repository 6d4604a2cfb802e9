import { useNavigation } from '@react-navigation/native';
import { AppText } from '../../../../components/atoms/AppText';
import { Button } from '../../../../components/atoms/Button';
import { Column } from '../../../../components/atoms/Flex';
import { IconTile } from '../../../../components/atoms/IconTile';
import { SurfaceCard } from '../../../../components/atoms/SurfaceCard';
import { ListCard } from '../../../../components/molecules/ListCard';
import { ListRow } from '../../../../components/molecules/ListRow';
import { Section } from '../../../../components/molecules/Section';
import { DRILL_QUESTION_COUNT } from '../../../../modules/concepts/drillRepository';
import { getConceptName } from '../../../../modules/content/contentPack';
import { estimateDrillMin } from '../../../../modules/plan/dailyPlan';

const STARTER_CONCEPT_ID = 'commas';

/** Takes the place of the daily plan until the student has answered or studied anything. */
export function FirstSteps({ hasActiveExam }: { hasActiveExam: boolean }) {
  const navigation = useNavigation();
  return (
    <>
      {!hasActiveExam && (
        <SurfaceCard gap="lg">
          <Column gap="xs">
            <AppText variant="title2" role="heading">
              Find your starting score
            </AppText>
            <AppText color="textSecondary">
              One full exam shows where you stand and builds your daily plan.
            </AppText>
          </Column>
          <Button
            label="Take your first exam"
            trailingIcon="arrowRight"
            onPress={() => navigation.navigate('ExamSetup')}
          />
        </SurfaceCard>
      )}
      <Section title="Short on time?">
        <ListCard>
          <ListRow
            title={`Drill ${getConceptName(STARTER_CONCEPT_ID)}`}
            subtitle={`${DRILL_QUESTION_COUNT} questions · about ${estimateDrillMin('english')} min`}
            leading={<IconTile icon="english" tone="english" />}
            onPress={() => navigation.navigate('Drill', { conceptId: STARTER_CONCEPT_ID })}
          />
        </ListCard>
      </Section>
    </>
  );
}
