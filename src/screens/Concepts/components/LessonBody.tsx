import { AppText } from '../../../components/atoms/AppText';
import { Column, Row } from '../../../components/atoms/Flex';
import type { IconName } from '../../../components/atoms/icons';
import { IconTile } from '../../../components/atoms/IconTile';
import { SurfaceCard } from '../../../components/atoms/SurfaceCard';
import { RichText } from '../../../components/content/RichText';
import { QueryContent } from '../../../components/molecules/QueryContent';
import { useConcept } from '../../../modules/concepts/conceptQueries';
import type { Tone } from '../../../theme';
import type { Concept } from '../../../types/content';

const PART_ICONS: { icon: IconName; tone: Tone }[] = [
  { icon: 'concepts', tone: 'accentLight' },
  { icon: 'edit', tone: 'math' },
  { icon: 'alert', tone: 'warning' },
];

/** A lesson as one card for each of its parts: the rule, a worked example and the usual trap. */
export function LessonParts({ concept }: { concept: Concept }) {
  const parts = concept.lessonMarkdown.split(/^## /m).filter(Boolean);
  return (
    <Column gap="md">
      {parts.map((part, index) => {
        const [title, ...bodyLines] = part.split('\n');
        return (
          <SurfaceCard key={title}>
            <Row>
              <IconTile {...PART_ICONS[index]} size={32} />
              <AppText variant="heading" role="heading">
                {title}
              </AppText>
            </Row>
            <RichText markdown={bodyLines.join('\n')} assets={concept.assets} />
          </SurfaceCard>
        );
      })}
    </Column>
  );
}

export function LessonBody({ conceptId }: { conceptId: string }) {
  return (
    <QueryContent query={useConcept(conceptId)}>
      {concept => <LessonParts concept={concept} />}
    </QueryContent>
  );
}
