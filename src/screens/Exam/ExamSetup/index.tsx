import { useState } from 'react';
import { Button } from '../../../components/atoms/Button';
import type { ScreenHeaderProps } from '../../../components/molecules/ScreenHeader';
import { Section } from '../../../components/molecules/Section';
import { SegmentedControl } from '../../../components/molecules/SegmentedControl';
import { Dialog } from '../../../components/organisms/Dialog';
import { QueryScreen } from '../../../components/templates/QueryScreen';
import { ScrollScreen } from '../../../components/templates/ScrollScreen';
import { SUBJECT_NAMES } from '../../../config/subjects';
import { useOverlay } from '../../../hooks/useOverlay';
import { manifest } from '../../../modules/content/contentPack';
import { selectSections } from '../../../modules/exam/attempts';
import { loadExamHistory, selectNextForm, type ExamResult } from '../../../modules/exam/history';
import { useSectionExpiry } from '../../../modules/exam/useSectionExpiry';
import { useStartExam } from '../../../modules/exam/useStartExam';
import { useSnapshotQuery } from '../../../modules/runtime/queries';
import { useSettings } from '../../../modules/settings/useSettings';
import type { ScreenProps } from '../../../navigation/types';
import type { Subject } from '../../../types/content';
import { ExamOptionsCard } from './components/ExamOptionsCard';
import { FormatPicker } from './components/FormatPicker';
import { FormPicker } from './components/FormPicker';
import { SectionList } from './components/SectionList';

const KIND_OPTIONS = [
  { value: 'full', label: 'Full exam' },
  { value: 'subject', label: 'One subject' },
];

interface ExamSetupProps {
  header: ScreenHeaderProps;
  history: ExamResult[];
  initialSubject: Subject | null;
  onStarted: () => void;
}

function ExamSetup({ header, history, initialSubject, onStarted }: ExamSetupProps) {
  const { settings, updateSettings } = useSettings();
  const { buildExamOptions, startExam, isStarting } = useStartExam(onStarted);
  const discardDialog = useOverlay();
  const [subject, setSubject] = useState(initialSubject);
  const [timed, setTimed] = useState(settings.isTimedByDefault);
  const [selectedFormId, setSelectedFormId] = useState<string | null>(null);

  const forms = manifest.forms.filter(({ format }) => format === settings.examFormat);
  const form =
    forms.find(({ id }) => id === selectedFormId) ?? selectNextForm(forms, history, subject);
  const options = buildExamOptions(form, subject, timed);
  const activeExam = history.find(({ attempt }) => attempt.state === 'in_progress');

  const footer = (
    <Button
      label={subject ? `Start ${SUBJECT_NAMES[subject]} test` : 'Start exam'}
      trailingIcon="arrowRight"
      isLoading={isStarting}
      onPress={activeExam ? discardDialog.onOpen : () => startExam(options)}
    />
  );

  return (
    <ScrollScreen width="form" header={header} footer={footer}>
      <SegmentedControl
        label="Exam length"
        options={KIND_OPTIONS}
        value={subject ? 'subject' : 'full'}
        onChange={kind => setSubject(kind === 'full' ? null : (subject ?? 'english'))}
      />
      <Section title="Format">
        <FormatPicker
          format={form.format}
          timed={timed}
          getSections={candidate =>
            selectSections(candidate, buildExamOptions(candidate, subject, timed))
          }
          onChange={examFormat => updateSettings({ examFormat })}
        />
      </Section>
      <FormPicker
        forms={forms}
        form={form}
        history={history}
        subject={subject}
        onChange={setSelectedFormId}
      />
      <SectionList form={form} options={options} onSelectSubject={setSubject} />
      <ExamOptionsCard
        form={form}
        options={options}
        onChangeTimed={setTimed}
        onChangeSettings={updateSettings}
      />
      <Dialog
        {...discardDialog}
        icon="alert"
        title="Discard your exam in progress?"
        message={`You haven’t finished ${activeExam?.form.title ?? 'your exam'}. Starting a new one discards it, and it won’t get a score.`}
        actions={[
          { label: 'Discard and start', tone: 'destructive', onPress: () => startExam(options) },
        ]}
        cancelLabel="Keep my exam"
      />
    </ScrollScreen>
  );
}

export function ExamSetupScreen({ navigation, route }: ScreenProps<'ExamSetup'>) {
  const header = { title: 'Practice exam', onBack: navigation.goBack };
  const openRunner = () => navigation.replace('ExamRunner');
  useSectionExpiry(openRunner);
  return (
    <QueryScreen query={useSnapshotQuery(loadExamHistory)} header={header}>
      {history => (
        <ExamSetup
          header={header}
          history={history}
          initialSubject={route.params?.subject ?? null}
          onStarted={openRunner}
        />
      )}
    </QueryScreen>
  );
}
