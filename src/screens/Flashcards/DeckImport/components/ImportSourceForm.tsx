import { useMutation } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { Button } from '../../../../components/atoms/Button';
import { SurfaceCard } from '../../../../components/atoms/SurfaceCard';
import { Notice } from '../../../../components/molecules/Notice';
import { SectionHeading } from '../../../../components/molecules/SectionHeading';
import { TextField } from '../../../../components/molecules/TextField';
import { FormScreen } from '../../../../components/templates/FormScreen';
import { MAX_IMPORT_ROW_COUNT, MAX_IMPORT_SIZE_MB } from '../../../../config/limits';
import { useServices } from '../../../../context/ServicesContext';
import {
  assertImportSize,
  assertUtf8Text,
  DeckImportError,
} from '../../../../modules/decks/deckText/importLimits';
import type { DocumentPicker } from '../../../../services/types';
import { formatNumber } from '../../../../utils/format';

export interface ImportSource {
  text: string;
  suggestedName: string;
}

interface ImportSourceFormProps {
  pastedText: string;
  onChangeText: (text: string) => void;
  onContinue: (source: ImportSource) => void;
  onClose: () => void;
}

async function pickImportSource(documentPicker: DocumentPicker): Promise<ImportSource | null> {
  const file = await documentPicker.pickDocument();
  if (!file) {
    return null;
  }
  assertImportSize(file.sizeBytes);
  const text = await file.readText();
  assertUtf8Text(text);
  return { text, suggestedName: file.fileName.replace(/\.\w+$/, '') };
}

export function ImportSourceForm({
  pastedText,
  onChangeText,
  onContinue,
  onClose,
}: ImportSourceFormProps) {
  const { documentPicker } = useServices();
  const filePick = useMutation({
    mutationFn: () => pickImportSource(documentPicker),
    onSuccess: source => source && onContinue(source),
  });
  return (
    <FormScreen
      header={{ title: 'Import a deck', backIcon: 'close', onBack: onClose }}
      footer={
        <Button
          label="Preview cards"
          trailingIcon="arrowRight"
          disabled={pastedText.trim() === ''}
          onPress={() => onContinue({ text: pastedText, suggestedName: 'Imported deck' })}
        />
      }
    >
      <SurfaceCard>
        <SectionHeading
          title="From a file"
          subtitle={`CSV, TSV, or Anki’s “Notes in Plain Text”. Up to ${MAX_IMPORT_SIZE_MB} MB and ${formatNumber(MAX_IMPORT_ROW_COUNT)} rows.`}
        />
        <Button
          label="Choose a file"
          icon="importFile"
          tone="neutral"
          isLoading={filePick.isPending}
          onPress={filePick.mutate}
        />
        {filePick.error && (
          <Notice
            tone="danger"
            message={
              filePick.error instanceof DeckImportError
                ? filePick.error.message
                : 'Couldn’t open that file. Try again.'
            }
          />
        )}
      </SurfaceCard>
      <SurfaceCard>
        <SectionHeading
          title="Or paste text"
          subtitle="One card a line. In Quizlet, choose Export and then Copy text."
        />
        <TextField
          label="Cards to import"
          hidesLabel
          multiline
          autoCorrect={false}
          autoCapitalize="none"
          placeholder={'cation, a positive ion\nanion, a negative ion'}
          value={pastedText}
          onChangeText={onChangeText}
          style={styles.input}
        />
      </SurfaceCard>
    </FormScreen>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 160 } });
