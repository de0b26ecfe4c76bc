import {useNavigation} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Conversation} from '@core/api/generatedApi';
import {IconButton, OptionSheet, type SheetOption} from '@shared/components';
import {SPACING_SCALE} from '@shared/constants';
import {
  getMenuActions,
  type MenuAction,
  type Responder,
} from '../services/conversationState';
import {CloseConversationDialog} from './CloseConversationDialog';
import {InstructionSheet} from './InstructionSheet';
import {NoteSheet} from './NoteSheet';

const ACTION_ICONS: Record<
  MenuAction,
  Pick<SheetOption<MenuAction>, 'icon' | 'iconTone'>
> = {
  book: {icon: 'calendar-plus', iconTone: 'info'},
  note: {icon: 'note-edit-outline', iconTone: 'warning'},
  instruct: {icon: 'creation', iconTone: 'agent'},
  close: {icon: 'archive-outline', iconTone: 'neutral'},
};

interface ConversationMenuProps {
  conversation: Conversation;
  responder: Responder;
}

export function ConversationMenu({
  conversation,
  responder,
}: ConversationMenuProps) {
  const {t} = useTranslation('conversations');
  const navigation = useNavigation();
  const [overlay, setOverlay] = useState<'menu' | MenuAction | null>(null);
  const selectedAction = useRef<MenuAction | null>(null);
  const {id: conversationId, clientId} = conversation;

  const handleClose = () => setOverlay(null);

  // iOS cannot present the next modal before the menu is off screen.
  const handleMenuHidden = () => {
    const action = selectedAction.current;
    selectedAction.current = null;
    if (action === 'book') {
      navigation.navigate('NewBooking', {clientId, conversationId});
    } else if (action) {
      setOverlay(action);
    }
  };

  return (
    <>
      <IconButton
        icon="dots-vertical"
        color="textSecondary"
        label={t('menu.open')}
        style={styles.button}
        onPress={() => setOverlay('menu')}
      />
      <OptionSheet
        isVisible={overlay === 'menu'}
        title={conversation.client.name}
        options={getMenuActions(conversation, responder).map(action => ({
          value: action,
          label: t(`menu.${action}.label`),
          description: t(`menu.${action}.description`),
          ...ACTION_ICONS[action],
        }))}
        onSelect={action => {
          selectedAction.current = action;
        }}
        onClose={handleClose}
        onHidden={handleMenuHidden}
      />
      <NoteSheet
        conversationId={conversationId}
        isVisible={overlay === 'note'}
        onClose={handleClose}
      />
      <InstructionSheet
        conversationId={conversationId}
        isVisible={overlay === 'instruct'}
        onClose={handleClose}
      />
      <CloseConversationDialog
        conversationId={conversationId}
        isVisible={overlay === 'close'}
        onClose={handleClose}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The icon is much narrower than its touch target.
  button: {marginLeft: -SPACING_SCALE.xs, marginRight: -SPACING_SCALE.lg},
});
