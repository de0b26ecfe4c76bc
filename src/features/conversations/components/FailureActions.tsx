import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  ConfirmationDialog,
  MaterialIcon,
  PillButton,
  TextButton,
  ThemedText,
} from '@shared/components';
import {SPACING_SCALE} from '@shared/constants';

interface FailureActionsProps {
  title: string;
  reason: string;
  isSubmitting?: boolean;
  /** Omit for a message that cannot be sent again. */
  onRetry?: () => void;
  onDelete: () => void;
}

export function FailureActions({
  title,
  reason,
  isSubmitting = false,
  onRetry,
  onDelete,
}: FailureActionsProps) {
  const {t} = useTranslation('conversations');
  const [isConfirming, setIsConfirming] = useState(false);

  const handleConfirmDelete = () => {
    setIsConfirming(false);
    onDelete();
  };

  return (
    <View style={styles.failure}>
      <View style={styles.title}>
        <MaterialIcon name="alert-circle" size={14} color="error" />
        <ThemedText variant="label" color="error">
          {title}
        </ThemedText>
      </View>
      <ThemedText variant="small" color="textSecondary" align="right">
        {reason}
      </ThemedText>
      <View style={styles.actions}>
        <TextButton
          label={t('failure.delete')}
          textVariant="small"
          color="textSecondary"
          disabled={isSubmitting}
          onPress={() => setIsConfirming(true)}
        />
        {onRetry && (
          <PillButton
            variant="outline"
            size="small"
            icon="refresh"
            label={t('failure.retry')}
            isLoading={isSubmitting}
            onPress={onRetry}
          />
        )}
      </View>
      <ConfirmationDialog
        isDestructive
        isVisible={isConfirming}
        title={t('failure.deleteTitle')}
        message={t('failure.deleteMessage')}
        confirmLabel={t('failure.delete')}
        onConfirm={handleConfirmDelete}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  failure: {
    maxWidth: '80%',
    alignItems: 'flex-end',
    paddingTop: SPACING_SCALE.xs,
  },
  title: {flexDirection: 'row', alignItems: 'center', gap: SPACING_SCALE.xs},
  actions: {flexDirection: 'row', alignItems: 'center', gap: SPACING_SCALE.md},
});
