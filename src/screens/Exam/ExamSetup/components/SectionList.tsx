import { AppText } from '../../../../components/atoms/AppText';
import { IconTile } from '../../../../components/atoms/IconTile';
import { ListCard } from '../../../../components/molecules/ListCard';
import { ListRow } from '../../../../components/molecules/ListRow';
import { RadioRow } from '../../../../components/molecules/RadioRow';
import { Section } from '../../../../components/molecules/Section';
import { SUBJECT_NAMES } from '../../../../config/subjects';
import { selectSections, type ExamOptions } from '../../../../modules/exam/attempts';
import type { ExamForm, Subject } from '../../../../types/content';
import { formatCount, formatMinutes, joinDetails } from '../../../../utils/format';

interface SectionListProps {
  form: ExamForm;
  options: ExamOptions;
  onSelectSubject: (subject: Subject) => void;
}

/** The sections of a full exam, or the subjects to choose from for a subject test. */
export function SectionList({ form, options, onSelectSubject }: SectionListProps) {
  const sections = selectSections(
    form,
    options.subject ? { ...options, subject: null, includesScience: true } : options,
  );
  return (
    <Section
      title={options.subject ? 'Subject' : 'Sections'}
      detail={options.subject ? 'Pick one' : 'In this order'}
    >
      <ListCard>
        {sections.map(({ subject, questionIds, timeLimitSec }) => {
          const rowProps = {
            title: SUBJECT_NAMES[subject],
            leading: <IconTile icon={subject} tone={subject} />,
          };
          const questionCount = formatCount(questionIds.length, 'question');
          const time = options.timed ? formatMinutes(timeLimitSec) : 'No limit';
          return options.subject ? (
            <RadioRow
              key={subject}
              {...rowProps}
              subtitle={joinDetails(questionCount, time)}
              isChecked={subject === options.subject}
              onPress={() => onSelectSubject(subject)}
            />
          ) : (
            <ListRow
              key={subject}
              {...rowProps}
              subtitle={questionCount}
              accessory={<AppText font="bold">{time}</AppText>}
            />
          );
        })}
      </ListCard>
    </Section>
  );
}
