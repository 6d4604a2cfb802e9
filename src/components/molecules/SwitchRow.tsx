import { View } from 'react-native';
import { createStylesHook, radii } from '../../theme';
import { Icon } from '../atoms/Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailingIcon={null}
      accessory={
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <View style={[styles.thumb, isOn && styles.activeThumb]}>
            {isOn && <Icon name="check" size={14} color="onAccent" />}
          </View>
        </View>
      }
    />
  );
}

const useStyles = createStylesHook(colors => ({
  track: { width: 52, padding: 3, borderRadius: radii.pill, backgroundColor: colors.borderStrong },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.selected },
  thumb: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.onBrand,
  },
  activeThumb: { backgroundColor: colors.accent },
}));
