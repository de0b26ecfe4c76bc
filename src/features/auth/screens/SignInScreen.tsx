import {useCallback, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, ScrollView, StyleSheet, View} from 'react-native';
import {BatonLogo, ScreenContainer, ThemedText} from '@shared/components';
import {SPACING_SCALE} from '@shared/constants';
import {useIsNarrowScreen} from '@shared/hooks';
import {SignInForm} from '../components/SignInForm';

export function SignInScreen() {
  const {t} = useTranslation('auth');
  const isNarrow = useIsNarrowScreen();
  const scrollView = useRef<ScrollView>(null);
  const formTop = useRef(0);

  // On a small phone, the keyboard would otherwise cover the Sign in button.
  const scrollToForm = useCallback(() => {
    scrollView.current?.scrollTo({y: formTop.current - SPACING_SCALE.md});
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToForm);
    return () => subscription.remove();
  }, [scrollToForm]);

  // On Android the view shrinks after `keyboardDidShow`, and only then can it scroll.
  const handleLayout = () => {
    if (Keyboard.isVisible()) {
      scrollToForm();
    }
  };

  return (
    <ScreenContainer background="card">
      <ScrollView
        ref={scrollView}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onLayout={handleLayout}>
        <View style={styles.topSpacer} />
        <BatonLogo />
        <View style={[styles.heading, isNarrow && styles.narrowHeading]}>
          <ThemedText role="heading" variant="hero">
            {t('signIn.title')}
          </ThemedText>
          <ThemedText color="textSecondary">{t('signIn.subtitle')}</ThemedText>
        </View>
        <View
          onLayout={event => {
            formTop.current = event.nativeEvent.layout.y;
          }}>
          <SignInForm />
        </View>
        <View style={styles.footer}>
          <ThemedText variant="small" color="textSecondary" align="center">
            {t('signIn.footer')}
          </ThemedText>
        </View>
      </ScrollView>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING_SCALE.xxl,
    paddingVertical: SPACING_SCALE.md,
  },
  // Collapses when the keyboard leaves no spare height.
  topSpacer: {flexGrow: 1, maxHeight: 52},
  heading: {
    gap: SPACING_SCALE.xxs,
    marginTop: SPACING_SCALE.xl,
    marginBottom: SPACING_SCALE.xxl,
  },
  // Recovers the height of the subtitle's second line.
  narrowHeading: {marginTop: SPACING_SCALE.md, marginBottom: SPACING_SCALE.lg},
  footer: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingTop: SPACING_SCALE.lg,
  },
});
