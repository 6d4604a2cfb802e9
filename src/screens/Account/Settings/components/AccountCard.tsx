import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import { useContext } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../../components/atoms/Icon';
import { IconTile } from '../../../../components/atoms/IconTile';
import { TextTile } from '../../../../components/atoms/TextTile';
import { ListCard } from '../../../../components/molecules/ListCard';
import { ListRow } from '../../../../components/molecules/ListRow';
import { Notice } from '../../../../components/molecules/Notice';
import { Dialog } from '../../../../components/organisms/Dialog';
import { useOverlay } from '../../../../hooks/useOverlay';
import { signOut } from '../../../../modules/account/signIn';
import { useCurrentUser } from '../../../../modules/account/UserContext';
import { useRuntime } from '../../../../modules/runtime/RuntimeContext';
import { useSaveMutation } from '../../../../modules/runtime/useSaveMutation';
import { SyncContext } from '../../../../modules/sync/SyncContext';
import type { SyncStatus } from '../../../../modules/sync/SyncEngine';
import { describeRestore, SYNC_FAILURE_MESSAGES } from '../../../../modules/sync/syncMessages';
import { useSyncStatus } from '../../../../modules/sync/useSyncStatus';
import { formatDate } from '../../../../utils/format';

function describeBackup(status: SyncStatus): string {
  if (status.isSyncing) {
    return describeRestore(status) ?? 'Backing up…';
  }
  return status.lastBackupAt
    ? `Last backup ${formatDate(status.lastBackupAt)}, ${dayjs(status.lastBackupAt).format('h:mm A')}`
    : 'Not backed up yet';
}

function SignedInCard({ email }: { email: string }) {
  const navigation = useNavigation();
  const runtime = useRuntime();
  const syncEngine = useContext(SyncContext);
  const status = useSyncStatus(state => state);
  const signOutDialog = useOverlay();
  const signOutMutation = useSaveMutation(() => signOut(runtime));
  const failureMessage = status.outcome && SYNC_FAILURE_MESSAGES[status.outcome];
  const failureAction =
    status.outcome === 'needsSignIn'
      ? {
          label: 'Sign in',
          onPress: () => navigation.navigate('SignInEmail', { expiredEmail: email }),
        }
      : { label: 'Retry', onPress: () => syncEngine?.requestSync({ retriesTransfers: true }) };

  return (
    <ListCard>
      <View>
        <ListRow
          title={email}
          maxLineCount={1}
          subtitle={describeBackup(status)}
          leading={
            <TextTile
              text={email[0].toUpperCase()}
              tone="selected"
              size={44}
              variant="heading"
              isRound
            />
          }
        />
        {failureMessage && (
          <Notice icon="cloudOff" message={failureMessage} action={failureAction} />
        )}
        <ListRow
          title="Sign out"
          leading={<Icon name="signOut" />}
          trailingIcon={null}
          onPress={signOutDialog.onOpen}
        />
        <Dialog
          {...signOutDialog}
          icon="signOut"
          tone="neutral"
          title="Sign out?"
          message="Your work stays hidden on this device. Anything that isn’t backed up yet will back up when you sign in again."
          actions={[{ label: 'Sign out', onPress: signOutMutation.saveChanges }]}
          cancelLabel="Stay signed in"
        />
      </View>
    </ListCard>
  );
}

export function AccountCard() {
  const navigation = useNavigation();
  const { email } = useCurrentUser();
  if (email) {
    return <SignedInCard email={email} />;
  }
  return (
    <ListCard>
      <ListRow
        title="Guest"
        subtitle="Your work is only on this device"
        leading={<IconTile icon="user" size={44} isRound />}
      />
      <ListRow
        title="Sign in to back up"
        leading={<Icon name="signIn" />}
        onPress={() => navigation.navigate('SignInEmail')}
      />
    </ListCard>
  );
}
