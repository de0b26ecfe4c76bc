import {useNavigation} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type TextInput} from 'react-native';
import {
  IconButton,
  PillButton,
  TextButton,
  TextField,
} from '@shared/components';
import {SPACING_SCALE} from '@shared/constants';
import {useSignIn} from '../hooks/useSignIn';
import {SignInNotice} from './SignInNotice';

export function SignInForm() {
  const {t} = useTranslation('auth');
  const navigation = useNavigation();
  const {
    fieldErrors,
    requestError,
    pendingMethod,
    submitCredentials,
    openHostedLogin,
  } = useSignIn();
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const passwordInput = useRef<TextInput>(null);

  const handleSubmit = () => submitCredentials({email, password});

  return (
    <View style={styles.form}>
      <TextField
        label={t('signIn.email')}
        value={email}
        error={fieldErrors.email && t(`validation.${fieldErrors.email}`)}
        inputMode="email"
        autoComplete="email"
        textContentType="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={setEmail}
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <TextField
        ref={passwordInput}
        label={t('signIn.password')}
        value={password}
        error={fieldErrors.password && t(`validation.${fieldErrors.password}`)}
        secureTextEntry={!isPasswordVisible}
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        trailing={
          <IconButton
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            label={t(
              isPasswordVisible ? 'signIn.hidePassword' : 'signIn.showPassword',
            )}
            color="textSecondary"
            iconSize={20}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
        onChangeText={setPassword}
        onSubmitEditing={handleSubmit}
      />
      <TextButton
        label={t('signIn.forgotPassword')}
        textVariant="small"
        style={styles.forgotPassword}
        onPress={() => navigation.navigate('ForgotPassword', {email})}
      />
      {!pendingMethod && <SignInNotice requestError={requestError} />}
      <PillButton
        label={t('signIn.submit')}
        isLoading={pendingMethod === 'password'}
        disabled={pendingMethod === 'browser'}
        onPress={handleSubmit}
      />
      <PillButton
        label={t('signIn.withBrowser')}
        variant="neutral"
        icon="open-in-new"
        isLoading={pendingMethod === 'browser'}
        disabled={pendingMethod === 'password'}
        onPress={openHostedLogin}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: {gap: SPACING_SCALE.lg},
  // The touch target overlaps the gaps around its text.
  forgotPassword: {alignSelf: 'flex-end', marginVertical: -SPACING_SCALE.md},
});
