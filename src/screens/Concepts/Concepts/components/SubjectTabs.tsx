import { AppText } from '../../../../components/atoms/AppText';
import { Row } from '../../../../components/atoms/Flex';
import { FontScaleLimit } from '../../../../components/atoms/FontScaleLimit';
import { Icon } from '../../../../components/atoms/Icon';
import { RadioOption } from '../../../../components/atoms/RadioOption';
import { SUBJECT_OPTIONS } from '../../../../config/subjects';
import { createStylesHook, radii, spacing, useBreakpoint } from '../../../../theme';
import type { Subject } from '../../../../types/content';

export function SubjectTabs({
  subject,
  onChange,
}: {
  subject: Subject;
  onChange: (subject: Subject) => void;
}) {
  const styles = useStyles();
  const { maxRowFontScale } = useBreakpoint();
  return (
    <FontScaleLimit maxScale={maxRowFontScale}>
      <Row align="stretch" role="radiogroup" aria-label="Subject">
        {SUBJECT_OPTIONS.map(({ value, label }) => {
          const isSelected = value === subject;
          return (
            <RadioOption
              key={value}
              isChecked={isSelected}
              onPress={() => onChange(value)}
              style={styles.tab}
            >
              <Icon name={value} size={24} color={isSelected ? 'onSelected' : value} />
              <AppText variant="label" font="bold" color={isSelected ? 'onSelected' : 'text'}>
                {label}
              </AppText>
            </RadioOption>
          );
        })}
      </Row>
    </FontScaleLimit>
  );
}

const useStyles = createStylesHook(colors => ({
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
