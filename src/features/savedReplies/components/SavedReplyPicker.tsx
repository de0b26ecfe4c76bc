import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  BottomSheet,
  FeedbackPressable,
  SearchField,
  TextButton,
  ThemedText,
} from '@shared/components';
import {RADII, SPACING_SCALE} from '@shared/constants';
import {createStylesHook} from '@shared/theme';
import {useSavedReplies} from '../hooks/useSavedReplies';
import {fillFirstName} from '../services/firstName';
import {SavedReplyResults} from './SavedReplyResults';

interface SavedReplyPickerProps {
  isVisible: boolean;
  clientName: string;
  /** Receives the text with the client's first name filled in. Followed by `onClose`. */
  onSelect: (text: string) => void;
  onClose: () => void;
}

export function SavedReplyPicker({
  isVisible,
  clientName,
  onSelect,
  onClose,
}: SavedReplyPickerProps) {
  const styles = useStyles();
  const {t} = useTranslation('savedReplies');
  const navigation = useNavigation();
  const query = useSavedReplies();
  const [search, setSearch] = useState('');

  const handleSelect = (text: string) => {
    onSelect(fillFirstName(text, clientName));
    onClose();
  };

  const handleManage = () => {
    onClose();
    navigation.navigate('SavedReplies');
  };

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('title')}
      footer={<TextButton label={t('manage')} onPress={handleManage} />}
      onClose={onClose}
      onHidden={() => setSearch('')}>
      {query.savedReplies?.length !== 0 && (
        <SearchField
          value={search}
          placeholder={t('search')}
          onChangeText={setSearch}
        />
      )}
      <SavedReplyResults query={query} search={search}>
        {matches =>
          matches.map(({id, title, text}) => (
            <FeedbackPressable
              key={id}
              style={styles.reply}
              onPress={() => handleSelect(text)}>
              <ThemedText weight="semibold" numberOfLines={1}>
                {title}
              </ThemedText>
              <ThemedText
                variant="small"
                color="textSecondary"
                numberOfLines={2}>
                {fillFirstName(text, clientName)}
              </ThemedText>
            </FeedbackPressable>
          ))
        }
      </SavedReplyResults>
    </BottomSheet>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  reply: {
    gap: SPACING_SCALE.xxs,
    padding: SPACING_SCALE.md,
    borderWidth: 1,
    borderRadius: RADII.input,
    borderColor: colors.border,
  },
}));
