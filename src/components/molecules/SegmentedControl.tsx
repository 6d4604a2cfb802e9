import { createStylesHook, radii, spacing } from '../../theme';
import type { SelectionProps } from '../../types/options';
import { AppText } from '../atoms/AppText';
import { Row } from '../atoms/Flex';
import { Touchable } from '../atoms/Touchable';

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>) {
  const styles = useStyles();
  return (
    <Row gap="xs" align="stretch" role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText font="semiBold" color={isSelected ? 'onSelected' : 'textSecondary'} isCentered>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  track: { padding: 3, borderRadius: radii.card, backgroundColor: colors.surfaceMuted },
  segment: { flex: 1, padding: spacing.xs, borderRadius: radii.input + 1 },
  selected: { backgroundColor: colors.selected },
}));
