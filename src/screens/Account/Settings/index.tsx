import { AppText } from '../../../components/atoms/AppText';
import { ListCard } from '../../../components/molecules/ListCard';
import { ListRow } from '../../../components/molecules/ListRow';
import { ScrollScreen } from '../../../components/templates/ScrollScreen';
import { useServices } from '../../../context/ServicesContext';
import { manifest } from '../../../modules/content/contentPack';
import type { ScreenProps } from '../../../navigation/types';
import { AccountCard } from './components/AccountCard';
import { DeleteDataCard } from './components/DeleteDataCard';
import { PreferencesCard } from './components/PreferencesCard';
import { SettingsGroup } from './components/SettingsGroup';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { appVersion } = useServices();
  return (
    <ScrollScreen width="form" header={{ title: 'Settings', onBack: navigation.goBack }}>
      <SettingsGroup title="Account">
        <AccountCard />
      </SettingsGroup>
      <SettingsGroup title="Preferences">
        <PreferencesCard />
      </SettingsGroup>
      <SettingsGroup title="Your data">
        <DeleteDataCard />
      </SettingsGroup>
      <SettingsGroup title="About">
        <ListCard>
          <ListRow title="App version" value={appVersion} />
          <ListRow title="Content pack version" value={String(manifest.version)} />
          <ListRow title="Privacy policy" onPress={() => navigation.navigate('Privacy')} />
        </ListCard>
      </SettingsGroup>
      <AppText variant="caption" color="textSecondary" isCentered>
        Questions, lessons and cards were written and checked by AI models, and scores are
        estimates. ACT is a registered trademark of its owner, which does not endorse Aim36.
      </AppText>
    </ScrollScreen>
  );
}
