import notifee, {EventType} from '@notifee/react-native';

export const PATH = '/conversations/conversation-marina';
export const NOTIFICATION = {
  id: 'notification-1',
  channelId: 'client_message',
  title: 'Marina & Davi',
  body: 'Is <b>3 pm</b> free?',
  path: PATH,
};
export const NATIVE_NOTIFICATION = {id: NOTIFICATION.id, data: {path: PATH}};
export const PRESS_DETAIL = {
  notification: NATIVE_NOTIFICATION,
  pressAction: {id: 'default'},
};

export function emitEvent(
  source: 'onForegroundEvent' | 'onBackgroundEvent',
  type = EventType.PRESS,
) {
  const [[observer]] = jest.mocked(notifee[source]).mock.calls;
  observer({type, detail: PRESS_DETAIL});
}
