export {useWidgetCleanup} from './hooks/useWidgetCleanup';
export {useWidgetSync} from './hooks/useWidgetSync';
