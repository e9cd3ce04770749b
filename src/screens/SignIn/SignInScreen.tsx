import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';

import {
  Button,
  IconButton,
  Note,
  Screen,
  ScreenHeader,
  TextField,
  useDialogs,
} from '@/components/base';
import { useAdoptionDialog } from '@/components/sync/useAdoptionDialog';
import { useAccount } from '@/hooks/useAccount';
import { useSignIn } from '@/hooks/useSession';
import type { RootScreenProps } from '@/navigation/types';

import { SignInIntroduction } from './SignInIntroduction';
import { SignInNotice } from './SignInNotice';

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+$/;

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('account');
  const { showToast } = useDialogs();
  const showAdoptionDialog = useAdoptionDialog();
  const account = useAccount();
  const signIn = useSignIn();
  const passwordInput = useRef<TextInput>(null);
  const [email, setEmail] = useState(account?.email ?? '');
  const [password, setPassword] = useState('');
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isEmailValid = EMAIL_PATTERN.test(email.trim());

  function handleSuccess(): void {
    navigation.goBack();
    // With large text the toast would cover the dialog's title.
    void showAdoptionDialog().then(() => showToast(t('form.done')));
  }

  function submitForm(): void {
    setIsSubmitted(true);
    if (!isEmailValid || !password || signIn.isPending) return;
    Keyboard.dismiss();
    signIn.mutate({ email, password }, { onSuccess: handleSuccess });
  }

  return (
    <Screen
      header={<ScreenHeader title={t('signIn')} onBack={navigation.goBack} />}
      footer={<Button label={t('signIn')} busy={signIn.isPending} onPress={submitForm} />}
    >
      <SignInIntroduction />
      <SignInNotice error={signIn.error} email={email} />
      <TextField
        label={t('form.email')}
        value={email}
        onChangeText={setEmail}
        error={isSubmitted && !isEmailValid ? t('form.emailInvalid') : null}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <TextField
        ref={passwordInput}
        label={t('form.password')}
        value={password}
        onChangeText={setPassword}
        error={isSubmitted && !password ? t('form.passwordRequired') : null}
        secureTextEntry={!isPasswordVisible}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
        trailing={
          <IconButton
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            label={t(isPasswordVisible ? 'form.hidePassword' : 'form.showPassword')}
            tone="muted"
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      <Note icon="help-circle-outline" text={t('form.help')} />
    </Screen>
  );
}
