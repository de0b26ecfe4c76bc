export {SavedReplyPicker} from './components/SavedReplyPicker';
export {SavedRepliesScreen} from './screens/SavedRepliesScreen';
export {getFirstName} from './services/firstName';
