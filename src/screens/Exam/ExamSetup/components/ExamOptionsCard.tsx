import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../../../components/atoms/IconTile';
import { ListCard } from '../../../../components/molecules/ListCard';
import { ListRow } from '../../../../components/molecules/ListRow';
import { SegmentedControl } from '../../../../components/molecules/SegmentedControl';
import { SwitchRow } from '../../../../components/molecules/SwitchRow';
import type { ExamOptions } from '../../../../modules/exam/attempts';
import type { Settings } from '../../../../modules/settings/settings';
import { spacing } from '../../../../theme';
import type { ExamForm } from '../../../../types/content';
import type { Option } from '../../../../types/options';
import type { TimeMultiplier } from '../../../../types/records';

interface ExamOptionsCardProps {
  form: ExamForm;
  options: ExamOptions;
  onChangeTimed: (timed: boolean) => void;
  onChangeSettings: (changes: Partial<Settings>) => void;
}

const TIME_OPTIONS: Option<TimeMultiplier>[] = [
  { value: 1, label: 'Standard' },
  { value: 1.5, label: '1.5×' },
  { value: 2, label: '2×' },
];

export function ExamOptionsCard({
  form,
  options,
  onChangeTimed,
  onChangeSettings,
}: ExamOptionsCardProps) {
  return (
    <ListCard>
      {!options.subject && form.optionalSubjects.includes('science') && (
        <SwitchRow
          title="Include Science"
          subtitle="Optional, and not in your composite"
          leading={<IconTile icon="science" />}
          isOn={options.includesScience}
          onChange={includesScience => onChangeSettings({ includesScience })}
        />
      )}
      <SwitchRow
        title="Timed"
        subtitle={options.timed ? 'Clock runs even if you leave' : 'No limit, and you can pause'}
        leading={<IconTile icon="timer" />}
        isOn={options.timed}
        onChange={onChangeTimed}
      />
      {options.timed && (
        <View style={styles.timeAllowance}>
          <ListRow
            title="Time allowed"
            subtitle="Extended time is for students with accommodations"
            leading={<IconTile icon="hourglass" />}
          />
          <SegmentedControl
            label="Time allowed"
            options={TIME_OPTIONS}
            value={options.timeMultiplier}
            onChange={timeMultiplier => onChangeSettings({ timeMultiplier })}
          />
        </View>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({ timeAllowance: { paddingBottom: spacing.md } });
