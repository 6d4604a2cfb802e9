import { useNavigation } from '@react-navigation/native';
import { Icon } from '../../../../components/atoms/Icon';
import { ListCard } from '../../../../components/molecules/ListCard';
import { ListRow } from '../../../../components/molecules/ListRow';
import { SwitchRow } from '../../../../components/molecules/SwitchRow';
import { OptionSheet } from '../../../../components/organisms/OptionSheet';
import { useOverlay } from '../../../../hooks/useOverlay';
import { useCurrentUser } from '../../../../modules/account/UserContext';
import type { Settings } from '../../../../modules/settings/settings';
import { useSettings } from '../../../../modules/settings/useSettings';
import type { Option } from '../../../../types/options';
import { formatDate } from '../../../../utils/format';

const APPEARANCE_OPTIONS: Option<Settings['appearance']>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function PreferencesCard() {
  const navigation = useNavigation();
  const { settings, updateSettings } = useSettings();
  const { testDate } = useCurrentUser();
  const appearanceSheet = useOverlay();
  return (
    <>
      <ListCard>
        <SwitchRow
          title="Timer on by default"
          leading={<Icon name="timer" />}
          isOn={settings.isTimedByDefault}
          onChange={isTimedByDefault => updateSettings({ isTimedByDefault })}
        />
        <ListRow
          title="Test date"
          leading={<Icon name="calendar" />}
          value={testDate ? formatDate(testDate) : 'Not set'}
          onPress={() => navigation.navigate('TestDate')}
        />
        <ListRow
          title="Appearance"
          leading={<Icon name="moon" />}
          value={APPEARANCE_OPTIONS.find(option => option.value === settings.appearance)?.label}
          onPress={appearanceSheet.onOpen}
        />
      </ListCard>
      <OptionSheet
        {...appearanceSheet}
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={settings.appearance}
        onChange={appearance => updateSettings({ appearance })}
      />
    </>
  );
}
