import { useNavigation } from '@react-navigation/native';
import { TextButton } from '../../components/atoms/TextButton';
import { ListCard } from '../../components/molecules/ListCard';
import { Section } from '../../components/molecules/Section';
import type { ExamResult } from '../../modules/exam/history';
import { ResultRow } from './ResultRow';

const RECENT_RESULT_COUNT = 3;

export function RecentResults({ results }: { results: ExamResult[] }) {
  const navigation = useNavigation();
  const allButton = results.length > RECENT_RESULT_COUNT && (
    <TextButton
      label={`All ${results.length}`}
      trailingIcon="chevronRight"
      onPress={() => navigation.navigate('History')}
    />
  );
  return (
    <Section title="Test history" accessory={allButton}>
      <ListCard>
        {results
          .slice(-RECENT_RESULT_COUNT)
          .reverse()
          .map(result => (
            <ResultRow key={result.attempt.id} result={result} />
          ))}
      </ListCard>
    </Section>
  );
}
