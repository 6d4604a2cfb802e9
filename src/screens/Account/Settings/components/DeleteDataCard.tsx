import { ActivityIndicator } from 'react-native';
import { AppText } from '../../../../components/atoms/AppText';
import { Column, Row } from '../../../../components/atoms/Flex';
import { Icon } from '../../../../components/atoms/Icon';
import type { IconName } from '../../../../components/atoms/icons';
import { ListCard } from '../../../../components/molecules/ListCard';
import { ListRow } from '../../../../components/molecules/ListRow';
import { Dialog } from '../../../../components/organisms/Dialog';
import { useOverlay } from '../../../../hooks/useOverlay';
import { deleteUserData } from '../../../../modules/account/deletion';
import { useCurrentUser } from '../../../../modules/account/UserContext';
import { useRuntime } from '../../../../modules/runtime/RuntimeContext';
import { useSaveMutation } from '../../../../modules/runtime/useSaveMutation';
import { createStylesHook, radii, spacing } from '../../../../theme';

function DeletedItem({ icon, label }: { icon: IconName; label: string }) {
  return (
    <Row gap="md">
      <Icon name={icon} size={18} color="textSecondary" />
      <AppText>{label}</AppText>
    </Row>
  );
}

export function DeleteDataCard() {
  const styles = useStyles();
  const runtime = useRuntime();
  const user = useCurrentUser();
  const { isGuest } = user;
  const dialog = useOverlay();
  const deletion = useSaveMutation(() => deleteUserData(runtime, user));
  const location = isGuest ? 'this device' : 'this device and your backup';
  return (
    <>
      <ListCard>
        <ListRow
          title={deletion.isSaving ? 'Deleting your data…' : 'Delete my data'}
          titleColor="danger"
          subtitle={`From ${location}`}
          leading={deletion.isSaving ? <ActivityIndicator /> : <Icon name="trash" color="danger" />}
          disabled={deletion.isSaving}
          onPress={dialog.onOpen}
        />
      </ListCard>
      <Dialog
        {...dialog}
        icon="trash"
        tone="danger"
        title="Delete all your data?"
        message={`This erases it from ${location}. You can’t undo it.`}
        actions={[{ label: 'Delete my data', tone: 'destructive', onPress: deletion.saveChanges }]}
        cancelLabel="Keep my data"
      >
        <Column gap="md" style={styles.items}>
          <DeletedItem icon="progress" label="Exams, scores and drill history" />
          <DeletedItem icon="decks" label="Your decks, photos and audio" />
          {!isGuest && <DeletedItem icon="user" label="Your Aim36 account" />}
        </Column>
      </Dialog>
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  items: { padding: spacing.md, borderRadius: radii.input, backgroundColor: colors.background },
}));
