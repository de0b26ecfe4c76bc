export {ReplyOption} from './components/ReplyOption';
export {SavedReplyPicker} from './components/SavedReplyPicker';
export {SavedRepliesScreen} from './screens/SavedRepliesScreen';
