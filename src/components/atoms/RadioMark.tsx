import { View } from 'react-native';
import { createStylesHook, radii } from '../../theme';

export function RadioMark({ isChecked }: { isChecked: boolean }) {
  const styles = useStyles();
  return <View style={[styles.mark, isChecked && styles.checked]} />;
}

const useStyles = createStylesHook(colors => ({
  mark: {
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
  },
  checked: { borderWidth: 7, borderColor: colors.selected, backgroundColor: colors.onSelected },
}));
