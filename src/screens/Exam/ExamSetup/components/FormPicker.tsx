import { IconTile } from '../../../../components/atoms/IconTile';
import { ListCard } from '../../../../components/molecules/ListCard';
import { ListRow } from '../../../../components/molecules/ListRow';
import { OptionSheet } from '../../../../components/organisms/OptionSheet';
import { useOverlay } from '../../../../hooks/useOverlay';
import { getForm } from '../../../../modules/content/contentPack';
import { findLatestResult, getEndTime, type ExamResult } from '../../../../modules/exam/history';
import type { ExamForm, Subject } from '../../../../types/content';
import { formatDate } from '../../../../utils/format';

interface FormPickerProps {
  forms: ExamForm[];
  form: ExamForm;
  history: ExamResult[];
  subject: Subject | null;
  onChange: (formId: string) => void;
}

export function FormPicker({ forms, form, history, subject, onChange }: FormPickerProps) {
  const sheet = useOverlay();

  function describeForm(formId: string): string {
    const latestResult = findLatestResult(history, formId, subject);
    if (!latestResult) {
      return 'Not taken yet';
    }
    const isPartial =
      !subject &&
      getForm(formId).compositeSubjects.some(other => !findLatestResult(history, formId, other));
    return `${isPartial ? 'Partly taken' : 'Taken'} ${formatDate(getEndTime(latestResult.attempt))}`;
  }

  return (
    <>
      <ListCard>
        <ListRow
          title={form.title}
          subtitle={describeForm(form.id)}
          leading={<IconTile icon="exam" />}
          trailingIcon="chevronsUpDown"
          onPress={forms.length > 1 ? sheet.onOpen : undefined}
        />
      </ListCard>
      <OptionSheet
        {...sheet}
        label="Choose a test"
        options={forms.map(({ id, title }) => ({
          value: id,
          label: title,
          detail: describeForm(id),
        }))}
        value={form.id}
        onChange={onChange}
      />
    </>
  );
}
