import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { Column, Row } from '../../../../components/atoms/Flex';
import { SurfaceCard } from '../../../../components/atoms/SurfaceCard';
import { FormTextField } from '../../../../components/molecules/FormTextField';
import { SwitchRow } from '../../../../components/molecules/SwitchRow';
import { TextField } from '../../../../components/molecules/TextField';
import { Select } from '../../../../components/organisms/Select';
import type { DeckFormValues } from '../../../../modules/decks/deckForm';
import type { DeckTextOptions } from '../../../../modules/decks/deckText/readDeckTable';
import { spacing } from '../../../../theme';

interface ImportOptionsCardProps {
  control: Control<DeckFormValues>;
  options: DeckTextOptions;
  /** What the parser used, whether chosen or detected. */
  hasHeader: boolean;
  onChange: (options: DeckTextOptions) => void;
}

const CUSTOM = 'custom';
const SEPARATOR_OPTIONS = [
  { value: '', label: 'Automatic' },
  { value: '\t', label: 'Tab' },
  { value: ',', label: 'Comma' },
  { value: ';', label: 'Semicolon' },
  { value: CUSTOM, label: 'Custom' },
];

function unescapeSeparator(text: string): string {
  return text.replaceAll('\\n', '\n').replaceAll('\\t', '\t');
}

export function ImportOptionsCard({
  control,
  options,
  hasHeader,
  onChange,
}: ImportOptionsCardProps) {
  const [separatorChoice, setSeparatorChoice] = useState('');

  function changeSeparatorChoice(choice: string) {
    setSeparatorChoice(choice);
    onChange({ hasHeader: options.hasHeader, separator: choice === CUSTOM ? undefined : choice });
  }

  const inputProps = { autoCorrect: false, autoCapitalize: 'none' } as const;
  return (
    <SurfaceCard gap="xs">
      <FormTextField control={control} name="name" label="Deck name" />
      <Row justify="space-between" wraps style={styles.separatorRow}>
        <AppText font="semiBold">Separator</AppText>
        <Select
          label="Separator"
          options={SEPARATOR_OPTIONS}
          value={separatorChoice}
          onChange={changeSeparatorChoice}
        />
      </Row>
      {separatorChoice === CUSTOM && (
        <Column gap="sm">
          <TextField
            {...inputProps}
            label="Between front and back"
            placeholder=" - "
            onChangeText={text => onChange({ ...options, separator: unescapeSeparator(text) })}
          />
          <TextField
            {...inputProps}
            label="Between cards"
            placeholder={'A new line, or \\n\\n for a blank one'}
            onChangeText={text => onChange({ ...options, rowSeparator: unescapeSeparator(text) })}
          />
        </Column>
      )}
      <SwitchRow
        title="First row is a header"
        isOn={hasHeader}
        onChange={isOn => onChange({ ...options, hasHeader: isOn })}
      />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({ separatorRow: { marginTop: spacing.sm } });
