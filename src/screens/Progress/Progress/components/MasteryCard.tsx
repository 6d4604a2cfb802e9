import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { AppText } from '../../../../components/atoms/AppText';
import { Column, Row } from '../../../../components/atoms/Flex';
import { SurfaceCard } from '../../../../components/atoms/SurfaceCard';
import { Touchable } from '../../../../components/atoms/Touchable';
import { ExpandButton } from '../../../../components/molecules/ExpandButton';
import { Notice } from '../../../../components/molecules/Notice';
import { QueryContent } from '../../../../components/molecules/QueryContent';
import { SectionHeading } from '../../../../components/molecules/SectionHeading';
import { Select } from '../../../../components/organisms/Select';
import { SUBJECT_OPTIONS } from '../../../../config/subjects';
import { useMastery } from '../../../../modules/concepts/conceptQueries';
import {
  getMasteryLevel,
  getMasteryPercent,
  MASTERY_WINDOW_SIZE,
  type ConceptMastery,
} from '../../../../modules/concepts/mastery';
import { spacing, useColors } from '../../../../theme';
import type { Subject } from '../../../../types/content';
import { sortBy } from '../../../../utils/collections';
import { formatCount } from '../../../../utils/format';

const COLLAPSED_BAR_COUNT = 6;
const BAR_HEIGHT = 14;

function MasteryBar({ mastery }: { mastery: ConceptMastery }) {
  const colors = useColors();
  const navigation = useNavigation();
  const { concept, answeredCount } = mastery;
  const percent = getMasteryPercent(mastery);
  const needsWork = getMasteryLevel(mastery) === 'needsWork';
  return (
    <Touchable
      aria-label={`${concept.name}, ${percent}% of ${formatCount(answeredCount, 'answer')}`}
      accessibilityHint="Starts a drill"
      style={styles.bar}
      onPress={() => navigation.navigate('Drill', { conceptId: concept.id })}
    >
      <Row>
        <AppText variant="label" font="medium" grows>
          {concept.name}
        </AppText>
        {needsWork && (
          <AppText variant="caption" font="semiBold" color="warning">
            Needs work
          </AppText>
        )}
        <AppText variant="label" font="bold">{`${percent}%`}</AppText>
      </Row>
      <Svg width="100%" height={BAR_HEIGHT}>
        <Rect width="100%" height={BAR_HEIGHT} rx={5} fill={colors.surfaceMuted} />
        <Rect
          width={`${Math.max(percent, 2)}%`}
          height={BAR_HEIGHT}
          rx={5}
          fill={needsWork ? colors.warningFill : colors[concept.subject]}
        />
      </Svg>
    </Touchable>
  );
}

function MasteryBars({ masteries }: { masteries: ConceptMastery[] }) {
  const [showsAll, setShowsAll] = useState(false);
  if (masteries.length === 0) {
    return (
      <Notice
        tone="neutral"
        icon="info"
        message="Answer questions in this subject to see its concepts."
      />
    );
  }
  return (
    <Column>
      {sortBy(masteries, getMasteryPercent)
        .slice(0, showsAll ? masteries.length : COLLAPSED_BAR_COUNT)
        .map(mastery => (
          <MasteryBar key={mastery.concept.id} mastery={mastery} />
        ))}
      {masteries.length > COLLAPSED_BAR_COUNT && (
        <ExpandButton isExpanded={showsAll} itemCount={masteries.length} onChange={setShowsAll} />
      )}
    </Column>
  );
}

export function MasteryCard({ initialSubject }: { initialSubject: Subject }) {
  const [subject, setSubject] = useState(initialSubject);
  return (
    <SurfaceCard style={styles.card}>
      <SectionHeading
        title="Concept mastery"
        subtitle={`Last ${MASTERY_WINDOW_SIZE} answers`}
        accessory={
          <Select label="Subject" options={SUBJECT_OPTIONS} value={subject} onChange={setSubject} />
        }
      />
      <QueryContent query={useMastery()}>
        {masteries => (
          <MasteryBars
            masteries={masteries.filter(
              mastery => mastery.concept.subject === subject && mastery.answeredCount > 0,
            )}
          />
        )}
      </QueryContent>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.md },
  bar: { gap: spacing.xs, paddingVertical: 6 },
});
