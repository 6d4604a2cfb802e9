import { AppText } from '../../../../components/atoms/AppText';
import { Badge } from '../../../../components/atoms/Badge';
import { Row } from '../../../../components/atoms/Flex';
import { RadioMark } from '../../../../components/atoms/RadioMark';
import { Touchable } from '../../../../components/atoms/Touchable';
import { FORMAT_NAMES } from '../../../../config/subjects';
import { manifest } from '../../../../modules/content/contentPack';
import { createStylesHook, radii, spacing } from '../../../../theme';
import {
  EXAM_FORMATS,
  type ExamForm,
  type ExamFormat,
  type ExamSection,
} from '../../../../types/content';
import { sumBy } from '../../../../utils/collections';
import { formatCount, formatDuration } from '../../../../utils/format';

interface FormatPickerProps {
  format: ExamFormat;
  timed: boolean;
  getSections: (form: ExamForm) => ExamSection[];
  onChange: (format: ExamFormat) => void;
}

const FORMAT_BADGES = {
  classic: { label: 'Before 2025', tone: 'surface' },
  enhanced: { label: 'Current test', tone: 'accentLight' },
} as const;

export function FormatPicker({ format, timed, getSections, onChange }: FormatPickerProps) {
  const styles = useStyles();
  const sampleForms = EXAM_FORMATS.flatMap(
    candidate => manifest.forms.find(form => form.format === candidate) ?? [],
  );
  return (
    <Row align="stretch" role="radiogroup" aria-label="Format" wraps>
      {sampleForms.map(form => {
        const sections = getSections(form);
        const isSelected = form.format === format;
        return (
          <Touchable
            key={form.format}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(form.format)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <Row gap="xs" justify="space-between">
              <AppText variant="heading">{FORMAT_NAMES[form.format]}</AppText>
              <RadioMark isChecked={isSelected} />
            </Row>
            <AppText>
              {formatCount(
                sumBy(sections, section => section.questionIds.length),
                'question',
              )}
            </AppText>
            <AppText variant="label" color="textSecondary">
              {timed
                ? formatDuration(sumBy(sections, section => section.timeLimitSec))
                : 'No limit'}
            </AppText>
            <Row style={styles.badge}>
              <Badge {...FORMAT_BADGES[form.format]} />
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  option: {
    flexGrow: 1,
    minWidth: '45%',
    justifyContent: 'flex-start',
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    padding: spacing.md - 1,
    borderWidth: 2,
    borderColor: colors.selected,
    backgroundColor: colors.selectedSubtle,
  },
  badge: { marginTop: spacing.sm },
}));
