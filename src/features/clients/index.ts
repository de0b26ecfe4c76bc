export {MergeOffer} from './components/MergeOffer';
export {useContactErrors} from './hooks/useContactErrors';
export {useMergeRedirect} from './hooks/useMergeRedirect';
export {useOpenConversation} from './hooks/useOpenConversation';
export {ClientScreen} from './screens/ClientScreen';
export {ClientSearchScreen} from './screens/ClientSearchScreen';
export {
  parseContact,
  parseTypedPhone,
  type Contact,
} from './services/contactInput';
