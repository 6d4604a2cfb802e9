import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../../../components/atoms/Button';
import { Icon } from '../../../../components/atoms/Icon';
import { FilterChips } from '../../../../components/molecules/FilterChips';
import { ListCard } from '../../../../components/molecules/ListCard';
import { ListRow } from '../../../../components/molecules/ListRow';
import { Notice } from '../../../../components/molecules/Notice';
import { ListScreen } from '../../../../components/templates/ListScreen';
import { deckFormSchema, type DeckFormValues } from '../../../../modules/decks/deckForm';
import type { DeckTextOptions } from '../../../../modules/decks/deckText/readDeckTable';
import type { ImportedCard, SkippedRow } from '../../../../modules/decks/parseDeckText';
import { formatCount, formatNumber, joinDetails } from '../../../../utils/format';
import { previewImport } from '../previewImport';
import { ImportOptionsCard } from './ImportOptionsCard';
import type { ImportSource } from './ImportSourceForm';

interface ImportPreviewProps {
  source: ImportSource;
  isImporting: boolean;
  onImport: (values: DeckFormValues, cards: ImportedCard[]) => void;
  onBack: () => void;
}

function PreviewRow({ row }: { row: ImportedCard | SkippedRow }) {
  return (
    <ListCard>
      {'skipReason' in row ? (
        <ListRow
          leading={<Icon name="alert" color="warning" />}
          title={`Line ${formatNumber(row.lineNumber)}`}
          subtitle={row.skipReason}
        />
      ) : (
        <ListRow title={row.frontText} subtitle={row.backText} />
      )}
    </ListCard>
  );
}

export function ImportPreview({ source, isImporting, onImport, onBack }: ImportPreviewProps) {
  const [options, setOptions] = useState<DeckTextOptions>({});
  const [listName, setListName] = useState<'cards' | 'skippedRows'>('cards');
  const { control, handleSubmit } = useForm<DeckFormValues>({
    resolver: zodResolver(deckFormSchema),
    defaultValues: { name: source.suggestedName, subject: '' },
  });
  const preview = useMemo(() => previewImport(source.text, options), [source, options]);
  const { cards, skippedRows, errorMessage } = preview;

  const introduction = (
    <>
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
      <ImportOptionsCard
        control={control}
        options={options}
        hasHeader={preview.hasHeader}
        onChange={setOptions}
      />
      {preview.hasExtraColumns && (
        <Notice
          icon="info"
          message="The first two columns are the front and back. The rest are ignored."
        />
      )}
      <FilterChips
        label="Rows"
        options={
          [
            { value: 'cards', label: 'Cards', detail: formatNumber(cards.length) },
            { value: 'skippedRows', label: 'Skipped', detail: formatNumber(skippedRows.length) },
          ] as const
        }
        value={listName}
        onChange={setListName}
      />
    </>
  );
  const emptyMessage =
    listName === 'cards' ? 'No cards found. Try another separator.' : 'No rows were skipped.';

  return (
    <ListScreen<ImportedCard | SkippedRow>
      header={{
        title: 'Preview',
        subtitle: joinDetails(
          formatCount(cards.length, 'card'),
          skippedRows.length > 0 && `${formatCount(skippedRows.length, 'row')} skipped`,
        ),
        onBack,
      }}
      introduction={introduction}
      items={preview[listName]}
      getKey={row => JSON.stringify(row)}
      renderItem={row => <PreviewRow row={row} />}
      emptyState={
        errorMessage === null && <Notice tone="neutral" icon="info" message={emptyMessage} />
      }
      footer={
        <Button
          label={`Import ${formatCount(cards.length, 'card')}`}
          disabled={cards.length === 0}
          isLoading={isImporting}
          onPress={handleSubmit(values => onImport(values, cards))}
        />
      }
    />
  );
}
