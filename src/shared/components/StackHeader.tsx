import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  CONTROL_SIZES,
  FIXED_CONTAINER_MAX_FONT_SCALE,
  SPACING_SCALE,
} from '@shared/constants';

import {IconButton} from './IconButton';
import {ThemedText} from './ThemedText';

interface StackHeaderProps {
  title?: string;
  /** Replaces `title`. */
  titleContent?: ReactNode;
  /** Shows Close instead of Back. */
  isModal?: boolean;
  trailing?: ReactNode;
  /** Controls under the title. */
  children?: ReactNode;
}

export function StackHeader({
  title,
  titleContent,
  isModal = false,
  trailing,
  children,
}: StackHeaderProps) {
  const {t} = useTranslation('components');
  const navigation = useNavigation();
  return (
    <View>
      <View style={styles.bar}>
        <IconButton
          icon={isModal ? 'close' : 'arrow-left'}
          label={t(isModal ? 'close' : 'back')}
          onPress={() => navigation.goBack()}
        />
        <View style={styles.title}>
          {titleContent ?? (
            <ThemedText
              role="heading"
              variant="header"
              numberOfLines={1}
              maxFontSizeMultiplier={FIXED_CONTAINER_MAX_FONT_SCALE}>
              {title}
            </ThemedText>
          )}
        </View>
        {trailing}
      </View>
      {children ? <View style={styles.controls}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: CONTROL_SIZES.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 6,
    paddingRight: SPACING_SCALE.lg,
  },
  title: {flex: 1, marginRight: SPACING_SCALE.sm},
  controls: {
    gap: 10,
    paddingHorizontal: SPACING_SCALE.lg,
    paddingBottom: SPACING_SCALE.md,
  },
});
