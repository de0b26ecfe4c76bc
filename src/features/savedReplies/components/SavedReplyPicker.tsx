import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomSheet, SearchField, TextButton} from '@shared/components';
import {useSavedReplies} from '../hooks/useSavedReplies';
import {fillFirstName} from '../services/firstName';
import {ReplyOption} from './ReplyOption';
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
            <ReplyOption
              key={id}
              title={title}
              text={fillFirstName(text, clientName)}
              onPress={() => handleSelect(text)}
            />
          ))
        }
      </SavedReplyResults>
    </BottomSheet>
  );
}
