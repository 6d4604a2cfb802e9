import { AppText } from '../../../../components/atoms/AppText';
import { Button } from '../../../../components/atoms/Button';
import { Column, Row } from '../../../../components/atoms/Flex';
import { Icon } from '../../../../components/atoms/Icon';
import { IconButton } from '../../../../components/atoms/IconButton';
import { SurfaceCard } from '../../../../components/atoms/SurfaceCard';
import { FormTextField } from '../../../../components/molecules/FormTextField';
import { ListCard } from '../../../../components/molecules/ListCard';
import { ListRow } from '../../../../components/molecules/ListRow';
import { SectionHeading } from '../../../../components/molecules/SectionHeading';
import { Sheet } from '../../../../components/organisms/Sheet';
import { MAX_CARD_TEXT_LENGTH } from '../../../../config/limits';
import { useServices } from '../../../../context/ServicesContext';
import { useOverlay } from '../../../../hooks/useOverlay';
import type { CardSideName } from '../../../../modules/decks/cardContent';
import type { PermissionName } from '../../../../services/types';
import { useBreakpoint } from '../../../../theme';
import { AudioClip } from '../../components/AudioClip';
import { CardPhoto } from '../../components/CardPhoto';
import type { CardFormApi } from '../hooks/useCardForm';
import type { CardPhotos } from '../hooks/useCardPhotos';
import type { CardRecorder } from '../hooks/useCardRecorder';
import { RecordingMeter } from './RecordingMeter';

interface SideEditorProps {
  sideName: CardSideName;
  form: CardFormApi;
  photos: CardPhotos;
  recorder: CardRecorder;
}

const SIDE_LABELS = { front: 'Front', back: 'Back' };

function SettingsButton({ icon }: { icon: PermissionName }) {
  const { permissions, reporter } = useServices();
  return (
    <Button
      label="Allow access in Settings"
      accessibilityHint={`Aim36 can’t use the ${icon}`}
      icon={icon}
      tone="warning"
      isCompact
      grows
      onPress={() => permissions.openSettings().catch(reporter.recordError)}
    />
  );
}

export function SideEditor({ sideName, form, photos, recorder }: SideEditorProps) {
  const photoSheet = useOverlay();
  const { isVeryNarrow } = useBreakpoint();
  const PhotoContainer = isVeryNarrow ? Column : Row;
  const { text, imageUri, audioUri, audioSec } = form.values[sideName];
  const label = SIDE_LABELS[sideName];
  const recording =
    recorder.activeRecording?.sideName === sideName ? recorder.activeRecording.recording : null;
  const canRecord = audioUri === null && recording === null;
  const buttonProps = { tone: 'neutral', isCompact: true } as const;
  const photoButtonProps = {
    ...buttonProps,
    isLoading: photos.busySideName === sideName,
    onPress: photoSheet.onOpen,
  };

  return (
    <SurfaceCard role="group" aria-label={label}>
      <SectionHeading
        title={label}
        accessory={
          <AppText
            variant="label"
            color={text.length > MAX_CARD_TEXT_LENGTH ? 'danger' : 'textSecondary'}
          >{`${text.length} / ${MAX_CARD_TEXT_LENGTH}`}</AppText>
        }
      />
      <FormTextField
        control={form.control}
        name={`${sideName}.text`}
        label={`${label} text`}
        hidesLabel
        multiline
        placeholder={sideName === 'front' ? 'A question or term' : 'The answer'}
      />

      {imageUri !== null && (
        <PhotoContainer gap="md">
          <Column grows={!isVeryNarrow}>
            <CardPhoto fileName={imageUri} aspectRatio={4 / 3} />
          </Column>
          <Column gap="sm" grows={!isVeryNarrow}>
            <Button
              {...photoButtonProps}
              label="Replace"
              aria-label="Replace photo"
              icon="camera"
            />
            <Button
              {...buttonProps}
              label="Remove"
              aria-label="Remove photo"
              icon="trash"
              onPress={() => form.updateSide(sideName, { imageUri: null })}
            />
          </Column>
        </PhotoContainer>
      )}
      {recording && <RecordingMeter recording={recording} onStop={recorder.stopRecording} />}
      {audioUri !== null && (
        <Row>
          <Column grows>
            <AudioClip
              fileName={audioUri}
              durationSec={audioSec ?? 1}
              isDisabled={recorder.activeRecording !== null}
            />
          </Column>
          <IconButton
            icon="trash"
            label="Remove audio"
            tone="neutral"
            onPress={() => form.updateSide(sideName, { audioUri: null, audioSec: null })}
          />
        </Row>
      )}

      {(imageUri === null || canRecord) && (
        <Row wraps>
          {imageUri === null && (
            <Button {...photoButtonProps} label="Add photo" icon="imagePlus" grows />
          )}
          {canRecord && !recorder.isMicrophoneDenied && (
            <Button
              {...buttonProps}
              label="Record"
              icon="microphone"
              grows
              onPress={() => recorder.startRecording(sideName)}
            />
          )}
          {canRecord && recorder.isMicrophoneDenied && <SettingsButton icon="microphone" />}
        </Row>
      )}
      {photos.isCameraDenied && <SettingsButton icon="camera" />}

      <Sheet {...photoSheet} title={`${label} photo`}>
        {closeAndRun => (
          <ListCard>
            <ListRow
              title="Take a photo"
              leading={<Icon name="camera" />}
              onPress={() => closeAndRun(() => photos.addPhoto({ sideName, origin: 'camera' }))}
            />
            <ListRow
              title="Choose from library"
              leading={<Icon name="image" />}
              onPress={() => closeAndRun(() => photos.addPhoto({ sideName, origin: 'library' }))}
            />
          </ListCard>
        )}
      </Sheet>
    </SurfaceCard>
  );
}
