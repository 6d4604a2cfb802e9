import { createStylesHook, radii, spacing } from '../../theme';
import type { SelectionProps } from '../../types/options';
import { AppText } from '../atoms/AppText';
import { Row } from '../atoms/Flex';
import { RadioOption } from '../atoms/RadioOption';

export function FilterChips<Value>({ label, options, value, onChange }: SelectionProps<Value>) {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} gap="xs" wraps>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <RadioOption
            key={option.label}
            isChecked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.chip}
          >
            <AppText
              variant="label"
              font="bold"
              color={isSelected ? 'onSelected' : 'text'}
              isCentered
            >
              {option.label}
              {option.detail !== undefined && (
                <AppText
                  variant="label"
                  font="medium"
                  color={isSelected ? 'onSelected' : 'textSecondary'}
                >{` ${option.detail}`}</AppText>
              )}
            </AppText>
          </RadioOption>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  chip: {
    flexGrow: 1,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
