import { Button } from '../../../components/atoms/Button';
import { ScrollScreen } from '../../../components/templates/ScrollScreen';
import { getConceptName } from '../../../modules/content/contentPack';
import type { ScreenProps } from '../../../navigation/types';
import { LessonBody } from '../components/LessonBody';

export function LessonScreen({ navigation, route }: ScreenProps<'Lesson'>) {
  const { conceptId } = route.params;
  return (
    <ScrollScreen
      header={{
        title: getConceptName(conceptId),
        subtitle: 'Lesson · 2 min',
        onBack: navigation.goBack,
      }}
      footer={
        <Button
          label="Start drill"
          trailingIcon="arrowRight"
          onPress={() => navigation.replace('Drill', { conceptId })}
        />
      }
    >
      <LessonBody conceptId={conceptId} />
    </ScrollScreen>
  );
}
