import { SurfaceCard } from '../../../../components/atoms/SurfaceCard';
import { TextTile } from '../../../../components/atoms/TextTile';
import { ListRow } from '../../../../components/molecules/ListRow';
import { SectionHeading } from '../../../../components/molecules/SectionHeading';
import { FORMAT_NAMES, SUBJECT_NAMES } from '../../../../config/subjects';
import type { ExamResult } from '../../../../modules/exam/history';
import { computeSuperscore } from '../../../../modules/progress/superscore';
import { EXAM_FORMATS } from '../../../../types/content';
import { joinDetails } from '../../../../utils/format';

export function SuperscoreCard({ results }: { results: ExamResult[] }) {
  const superscores = EXAM_FORMATS.flatMap(format => computeSuperscore(results, format) ?? []);
  if (superscores.length === 0) {
    return null;
  }
  return (
    <SurfaceCard gap="xxs">
      <SectionHeading title="Superscore" subtitle="Your best sections from timed first attempts" />
      {superscores.map(({ format, score, bestScores }) => (
        <ListRow
          key={format}
          leading={<TextTile text={score} tone="accentLight" size={40} variant="heading" />}
          title={FORMAT_NAMES[format]}
          subtitle={joinDetails(
            ...bestScores.map(({ subject, scaled }) => `${SUBJECT_NAMES[subject]}\u00A0${scaled}`),
          )}
        />
      ))}
    </SurfaceCard>
  );
}
