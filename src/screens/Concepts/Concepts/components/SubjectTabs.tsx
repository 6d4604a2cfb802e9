import { AppText } from '../../../../components/atoms/AppText';
import { Row } from '../../../../components/atoms/Flex';
import { Icon } from '../../../../components/atoms/Icon';
import { Touchable } from '../../../../components/atoms/Touchable';
import { SUBJECT_OPTIONS } from '../../../../config/subjects';
import { createStylesHook, radii, spacing } from '../../../../theme';
import type { Subject } from '../../../../types/content';

export function SubjectTabs({
  subject,
  onChange,
}: {
  subject: Subject;
  onChange: (subject: Subject) => void;
}) {
  const styles = useStyles();
  return (
    <Row align="stretch" role="radiogroup" aria-label="Subject">
      {SUBJECT_OPTIONS.map(({ value, label }) => {
        const isSelected = value === subject;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(value)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <Icon name={value} size={24} color={isSelected ? 'onSelected' : value} />
            <AppText
              variant="label"
              font="bold"
              color={isSelected ? 'onSelected' : 'text'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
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
  selected: { borderColor: colors.selected, backgroundColor: colors.selected },
}));
