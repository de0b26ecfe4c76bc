import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type TextInput} from 'react-native';
import {IconButton, PillButton, TextField} from '@shared/components';
import {SPACING_SCALE} from '@shared/constants';
import {useSignIn} from '../hooks/useSignIn';
import {SignInNotice} from './SignInNotice';

export function SignInForm() {
  const {t} = useTranslation('auth');
  const {fieldErrors, requestError, isSubmitting, submitCredentials} =
    useSignIn();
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
      {!isSubmitting && <SignInNotice requestError={requestError} />}
      <PillButton
        label={t('signIn.submit')}
        isLoading={isSubmitting}
        onPress={handleSubmit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: {gap: SPACING_SCALE.lg},
});
