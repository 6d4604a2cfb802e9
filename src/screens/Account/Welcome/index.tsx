import { useQuery } from '@tanstack/react-query';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../components/atoms/AppText';
import { Button } from '../../../components/atoms/Button';
import { Column, Row } from '../../../components/atoms/Flex';
import { Logo } from '../../../components/atoms/Logo';
import { Notice } from '../../../components/molecules/Notice';
import { PageColumn } from '../../../components/templates/PageColumn';
import { ScreenFrame } from '../../../components/templates/ScreenFrame';
import { readPendingDeletions } from '../../../modules/account/deletion';
import { continueAsGuest } from '../../../modules/account/signIn';
import { RECORDS_QUERY_KEY } from '../../../modules/runtime/queryClient';
import { useRuntime } from '../../../modules/runtime/RuntimeContext';
import { useSaveMutation } from '../../../modules/runtime/useSaveMutation';
import type { ScreenProps } from '../../../navigation/types';
import { spacing } from '../../../theme';
import { WelcomeIllustration } from './components/WelcomeIllustration';
import { useStyles } from './styles';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const styles = useStyles();
  const runtime = useRuntime();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  const guestStart = useSaveMutation(() => continueAsGuest(runtime));
  const { data: [pendingDeletion] = [] } = useQuery({
    queryKey: [RECORDS_QUERY_KEY, 'pendingDeletion'],
    queryFn: () => readPendingDeletions(runtime),
  });

  return (
    <ScreenFrame isOnBrand>
      <ScrollView bounces={false} style={styles.screen} contentContainerStyle={styles.content}>
        <PageColumn
          width="form"
          gap="xl"
          justify="space-between"
          style={[styles.page, { paddingBottom }]}
        >
          <Row gap="xs" justify="center">
            <Logo size={44} />
            <AppText variant="title1" color="onBrand">
              Aim36
            </AppText>
          </Row>
          <WelcomeIllustration />
          <Column gap="md">
            <AppText variant="display" color="onBrand" role="heading" isCentered>
              {'Every point\nis '}
              <AppText variant="display" color="accentLight">
                within reach
              </AppText>
            </AppText>
            <AppText color="onBrandSecondary" isCentered>
              Full ACT practice exams, concept drills and flashcards. Free, and it works offline.
            </AppText>
          </Column>
          <Column gap="md">
            {pendingDeletion && (
              <Notice
                icon="cloudOff"
                message={`Your data is gone from this device. Deleting your backup is pending until ${pendingDeletion.token ? 'you’re online' : 'you sign in once more'}.`}
              />
            )}
            <Button
              label="Continue as guest"
              isLoading={guestStart.isSaving}
              onPress={guestStart.saveChanges}
            />
            <Button
              label="Sign in"
              tone="brand"
              onPress={() => navigation.navigate('SignInEmail')}
            />
            <AppText variant="label" color="onBrandSecondary" isCentered>
              Signing in backs up your scores and decks.
            </AppText>
          </Column>
        </PageColumn>
      </ScrollView>
    </ScreenFrame>
  );
}
