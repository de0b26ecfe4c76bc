export {SavedReplyPicker} from './components/SavedReplyPicker';
export {SavedRepliesScreen} from './screens/SavedRepliesScreen';
