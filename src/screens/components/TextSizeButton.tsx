import { IconButton } from '../../components/atoms/IconButton';
import { OptionSheet } from '../../components/organisms/OptionSheet';
import { useOverlay } from '../../hooks/useOverlay';
import { useSettings } from '../../modules/settings/useSettings';

const FONT_SCALE_OPTIONS = [
  { value: 0.88, label: 'Small' },
  { value: 1, label: 'Standard' },
  { value: 1.18, label: 'Large' },
  { value: 1.4, label: 'Extra large' },
];

export function TextSizeButton() {
  const sheet = useOverlay();
  const { settings, updateSettings } = useSettings();
  return (
    <>
      <IconButton icon="textSize" label="Passage text size" onPress={sheet.onOpen} />
      <OptionSheet
        {...sheet}
        label="Passage text size"
        options={FONT_SCALE_OPTIONS}
        value={settings.passageFontScale}
        onChange={passageFontScale => updateSettings({ passageFontScale })}
      />
    </>
  );
}
