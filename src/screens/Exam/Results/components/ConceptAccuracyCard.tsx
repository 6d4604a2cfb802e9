import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { SurfaceCard } from '../../../../components/atoms/SurfaceCard';
import { ExpandButton } from '../../../../components/molecules/ExpandButton';
import { MeterRow } from '../../../../components/molecules/MeterRow';
import { SectionHeading } from '../../../../components/molecules/SectionHeading';
import { SUBJECT_NAMES } from '../../../../config/subjects';
import { getConceptName } from '../../../../modules/content/contentPack';
import { computeConceptAccuracy } from '../../../../modules/exam/resultSummary';
import type { Response } from '../../../../types/records';

const COLLAPSED_ROW_COUNT = 3;

export function ConceptAccuracyCard({ responses }: { responses: Response[] }) {
  const navigation = useNavigation();
  const [showsAll, setShowsAll] = useState(false);
  const rows = computeConceptAccuracy(responses);
  const toggle = (
    <ExpandButton isExpanded={showsAll} itemCount={rows.length} onChange={setShowsAll} />
  );
  return (
    <SurfaceCard gap="xxs">
      <SectionHeading
        title="Accuracy by concept"
        subtitle="Most missed first · tap to drill"
        accessory={toggle}
      />
      {rows
        .slice(0, showsAll ? rows.length : COLLAPSED_ROW_COUNT)
        .map(({ conceptId, subject, correctCount, questionCount, percent }) => (
          <MeterRow
            key={conceptId}
            title={getConceptName(conceptId)}
            detail={`${SUBJECT_NAMES[subject]} · ${correctCount} of ${questionCount}`}
            percent={percent}
            color={subject}
            hint="Starts a drill"
            onPress={() => navigation.navigate('Drill', { conceptId })}
          />
        ))}
    </SurfaceCard>
  );
}
