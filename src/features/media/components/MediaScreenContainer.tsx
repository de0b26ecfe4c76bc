import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton, ThemedText} from '@shared/components';
import {CONTROL_SIZES, SPACING_SCALE} from '@shared/constants';
import {createStylesHook, ThemeProvider} from '@shared/theme';

interface MediaScreenContainerProps {
  title: string;
  subtitle: string;
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A black screen around a photo or video. Its content uses the dark theme in either appearance. */
export function MediaScreenContainer({
  title,
  subtitle,
  footer,
  children,
}: MediaScreenContainerProps) {
  const styles = useStyles();
  const {t} = useTranslation('components');
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  return (
    <ThemeProvider appearance="dark">
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[
          styles.screen,
          {
            paddingTop: insets.top,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}>
        <View style={styles.header}>
          <IconButton
            icon="close"
            label={t('close')}
            onPress={() => navigation.goBack()}
          />
          <View style={styles.fill}>
            <ThemedText role="heading" variant="title" numberOfLines={1}>
              {title}
            </ThemedText>
            <ThemedText variant="small" color="textSecondary" numberOfLines={1}>
              {subtitle}
            </ThemedText>
          </View>
        </View>
        <View style={styles.fill}>{children}</View>
        <View style={{paddingBottom: insets.bottom}}>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </ThemeProvider>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.mediaBackground},
  fill: {flex: 1},
  header: {
    minHeight: CONTROL_SIZES.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_SCALE.xs,
    paddingLeft: SPACING_SCALE.xs,
    paddingRight: SPACING_SCALE.lg,
    paddingVertical: SPACING_SCALE.xs,
  },
  footer: {
    gap: 10,
    paddingHorizontal: SPACING_SCALE.lg,
    paddingVertical: SPACING_SCALE.md,
  },
}));
