import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  InlineNotice,
  PillButton,
  ScreenContainer,
  ScreenScrollView,
  StackHeader,
  TextField,
  ThemedText,
} from '@shared/components';
import {SPACING_SCALE} from '@shared/constants';
import {useErrorMessage} from '@shared/hooks';
import type {StackScreenProps} from '@shared/types';
import {ResetLinkSent} from '../components/ResetLinkSent';
import {usePasswordReset} from '../hooks/usePasswordReset';

export function ForgotPasswordScreen({
  route,
}: StackScreenProps<'ForgotPassword'>) {
  const {t} = useTranslation('auth');
  const getErrorMessage = useErrorMessage();
  const [email, setEmail] = useState(route.params?.email ?? '');
  const {
    fieldError,
    requestError,
    isSubmitting,
    isSent,
    submitEmail,
    resetRequest,
  } = usePasswordReset();

  const handleSubmit = () => submitEmail(email);

  return (
    <ScreenContainer
      background="card"
      header={<StackHeader title={t('forgotPassword.title')} />}>
      <ScreenScrollView contentContainerStyle={styles.content}>
        {isSent ? (
          <ResetLinkSent email={email.trim()} onRetry={resetRequest} />
        ) : (
          <View style={styles.form}>
            <ThemedText color="textSecondary">
              {t('forgotPassword.instructions')}
            </ThemedText>
            <TextField
              label={t('signIn.email')}
              value={email}
              error={fieldError && t(`validation.${fieldError}`)}
              autoFocus
              inputMode="email"
              autoComplete="email"
              autoCapitalize="none"
              autoCorrect={false}
              enterKeyHint="send"
              onChangeText={setEmail}
              onSubmitEditing={handleSubmit}
            />
            {requestError && (
              <InlineNotice
                tone="danger"
                title={getErrorMessage(requestError)}
              />
            )}
            <PillButton
              label={t('forgotPassword.submit')}
              isLoading={isSubmitting}
              onPress={handleSubmit}
            />
          </View>
        )}
      </ScreenScrollView>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  content: {padding: SPACING_SCALE.xxl},
  form: {gap: SPACING_SCALE.xl},
});
