import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {MaterialIcon, ThemedText} from '@shared/components';
import {RADII, SPACING_SCALE} from '@shared/constants';
import {createStylesHook} from '@shared/theme';
import {MessageText} from './MessageText';

interface NoteCardProps {
  text: string;
  authorName: string | null;
  time: string;
}

export function NoteCard({text, authorName, time}: NoteCardProps) {
  const styles = useStyles();
  const {t} = useTranslation('conversations');

  return (
    <View style={styles.card}>
      <View style={styles.heading}>
        <MaterialIcon name="lock-outline" size={12} tone="warning" />
        <ThemedText variant="tag" tone="warning" style={styles.headingText}>
          {t('note.heading')}
        </ThemedText>
      </View>
      <MessageText text={text} color="text" />
      <ThemedText tabular variant="caption" color="textSecondary" align="right">
        {authorName ? `${authorName} · ${time}` : time}
      </ThemedText>
    </View>
  );
}

const useStyles = createStylesHook(({tones}) => ({
  card: {
    gap: SPACING_SCALE.xs,
    marginHorizontal: SPACING_SCALE.lg,
    marginVertical: SPACING_SCALE.xs,
    paddingHorizontal: SPACING_SCALE.md,
    paddingVertical: 10,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADII.input,
    borderColor: tones.warning.border,
    backgroundColor: tones.warning.background,
  },
  heading: {flexDirection: 'row', alignItems: 'center', gap: SPACING_SCALE.xs},
  headingText: {flex: 1},
}));
