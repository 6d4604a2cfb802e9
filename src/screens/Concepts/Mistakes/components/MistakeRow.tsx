import { Badge } from '../../../../components/atoms/Badge';
import { IconTile } from '../../../../components/atoms/IconTile';
import { ListCard } from '../../../../components/molecules/ListCard';
import { ListRow } from '../../../../components/molecules/ListRow';
import { SUBJECT_NAMES } from '../../../../config/subjects';
import { getConceptName, manifest } from '../../../../modules/content/contentPack';
import { getDueTime, type Mistake } from '../../../../modules/mistakes/mistakes';
import { joinDetails } from '../../../../utils/format';
import { countCalendarDays } from '../../../../utils/time';

function describeSource({ questionId, subject }: Mistake): string {
  const form = manifest.forms.find(({ id }) => questionId.startsWith(`${id}-`));
  const questionIndex =
    form?.sections.find(section => section.subject === subject)?.questionIds.indexOf(questionId) ??
    -1;
  return joinDetails(
    form?.title ?? 'Drill',
    questionIndex < 0 ? SUBJECT_NAMES[subject] : `${SUBJECT_NAMES[subject]} ${questionIndex + 1}`,
  );
}

export function MistakeRow({ mistake }: { mistake: Mistake }) {
  const daysUntilDue = countCalendarDays(Date.now(), getDueTime(mistake));
  const waitLabel = daysUntilDue === 1 ? 'Tomorrow' : `In ${daysUntilDue} days`;
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={mistake.subject} tone={mistake.subject} />}
        title={getConceptName(mistake.conceptId)}
        subtitle={joinDetails(describeSource(mistake), mistake.correctCount > 0 && 'Right once')}
        accessory={
          daysUntilDue <= 0 ? (
            <Badge label="Due" tone="accentLight" />
          ) : (
            <Badge label={waitLabel} isSmall />
          )
        }
      />
    </ListCard>
  );
}
