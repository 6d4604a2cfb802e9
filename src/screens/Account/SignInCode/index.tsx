import { useState } from 'react';
import { AppText } from '../../../components/atoms/AppText';
import { Button } from '../../../components/atoms/Button';
import { Row } from '../../../components/atoms/Flex';
import { TextButton } from '../../../components/atoms/TextButton';
import { Notice } from '../../../components/molecules/Notice';
import type { ScreenProps } from '../../../navigation/types';
import { hasErrorCode } from '../../../services/api/ApiError';
import { SignInLayout } from '../components/SignInLayout';
import { describeSignInError } from '../signInErrors';
import { CODE_LENGTH, CodeInput } from './components/CodeInput';
import { ExamConflictDialog } from './components/ExamConflictDialog';
import { ResendButton } from './components/ResendButton';
import { useCodeSignIn } from './hooks/useCodeSignIn';

export function SignInCodeScreen({ navigation, route }: ScreenProps<'SignInCode'>) {
  const { email, resendAfterSec } = route.params;
  const [code, setCode] = useState('');
  const signIn = useCodeSignIn(email, resendAfterSec, navigation.popToTop);

  function changeCode(nextCode: string) {
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH && nextCode !== code) {
      signIn.verifyCode(nextCode);
    }
  }

  function resendCode() {
    setCode('');
    signIn.resendCode();
  }

  return (
    <SignInLayout
      icon="mail"
      title="Check your email"
      message={
        <>
          Enter the six-digit code we sent to <AppText font="semiBold">{email}</AppText>. It lasts
          10 minutes.
        </>
      }
      footer={
        <Button
          label={signIn.isVerifying ? 'Verifying' : 'Verify and sign in'}
          disabled={code.length < CODE_LENGTH}
          isLoading={signIn.isVerifying}
          onPress={() => signIn.verifyCode(code)}
        />
      }
    >
      <CodeInput
        code={code}
        hasError={hasErrorCode(signIn.error, 'invalid_code', 'expired_code')}
        onChange={changeCode}
      />
      {signIn.error && <Notice tone="danger" message={describeSignInError(signIn.error)} />}
      <Row justify="space-between" wraps>
        <ResendButton
          availableAtMs={signIn.resendAtMs}
          isSending={signIn.isResending}
          onPress={resendCode}
        />
        <TextButton label="Change email" onPress={navigation.goBack} />
      </Row>
      {signIn.examConflict && (
        <ExamConflictDialog
          {...signIn.conflictDialog}
          {...signIn.examConflict}
          onDiscard={signIn.discardExam}
        />
      )}
    </SignInLayout>
  );
}
