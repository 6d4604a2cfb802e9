import { ScrollView } from 'react-native';
import { createStylesHook, radii, spacing } from '../../theme';
import type { SelectionProps } from '../../types/options';
import { AppText } from '../atoms/AppText';
import { Touchable } from '../atoms/Touchable';

export function FilterChips<Value>({ label, options, value, onChange }: SelectionProps<Value>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.chip, isSelected && styles.selected]}
          >
            <AppText font="semiBold" color={isSelected ? 'onSelected' : 'text'} isCentered>
              {option.label}
              {option.detail !== undefined && (
                <AppText
                  font="medium"
                  color={isSelected ? 'onSelected' : 'textSecondary'}
                >{` ${option.detail}`}</AppText>
              )}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStylesHook(colors => ({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: { flexGrow: 1, gap: spacing.sm },
  chip: {
    flexGrow: 1,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.selected, backgroundColor: colors.selected },
}));
