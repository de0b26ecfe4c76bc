import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {ELEVATIONS, RADII, SPACING_SCALE} from '@shared/constants';
import {createStylesHook} from '@shared/theme';

import {ModalOverlay} from './ModalOverlay';
import type {ModalOverlayProps} from './ModalOverlay';
import {PillButton} from './PillButton';
import {ThemedText} from './ThemedText';

interface ConfirmationDialogProps extends Pick<
  ModalOverlayProps,
  'isVisible' | 'onHidden'
> {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmationDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  onConfirm,
  onCancel,
  onHidden,
}: ConfirmationDialogProps) {
  const styles = useStyles();
  const {t} = useTranslation('components');
  return (
    <ModalOverlay isVisible={isVisible} onClose={onCancel} onHidden={onHidden}>
      <View style={styles.container}>
        <View
          role="alertdialog"
          style={styles.dialog}
          onAccessibilityEscape={onCancel}>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.texts}>
            <ThemedText role="heading" variant="header" align="center">
              {title}
            </ThemedText>
            {message !== undefined && (
              <ThemedText color="textSecondary" align="center">
                {message}
              </ThemedText>
            )}
          </ScrollView>
          <View style={styles.buttons}>
            <PillButton
              variant="neutral"
              label={cancelLabel ?? t('cancel')}
              style={styles.button}
              onPress={() => onCancel()}
            />
            <PillButton
              variant={isDestructive ? 'destructive' : 'primary'}
              label={confirmLabel}
              isLoading={isLoading}
              style={styles.button}
              onPress={() => onConfirm()}
            />
          </View>
        </View>
      </View>
    </ModalOverlay>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING_SCALE.lg,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: 320,
    maxWidth: '100%',
    maxHeight: '80%',
    gap: SPACING_SCALE.xl,
    padding: SPACING_SCALE.xl,
    borderRadius: RADII.dialog,
    backgroundColor: colors.card,
    ...ELEVATIONS.overlay,
  },
  texts: {gap: SPACING_SCALE.sm, paddingTop: SPACING_SCALE.xs},
  // Labels that do not fit side by side stack, with the confirmation on top.
  buttons: {flexDirection: 'row', flexWrap: 'wrap-reverse', gap: 10},
  button: {minWidth: '45%', maxWidth: '100%', flexGrow: 1},
}));
