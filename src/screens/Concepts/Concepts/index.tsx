import { useState } from 'react';
import { AppText } from '../../../components/atoms/AppText';
import { ListCard } from '../../../components/molecules/ListCard';
import { QueryContent } from '../../../components/molecules/QueryContent';
import { Section } from '../../../components/molecules/Section';
import { ScrollScreen } from '../../../components/templates/ScrollScreen';
import { useMastery } from '../../../modules/concepts/conceptQueries';
import { MASTERY_WINDOW_SIZE } from '../../../modules/concepts/mastery';
import type { Subject } from '../../../types/content';
import { groupBy } from '../../../utils/collections';
import { ConceptRow } from './components/ConceptRow';
import { NextStepsCard } from './components/NextStepsCard';
import { SubjectTabs } from './components/SubjectTabs';

export function ConceptsScreen() {
  const [subject, setSubject] = useState<Subject>('english');
  const query = useMastery();
  return (
    <ScrollScreen isTab header={{ title: 'Concepts' }}>
      <SubjectTabs subject={subject} onChange={setSubject} />
      <QueryContent query={query}>
        {allMasteries => {
          const masteries = allMasteries.filter(({ concept }) => concept.subject === subject);
          return (
            <>
              <NextStepsCard subject={subject} masteries={masteries} />
              {[...groupBy(masteries, ({ concept }) => concept.reportingCategory)].map(
                ([category, categoryMasteries]) => (
                  <Section key={category} title={category}>
                    <ListCard>
                      {categoryMasteries.map(mastery => (
                        <ConceptRow key={mastery.concept.id} mastery={mastery} />
                      ))}
                    </ListCard>
                  </Section>
                ),
              )}
              <AppText variant="caption" color="textSecondary" isCentered>
                {`Mastery counts your last ${MASTERY_WINDOW_SIZE} answers in drills and tests.`}
              </AppText>
            </>
          );
        }}
      </QueryContent>
    </ScrollScreen>
  );
}
