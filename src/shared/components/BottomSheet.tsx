import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {RADII, SPACING_SCALE} from '@shared/constants';
import {createStylesHook} from '@shared/theme';

import {IconButton} from './IconButton';
import {ModalOverlay} from './ModalOverlay';
import type {ModalOverlayProps} from './ModalOverlay';
import {ThemedText} from './ThemedText';
import {useSheetMotion} from './useSheetMotion';

export interface BottomSheetProps extends ModalOverlayProps {
  title: string;
  /** Stays visible under the scrolling content and above the keyboard. */
  footer?: ReactNode;
}

/** Render a dialog or sheet that opens over this one among its children: iOS presents only nested modals. */
export function BottomSheet({
  isVisible,
  title,
  footer,
  onClose,
  onHidden,
  children,
}: BottomSheetProps) {
  const styles = useStyles();
  const {t} = useTranslation('components');
  const insets = useSafeAreaInsets();
  const {offset, dragHandlers} = useSheetMotion(isVisible, onClose);
  return (
    <ModalOverlay isVisible={isVisible} onClose={onClose} onHidden={onHidden}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, {paddingTop: insets.top + SPACING_SCALE.md}]}>
        <Animated.View
          style={[
            styles.sheet,
            {paddingBottom: insets.bottom, transform: [{translateY: offset}]},
          ]}
          onAccessibilityEscape={onClose}>
          <View {...dragHandlers}>
            <View style={styles.dragHandle} />
            <View style={styles.header}>
              <ThemedText
                role="heading"
                variant="header"
                numberOfLines={2}
                style={styles.title}>
                {title}
              </ThemedText>
              <IconButton
                icon="close"
                color="textSecondary"
                label={t('close')}
                onPress={onClose}
              />
            </View>
          </View>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </ModalOverlay>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  container: {flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none'},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.card,
  },
  dragHandle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: SPACING_SCALE.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.borderStrong,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING_SCALE.lg,
    paddingRight: SPACING_SCALE.xs,
  },
  title: {flex: 1, paddingVertical: SPACING_SCALE.sm},
  content: {
    gap: SPACING_SCALE.md,
    paddingHorizontal: SPACING_SCALE.lg,
    paddingTop: SPACING_SCALE.xs,
    paddingBottom: SPACING_SCALE.md,
  },
  footer: {
    gap: 10,
    paddingHorizontal: SPACING_SCALE.lg,
    paddingTop: SPACING_SCALE.sm,
    paddingBottom: SPACING_SCALE.md,
  },
}));
