import { createStylesHook, radii, spacing, useBreakpoint } from '../../theme';
import type { SelectionProps } from '../../types/options';
import { AppText } from '../atoms/AppText';
import { Row } from '../atoms/Flex';
import { RadioOption } from '../atoms/RadioOption';

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>) {
  const styles = useStyles();
  const { isVeryNarrow } = useBreakpoint();
  return (
    <Row gap="xs" wraps align="stretch" role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <RadioOption
            key={option.label}
            isChecked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, !isVeryNarrow && styles.equalWidth]}
          >
            <AppText font="semiBold" color={isSelected ? 'onSelected' : 'textSecondary'} isCentered>
              {option.label}
            </AppText>
          </RadioOption>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  track: { padding: 3, borderRadius: radii.card, backgroundColor: colors.surfaceMuted },
  segment: { flexGrow: 1, padding: spacing.xs, borderRadius: radii.input + 1 },
  equalWidth: { flexBasis: 0 },
}));
