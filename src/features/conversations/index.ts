export {useConversationSync} from './hooks/useConversationSync';
export {useEscalationReason} from './hooks/useEscalationReason';
export {useSendQueue} from './hooks/useSendQueue';
export {useThreadPrefetch} from './hooks/useThreadPrefetch';
export {useWaitingCount} from './hooks/useWaitingCount';
export {AttachmentPreviewScreen} from './screens/AttachmentPreviewScreen';
export {ConversationListScreen} from './screens/ConversationListScreen';
export {ConversationScreen} from './screens/ConversationScreen';
export {draftsSlice} from './services/draftsSlice';
export {promptDraftsSlice} from './services/promptDraftsSlice';
export {
  messageQueued,
  selectQueuedFileNames,
  selectUnsentMessageCount,
  sendQueueSlice,
} from './services/sendQueueSlice';
