import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../../components/atoms/Button';
import { FormTextField } from '../../../components/molecules/FormTextField';
import { Notice } from '../../../components/molecules/Notice';
import { requestSignInCode } from '../../../modules/account/signIn';
import { useRuntime } from '../../../modules/runtime/RuntimeContext';
import type { ScreenProps } from '../../../navigation/types';
import { SignInLayout } from '../components/SignInLayout';
import { describeSignInError } from '../signInErrors';

const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.email('Enter an email address, like you@example.com')),
});

export function SignInEmailScreen({ navigation, route }: ScreenProps<'SignInEmail'>) {
  const runtime = useRuntime();
  const expiredEmail = route.params?.expiredEmail;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: expiredEmail ?? '' },
  });
  const codeRequest = useMutation({
    mutationFn: (email: string) => requestSignInCode(runtime, email),
  });

  const sendCode = handleSubmit(({ email }) =>
    codeRequest.mutate(email, {
      onSuccess: resendAfterSec => navigation.navigate('SignInCode', { email, resendAfterSec }),
    }),
  );

  return (
    <SignInLayout
      icon="cloudUpload"
      title={expiredEmail ? 'Sign in again' : 'Back up your progress'}
      message={
        expiredEmail
          ? 'Your sign-in has expired. Everything is still on this device, and it will back up once you sign in.'
          : 'We’ll email you a six-digit code. There’s no password, and your first sign-in creates your account.'
      }
      footer={<Button label="Send code" isLoading={codeRequest.isPending} onPress={sendCode} />}
    >
      <FormTextField
        control={control}
        name="email"
        label="Email"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={!expiredEmail}
        enterKeyHint="send"
        onSubmitEditing={() => sendCode()}
      />
      {codeRequest.isError && (
        <Notice tone="danger" message={describeSignInError(codeRequest.error)} />
      )}
    </SignInLayout>
  );
}
