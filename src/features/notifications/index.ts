export {useHasNotificationPermission} from './hooks/useHasNotificationPermission';
export {useNotificationCleanup} from './hooks/useNotificationCleanup';
export {useNotifications} from './hooks/useNotifications';
