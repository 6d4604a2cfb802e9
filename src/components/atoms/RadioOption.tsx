import { createStylesHook } from '../../theme';
import { Touchable, type TouchableProps } from './Touchable';

/** One option of a radio group, filled with the selection color while it is checked. */
export function RadioOption({
  isChecked,
  style,
  ...touchableProps
}: TouchableProps & { isChecked: boolean }) {
  const styles = useStyles();
  return (
    <Touchable
      {...touchableProps}
      role="radio"
      aria-checked={isChecked}
      style={[style, isChecked && styles.checked]}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  checked: { borderColor: colors.selected, backgroundColor: colors.selected },
}));
