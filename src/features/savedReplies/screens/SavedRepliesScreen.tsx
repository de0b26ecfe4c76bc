import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {SavedReply} from '@core/api/generatedApi';
import {
  FLOATING_BUTTON_CLEARANCE,
  FloatingActionButton,
  ListRow,
  RowGroup,
  ScreenContainer,
  ScreenScrollView,
  SearchField,
  StackHeader,
} from '@shared/components';
import {SavedReplyEditor} from '../components/SavedReplyEditor';
import {SavedReplyResults} from '../components/SavedReplyResults';
import {useSavedReplies} from '../hooks/useSavedReplies';

interface EditorState {
  /** Changes on each opening, which resets the form. */
  key: number;
  isVisible: boolean;
  savedReply?: SavedReply;
}

export function SavedRepliesScreen() {
  const {t} = useTranslation('savedReplies');
  const query = useSavedReplies();
  const [search, setSearch] = useState('');
  const [editor, setEditor] = useState<EditorState>({key: 0, isVisible: false});

  const openEditor = (savedReply?: SavedReply) =>
    setEditor({key: editor.key + 1, isVisible: true, savedReply});

  return (
    <ScreenContainer
      header={
        <StackHeader title={t('title')}>
          <SearchField
            value={search}
            placeholder={t('search')}
            onChangeText={setSearch}
          />
        </StackHeader>
      }>
      <ScreenScrollView
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}>
        <SavedReplyResults query={query} search={search}>
          {matches => (
            <RowGroup>
              {matches.map(savedReply => (
                <ListRow
                  key={savedReply.id}
                  title={savedReply.title}
                  titleWeight="semibold"
                  subtitle={savedReply.text}
                  onPress={() => openEditor(savedReply)}
                />
              ))}
            </RowGroup>
          )}
        </SavedReplyResults>
      </ScreenScrollView>
      <FloatingActionButton label={t('add')} onPress={() => openEditor()} />
      <SavedReplyEditor
        key={editor.key}
        isVisible={editor.isVisible}
        savedReply={editor.savedReply}
        onClose={() => setEditor({...editor, isVisible: false})}
      />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: FLOATING_BUTTON_CLEARANCE},
});
