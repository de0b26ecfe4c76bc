import {baseApi as api} from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
      query: () => ({url: `/api/v1/me`}),
    }),
    uploadMedia: build.mutation<UploadMediaApiResponse, UploadMediaApiArg>({
      query: queryArg => ({
        url: `/api/v1/media`,
        method: 'POST',
        body: queryArg.mediaUpload,
      }),
    }),
    getToday: build.query<GetTodayApiResponse, GetTodayApiArg>({
      query: () => ({url: `/api/v1/today`}),
    }),
    listClients: build.query<ListClientsApiResponse, ListClientsApiArg>({
      query: queryArg => ({
        url: `/api/v1/clients`,
        params: {
          cursor: queryArg.cursor,
          search: queryArg.search,
        },
      }),
    }),
    upsertClient: build.mutation<UpsertClientApiResponse, UpsertClientApiArg>({
      query: queryArg => ({
        url: `/api/v1/clients`,
        method: 'POST',
        body: queryArg.clientInput,
      }),
    }),
    getResults: build.query<GetResultsApiResponse, GetResultsApiArg>({
      query: queryArg => ({
        url: `/api/v1/results`,
        params: {
          period: queryArg.period,
        },
      }),
    }),
    createBooking: build.mutation<
      CreateBookingApiResponse,
      CreateBookingApiArg
    >({
      query: queryArg => ({
        url: `/api/v1/bookings`,
        method: 'POST',
        body: queryArg.bookingInput,
      }),
    }),
    getCalendar: build.query<GetCalendarApiResponse, GetCalendarApiArg>({
      query: queryArg => ({
        url: `/api/v1/calendar`,
        params: {
          from: queryArg['from'],
          to: queryArg.to,
        },
      }),
    }),
    listServices: build.query<ListServicesApiResponse, ListServicesApiArg>({
      query: () => ({url: `/api/v1/services`}),
    }),
    registerDevice: build.mutation<
      RegisterDeviceApiResponse,
      RegisterDeviceApiArg
    >({
      query: queryArg => ({
        url: `/api/v1/me/device`,
        method: 'PUT',
        body: queryArg.deviceRegistration,
      }),
    }),
    signIn: build.mutation<SignInApiResponse, SignInApiArg>({
      query: queryArg => ({
        url: `/api/v1/auth/login`,
        method: 'POST',
        body: queryArg.credentials,
      }),
    }),
    signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
      query: () => ({url: `/api/v1/auth/logout`, method: 'POST'}),
    }),
    createTimeBlock: build.mutation<
      CreateTimeBlockApiResponse,
      CreateTimeBlockApiArg
    >({
      query: queryArg => ({
        url: `/api/v1/time-blocks`,
        method: 'POST',
        body: queryArg.timeBlockInput,
      }),
    }),
    recordTodayView: build.mutation<
      RecordTodayViewApiResponse,
      RecordTodayViewApiArg
    >({
      query: queryArg => ({
        url: `/api/v1/today/views`,
        method: 'POST',
        body: queryArg.todayView,
      }),
    }),
    refreshSession: build.mutation<
      RefreshSessionApiResponse,
      RefreshSessionApiArg
    >({
      query: () => ({url: `/api/v1/auth/refresh`, method: 'POST'}),
    }),
    getAvailability: build.query<
      GetAvailabilityApiResponse,
      GetAvailabilityApiArg
    >({
      query: queryArg => ({
        url: `/api/v1/availability`,
        params: {
          professionalId: queryArg.professionalId,
          date: queryArg.date,
          endDate: queryArg.endDate,
          durationMinutes: queryArg.durationMinutes,
          excludedBookingId: queryArg.excludedBookingId,
        },
      }),
    }),
    listConversations: build.query<
      ListConversationsApiResponse,
      ListConversationsApiArg
    >({
      query: queryArg => ({
        url: `/api/v1/conversations`,
        params: {
          cursor: queryArg.cursor,
          filter: queryArg.filter,
          search: queryArg.search,
        },
      }),
    }),
    listProfessionals: build.query<
      ListProfessionalsApiResponse,
      ListProfessionalsApiArg
    >({
      query: () => ({url: `/api/v1/professionals`}),
    }),
    listSavedReplies: build.query<
      ListSavedRepliesApiResponse,
      ListSavedRepliesApiArg
    >({
      query: () => ({url: `/api/v1/saved-replies`}),
    }),
    createSavedReply: build.mutation<
      CreateSavedReplyApiResponse,
      CreateSavedReplyApiArg
    >({
      query: queryArg => ({
        url: `/api/v1/saved-replies`,
        method: 'POST',
        body: queryArg.savedReplyInput,
      }),
    }),
    agentListServices: build.query<
      AgentListServicesApiResponse,
      AgentListServicesApiArg
    >({
      query: () => ({url: `/api/v1/agent/services`}),
    }),
    lookUpClient: build.query<LookUpClientApiResponse, LookUpClientApiArg>({
      query: queryArg => ({
        url: `/api/v1/clients/lookup`,
        params: {
          phone: queryArg.phone,
        },
      }),
    }),
    updateNotificationPreferences: build.mutation<
      UpdateNotificationPreferencesApiResponse,
      UpdateNotificationPreferencesApiArg
    >({
      query: queryArg => ({
        url: `/api/v1/me/notif-prefs`,
        method: 'PATCH',
        body: queryArg.notificationPreferenceChanges,
      }),
    }),
    listAnalystQueries: build.query<
      ListAnalystQueriesApiResponse,
      ListAnalystQueriesApiArg
    >({
      query: () => ({url: `/api/v1/analyst/queries`}),
    }),
    askAnalyst: build.mutation<AskAnalystApiResponse, AskAnalystApiArg>({
      query: queryArg => ({
        url: `/api/v1/analyst/queries`,
        method: 'POST',
        body: queryArg.analystQuestion,
      }),
    }),
    listUpcomingBookings: build.query<
      ListUpcomingBookingsApiResponse,
      ListUpcomingBookingsApiArg
    >({
      query: queryArg => ({
        url: `/api/v1/bookings/upcoming`,
        params: {
          limit: queryArg.limit,
        },
      }),
    }),
    agentGetAvailability: build.query<
      AgentGetAvailabilityApiResponse,
      AgentGetAvailabilityApiArg
    >({
      query: queryArg => ({
        url: `/api/v1/agent/availability`,
        params: {
          professionalId: queryArg.professionalId,
          date: queryArg.date,
          endDate: queryArg.endDate,
          durationMinutes: queryArg.durationMinutes,
          excludedBookingId: queryArg.excludedBookingId,
        },
      }),
    }),
    updateReminderSettings: build.mutation<
      UpdateReminderSettingsApiResponse,
      UpdateReminderSettingsApiArg
    >({
      query: queryArg => ({
        url: `/api/v1/reminders/settings`,
        method: 'PUT',
        body: queryArg.reminderSettings,
      }),
    }),
    requestPasswordReset: build.mutation<
      RequestPasswordResetApiResponse,
      RequestPasswordResetApiArg
    >({
      query: queryArg => ({
        url: `/api/v1/auth/password-reset`,
        method: 'POST',
        body: queryArg.passwordResetRequest,
      }),
    }),
    agentListProfessionals: build.query<
      AgentListProfessionalsApiResponse,
      AgentListProfessionalsApiArg
    >({
      query: () => ({url: `/api/v1/agent/professionals`}),
    }),
    pauseAgent: build.mutation<PauseAgentApiResponse, PauseAgentApiArg>({
      query: () => ({url: `/api/v1/business/pause-agent`, method: 'POST'}),
    }),
    resumeAgent: build.mutation<ResumeAgentApiResponse, ResumeAgentApiArg>({
      query: () => ({url: `/api/v1/business/resume-agent`, method: 'POST'}),
    }),
    getClient: build.query<GetClientApiResponse, GetClientApiArg>({
      query: queryArg => ({url: `/api/v1/clients/${queryArg.clientId}`}),
    }),
    updateClient: build.mutation<UpdateClientApiResponse, UpdateClientApiArg>({
      query: queryArg => ({
        url: `/api/v1/clients/${queryArg.clientId}`,
        method: 'PATCH',
        body: queryArg.clientUpdate,
      }),
    }),
    getBooking: build.query<GetBookingApiResponse, GetBookingApiArg>({
      query: queryArg => ({url: `/api/v1/bookings/${queryArg.bookingId}`}),
    }),
    mergeClient: build.mutation<MergeClientApiResponse, MergeClientApiArg>({
      query: queryArg => ({
        url: `/api/v1/clients/${queryArg.clientId}/merge`,
        method: 'POST',
        body: queryArg.clientMerge,
      }),
    }),
    deleteTimeBlock: build.mutation<
      DeleteTimeBlockApiResponse,
      DeleteTimeBlockApiArg
    >({
      query: queryArg => ({
        url: `/api/v1/time-blocks/${queryArg.timeBlockId}`,
        method: 'DELETE',
      }),
    }),
    markBookingAttended: build.mutation<
      MarkBookingAttendedApiResponse,
      MarkBookingAttendedApiArg
    >({
      query: queryArg => ({
        url: `/api/v1/bookings/${queryArg.bookingId}/attend`,
        method: 'POST',
      }),
    }),
    cancelBooking: build.mutation<
      CancelBookingApiResponse,
      CancelBookingApiArg
    >({
      query: queryArg => ({
        url: `/api/v1/bookings/${queryArg.bookingId}/cancel`,
        method: 'POST',
        body: queryArg.cancelInput,
      }),
    }),
    getBookingNotice: build.query<
      GetBookingNoticeApiResponse,
      GetBookingNoticeApiArg
    >({
      query: queryArg => ({
        url: `/api/v1/bookings/${queryArg.bookingId}/notice`,
      }),
    }),
    sendBookingNotice: build.mutation<
      SendBookingNoticeApiResponse,
      SendBookingNoticeApiArg
    >({
      query: queryArg => ({
        url: `/api/v1/bookings/${queryArg.bookingId}/notice`,
        method: 'POST',
      }),
    }),
    markBookingNoShow: build.mutation<
      MarkBookingNoShowApiResponse,
      MarkBookingNoShowApiArg
    >({
      query: queryArg => ({
        url: `/api/v1/bookings/${queryArg.bookingId}/no-show`,
        method: 'POST',
      }),
    }),
    updateSavedReply: build.mutation<
      UpdateSavedReplyApiResponse,
      UpdateSavedReplyApiArg
    >({
      query: queryArg => ({
        url: `/api/v1/saved-replies/${queryArg.savedReplyId}`,
        method: 'PUT',
        body: queryArg.savedReplyInput,
      }),
    }),
    deleteSavedReply: build.mutation<
      DeleteSavedReplyApiResponse,
      DeleteSavedReplyApiArg
    >({
      query: queryArg => ({
        url: `/api/v1/saved-replies/${queryArg.savedReplyId}`,
        method: 'DELETE',
      }),
    }),
    getConversation: build.query<
      GetConversationApiResponse,
      GetConversationApiArg
    >({
      query: queryArg => ({
        url: `/api/v1/conversations/${queryArg.conversationId}`,
      }),
    }),
    rescheduleBooking: build.mutation<
      RescheduleBookingApiResponse,
      RescheduleBookingApiArg
    >({
      query: queryArg => ({
        url: `/api/v1/bookings/${queryArg.bookingId}/reschedule`,
        method: 'POST',
        body: queryArg.rescheduleInput,
      }),
    }),
    markConversationRead: build.mutation<
      MarkConversationReadApiResponse,
      MarkConversationReadApiArg
    >({
      query: queryArg => ({
        url: `/api/v1/conversations/${queryArg.conversationId}/read`,
        method: 'POST',
      }),
    }),
    agentGetConversation: build.query<
      AgentGetConversationApiResponse,
      AgentGetConversationApiArg
    >({
      query: queryArg => ({
        url: `/api/v1/agent/conversations/${queryArg.conversationId}`,
      }),
    }),
    undoBookingAttendance: build.mutation<
      UndoBookingAttendanceApiResponse,
      UndoBookingAttendanceApiArg
    >({
      query: queryArg => ({
        url: `/api/v1/bookings/${queryArg.bookingId}/undo-attendance`,
        method: 'POST',
      }),
    }),
    closeConversation: build.mutation<
      CloseConversationApiResponse,
      CloseConversationApiArg
    >({
      query: queryArg => ({
        url: `/api/v1/conversations/${queryArg.conversationId}/close`,
        method: 'POST',
      }),
    }),
    addNote: build.mutation<AddNoteApiResponse, AddNoteApiArg>({
      query: queryArg => ({
        url: `/api/v1/conversations/${queryArg.conversationId}/notes`,
        method: 'POST',
        body: queryArg.newNote,
      }),
    }),
    listMessages: build.query<ListMessagesApiResponse, ListMessagesApiArg>({
      query: queryArg => ({
        url: `/api/v1/conversations/${queryArg.conversationId}/messages`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    sendMessage: build.mutation<SendMessageApiResponse, SendMessageApiArg>({
      query: queryArg => ({
        url: `/api/v1/conversations/${queryArg.conversationId}/messages`,
        method: 'POST',
        body: queryArg.newMessage,
      }),
    }),
    takeOverConversation: build.mutation<
      TakeOverConversationApiResponse,
      TakeOverConversationApiArg
    >({
      query: queryArg => ({
        url: `/api/v1/conversations/${queryArg.conversationId}/take-over`,
        method: 'POST',
        body: queryArg.takeOverRequest,
      }),
    }),
    listTemplates: build.query<ListTemplatesApiResponse, ListTemplatesApiArg>({
      query: queryArg => ({
        url: `/api/v1/conversations/${queryArg.conversationId}/templates`,
      }),
    }),
    agentCloseConversation: build.mutation<
      AgentCloseConversationApiResponse,
      AgentCloseConversationApiArg
    >({
      query: queryArg => ({
        url: `/api/v1/agent/conversations/${queryArg.conversationId}/close`,
        method: 'POST',
      }),
    }),
    acknowledgeNotification: build.mutation<
      AcknowledgeNotificationApiResponse,
      AcknowledgeNotificationApiArg
    >({
      query: queryArg => ({
        url: `/api/v1/notifications/${queryArg.notificationId}/acknowledge`,
        method: 'POST',
      }),
    }),
    agentListMessages: build.query<
      AgentListMessagesApiResponse,
      AgentListMessagesApiArg
    >({
      query: queryArg => ({
        url: `/api/v1/agent/conversations/${queryArg.conversationId}/messages`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    agentSendMessage: build.mutation<
      AgentSendMessageApiResponse,
      AgentSendMessageApiArg
    >({
      query: queryArg => ({
        url: `/api/v1/agent/conversations/${queryArg.conversationId}/messages`,
        method: 'POST',
        body: queryArg.agentReply,
      }),
    }),
    agentEscalateConversation: build.mutation<
      AgentEscalateConversationApiResponse,
      AgentEscalateConversationApiArg
    >({
      query: queryArg => ({
        url: `/api/v1/agent/conversations/${queryArg.conversationId}/escalate`,
        method: 'POST',
        body: queryArg.escalation,
      }),
    }),
    agentListBookings: build.query<
      AgentListBookingsApiResponse,
      AgentListBookingsApiArg
    >({
      query: queryArg => ({
        url: `/api/v1/agent/conversations/${queryArg.conversationId}/bookings`,
      }),
    }),
    agentCreateBooking: build.mutation<
      AgentCreateBookingApiResponse,
      AgentCreateBookingApiArg
    >({
      query: queryArg => ({
        url: `/api/v1/agent/conversations/${queryArg.conversationId}/bookings`,
        method: 'POST',
        body: queryArg.agentBookingInput,
      }),
    }),
    returnConversationToAgent: build.mutation<
      ReturnConversationToAgentApiResponse,
      ReturnConversationToAgentApiArg
    >({
      query: queryArg => ({
        url: `/api/v1/conversations/${queryArg.conversationId}/return-to-agent`,
        method: 'POST',
        body: queryArg.returnToAgentRequest,
      }),
    }),
    sendTemplateMessage: build.mutation<
      SendTemplateMessageApiResponse,
      SendTemplateMessageApiArg
    >({
      query: queryArg => ({
        url: `/api/v1/conversations/${queryArg.conversationId}/template-messages`,
        method: 'POST',
        body: queryArg.newTemplateMessage,
      }),
    }),
    agentMarkNoReplyNeeded: build.mutation<
      AgentMarkNoReplyNeededApiResponse,
      AgentMarkNoReplyNeededApiArg
    >({
      query: queryArg => ({
        url: `/api/v1/agent/conversations/${queryArg.conversationId}/no-reply-needed`,
        method: 'POST',
      }),
    }),
    deleteMessage: build.mutation<
      DeleteMessageApiResponse,
      DeleteMessageApiArg
    >({
      query: queryArg => ({
        url: `/api/v1/conversations/${queryArg.conversationId}/messages/${queryArg.messageId}`,
        method: 'DELETE',
      }),
    }),
    retryMessage: build.mutation<RetryMessageApiResponse, RetryMessageApiArg>({
      query: queryArg => ({
        url: `/api/v1/conversations/${queryArg.conversationId}/messages/${queryArg.messageId}/retry`,
        method: 'POST',
      }),
    }),
    agentCancelBooking: build.mutation<
      AgentCancelBookingApiResponse,
      AgentCancelBookingApiArg
    >({
      query: queryArg => ({
        url: `/api/v1/agent/conversations/${queryArg.conversationId}/bookings/${queryArg.bookingId}/cancel`,
        method: 'POST',
        body: queryArg.cancelInput,
      }),
    }),
    agentRescheduleBooking: build.mutation<
      AgentRescheduleBookingApiResponse,
      AgentRescheduleBookingApiArg
    >({
      query: queryArg => ({
        url: `/api/v1/agent/conversations/${queryArg.conversationId}/bookings/${queryArg.bookingId}/reschedule`,
        method: 'POST',
        body: queryArg.slotInput,
      }),
    }),
  }),
  overrideExisting: false,
});
export {injectedRtkApi as generatedApi};
export type GetAccountApiResponse =
  /** status 200 Successful response */ Account;
export type GetAccountApiArg = void;
export type UploadMediaApiResponse =
  /** status 201 Successful response */ UploadedMedia;
export type UploadMediaApiArg = {
  mediaUpload: MediaUpload;
};
export type GetTodayApiResponse = /** status 200 Successful response */ Today;
export type GetTodayApiArg = void;
export type ListClientsApiResponse =
  /** status 200 Successful response */ ClientPage;
export type ListClientsApiArg = {
  cursor?: string | null;
  search?: string;
};
export type UpsertClientApiResponse =
  /** status 200 Successful response */ Client;
export type UpsertClientApiArg = {
  clientInput: ClientInput;
};
export type GetResultsApiResponse =
  /** status 200 Successful response */ Results;
export type GetResultsApiArg = {
  period?: ResultsPeriod;
};
export type CreateBookingApiResponse =
  /** status 201 Successful response */ BookingDetail;
export type CreateBookingApiArg = {
  bookingInput: BookingInput;
};
export type GetCalendarApiResponse =
  /** status 200 Successful response */ Calendar;
export type GetCalendarApiArg = {
  from: string;
  to: string;
};
export type ListServicesApiResponse =
  /** status 200 Successful response */ ServiceList;
export type ListServicesApiArg = void;
export type RegisterDeviceApiResponse =
  /** status 200 Successful response */ NotificationUpdate;
export type RegisterDeviceApiArg = {
  deviceRegistration: DeviceRegistration;
};
export type SignInApiResponse = /** status 200 Successful response */ TokenPair;
export type SignInApiArg = {
  credentials: Credentials;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type CreateTimeBlockApiResponse =
  /** status 201 Successful response */ TimeBlock;
export type CreateTimeBlockApiArg = {
  timeBlockInput: TimeBlockInput;
};
export type RecordTodayViewApiResponse = unknown;
export type RecordTodayViewApiArg = {
  todayView: TodayView;
};
export type RefreshSessionApiResponse =
  /** status 200 Successful response */ TokenPair;
export type RefreshSessionApiArg = void;
export type GetAvailabilityApiResponse =
  /** status 200 Successful response */ FreeTimeList;
export type GetAvailabilityApiArg = {
  professionalId: string;
  date: string;
  endDate?: string | null;
  durationMinutes: number;
  excludedBookingId?: string | null;
};
export type ListConversationsApiResponse =
  /** status 200 Successful response */ ConversationPage;
export type ListConversationsApiArg = {
  cursor?: string | null;
  filter?: ConversationFilter;
  search?: string;
};
export type ListProfessionalsApiResponse =
  /** status 200 Successful response */ ProfessionalList;
export type ListProfessionalsApiArg = void;
export type ListSavedRepliesApiResponse =
  /** status 200 Successful response */ SavedReplyList;
export type ListSavedRepliesApiArg = void;
export type CreateSavedReplyApiResponse =
  /** status 201 Successful response */ SavedReply;
export type CreateSavedReplyApiArg = {
  savedReplyInput: SavedReplyInput;
};
export type AgentListServicesApiResponse =
  /** status 200 Successful response */ ServiceList;
export type AgentListServicesApiArg = void;
export type LookUpClientApiResponse =
  /** status 200 Successful response */ PhoneLookup;
export type LookUpClientApiArg = {
  phone: string;
};
export type UpdateNotificationPreferencesApiResponse =
  /** status 200 Successful response */ NotificationPreferences;
export type UpdateNotificationPreferencesApiArg = {
  notificationPreferenceChanges: NotificationPreferenceChanges;
};
export type ListAnalystQueriesApiResponse =
  /** status 200 Successful response */ AnalystHistory;
export type ListAnalystQueriesApiArg = void;
export type AskAnalystApiResponse =
  /** status 201 Successful response */ AnalystQueryResult;
export type AskAnalystApiArg = {
  analystQuestion: AnalystQuestion;
};
export type ListUpcomingBookingsApiResponse =
  /** status 200 Successful response */ BookingList;
export type ListUpcomingBookingsApiArg = {
  limit?: number;
};
export type AgentGetAvailabilityApiResponse =
  /** status 200 Successful response */ FreeTimeList;
export type AgentGetAvailabilityApiArg = {
  professionalId: string;
  date: string;
  endDate?: string | null;
  durationMinutes: number;
  excludedBookingId?: string | null;
};
export type UpdateReminderSettingsApiResponse =
  /** status 200 Successful response */ Business;
export type UpdateReminderSettingsApiArg = {
  reminderSettings: ReminderSettings;
};
export type RequestPasswordResetApiResponse = unknown;
export type RequestPasswordResetApiArg = {
  passwordResetRequest: PasswordResetRequest;
};
export type AgentListProfessionalsApiResponse =
  /** status 200 Successful response */ ProfessionalList;
export type AgentListProfessionalsApiArg = void;
export type PauseAgentApiResponse =
  /** status 200 Successful response */ Business;
export type PauseAgentApiArg = void;
export type ResumeAgentApiResponse =
  /** status 200 Successful response */ Business;
export type ResumeAgentApiArg = void;
export type GetClientApiResponse =
  /** status 200 Successful response */ ClientRecord;
export type GetClientApiArg = {
  clientId: string;
};
export type UpdateClientApiResponse =
  /** status 200 Successful response */ ClientRecord;
export type UpdateClientApiArg = {
  clientId: string;
  clientUpdate: ClientUpdate;
};
export type GetBookingApiResponse =
  /** status 200 Successful response */ BookingDetail;
export type GetBookingApiArg = {
  bookingId: string;
};
export type MergeClientApiResponse =
  /** status 200 Successful response */ MergedClient;
export type MergeClientApiArg = {
  clientId: string;
  clientMerge: ClientMerge;
};
export type DeleteTimeBlockApiResponse = unknown;
export type DeleteTimeBlockApiArg = {
  timeBlockId: string;
};
export type MarkBookingAttendedApiResponse =
  /** status 200 Successful response */ BookingDetail;
export type MarkBookingAttendedApiArg = {
  bookingId: string;
};
export type CancelBookingApiResponse =
  /** status 200 Successful response */ BookingDetail;
export type CancelBookingApiArg = {
  bookingId: string;
  cancelInput: CancelInput;
};
export type GetBookingNoticeApiResponse =
  /** status 200 Successful response */ BookingNotice;
export type GetBookingNoticeApiArg = {
  bookingId: string;
};
export type SendBookingNoticeApiResponse =
  /** status 200 Successful response */ BookingNotice;
export type SendBookingNoticeApiArg = {
  bookingId: string;
};
export type MarkBookingNoShowApiResponse =
  /** status 200 Successful response */ BookingDetail;
export type MarkBookingNoShowApiArg = {
  bookingId: string;
};
export type UpdateSavedReplyApiResponse =
  /** status 200 Successful response */ SavedReply;
export type UpdateSavedReplyApiArg = {
  savedReplyId: string;
  savedReplyInput: SavedReplyInput;
};
export type DeleteSavedReplyApiResponse = unknown;
export type DeleteSavedReplyApiArg = {
  savedReplyId: string;
};
export type GetConversationApiResponse =
  /** status 200 Successful response */ ConversationDetail;
export type GetConversationApiArg = {
  conversationId: string;
};
export type RescheduleBookingApiResponse =
  /** status 200 Successful response */ BookingDetail;
export type RescheduleBookingApiArg = {
  bookingId: string;
  rescheduleInput: RescheduleInput;
};
export type MarkConversationReadApiResponse =
  /** status 200 Successful response */ Conversation;
export type MarkConversationReadApiArg = {
  conversationId: string;
};
export type AgentGetConversationApiResponse =
  /** status 200 Successful response */ AgentConversation;
export type AgentGetConversationApiArg = {
  conversationId: string;
};
export type UndoBookingAttendanceApiResponse =
  /** status 200 Successful response */ BookingDetail;
export type UndoBookingAttendanceApiArg = {
  bookingId: string;
};
export type CloseConversationApiResponse =
  /** status 200 Successful response */ Conversation;
export type CloseConversationApiArg = {
  conversationId: string;
};
export type AddNoteApiResponse =
  /** status 201 Successful response */ ConversationEvent;
export type AddNoteApiArg = {
  conversationId: string;
  newNote: NewNote;
};
export type ListMessagesApiResponse =
  /** status 200 Successful response */ MessagePage;
export type ListMessagesApiArg = {
  conversationId: string;
  cursor?: string | null;
};
export type SendMessageApiResponse =
  /** status 201 Successful response */ Message;
export type SendMessageApiArg = {
  conversationId: string;
  newMessage: NewMessage;
};
export type TakeOverConversationApiResponse =
  /** status 200 Successful response */ Conversation;
export type TakeOverConversationApiArg = {
  conversationId: string;
  takeOverRequest: TakeOverRequest;
};
export type ListTemplatesApiResponse =
  /** status 200 Successful response */ MessageTemplateList;
export type ListTemplatesApiArg = {
  conversationId: string;
};
export type AgentCloseConversationApiResponse =
  /** status 200 Successful response */ AgentConversation;
export type AgentCloseConversationApiArg = {
  conversationId: string;
};
export type AcknowledgeNotificationApiResponse = unknown;
export type AcknowledgeNotificationApiArg = {
  notificationId: string;
};
export type AgentListMessagesApiResponse =
  /** status 200 Successful response */ AgentMessagePage;
export type AgentListMessagesApiArg = {
  conversationId: string;
  cursor?: string | null;
};
export type AgentSendMessageApiResponse =
  /** status 201 Successful response */ AgentMessage;
export type AgentSendMessageApiArg = {
  conversationId: string;
  agentReply: AgentReply;
};
export type AgentEscalateConversationApiResponse =
  /** status 200 Successful response */ AgentConversation;
export type AgentEscalateConversationApiArg = {
  conversationId: string;
  escalation: Escalation;
};
export type AgentListBookingsApiResponse =
  /** status 200 Successful response */ AgentBookingList;
export type AgentListBookingsApiArg = {
  conversationId: string;
};
export type AgentCreateBookingApiResponse =
  /** status 201 Successful response */ AgentBooking;
export type AgentCreateBookingApiArg = {
  conversationId: string;
  agentBookingInput: AgentBookingInput;
};
export type ReturnConversationToAgentApiResponse =
  /** status 200 Successful response */ Conversation;
export type ReturnConversationToAgentApiArg = {
  conversationId: string;
  returnToAgentRequest: ReturnToAgentRequest;
};
export type SendTemplateMessageApiResponse =
  /** status 201 Successful response */ Message;
export type SendTemplateMessageApiArg = {
  conversationId: string;
  newTemplateMessage: NewTemplateMessage;
};
export type AgentMarkNoReplyNeededApiResponse =
  /** status 200 Successful response */ AgentConversation;
export type AgentMarkNoReplyNeededApiArg = {
  conversationId: string;
};
export type DeleteMessageApiResponse = unknown;
export type DeleteMessageApiArg = {
  conversationId: string;
  messageId: string;
};
export type RetryMessageApiResponse =
  /** status 200 Successful response */ Message;
export type RetryMessageApiArg = {
  conversationId: string;
  messageId: string;
};
export type AgentCancelBookingApiResponse =
  /** status 200 Successful response */ AgentBooking;
export type AgentCancelBookingApiArg = {
  conversationId: string;
  bookingId: string;
  cancelInput: CancelInput;
};
export type AgentRescheduleBookingApiResponse =
  /** status 200 Successful response */ AgentBooking;
export type AgentRescheduleBookingApiArg = {
  conversationId: string;
  bookingId: string;
  slotInput: SlotInput;
};
export type UserRole = 'owner' | 'staff';
export type Language = 'en' | 'pt-BR' | 'es';
export type NotificationPreferences = {
  waiting: boolean;
  agentBooking: boolean;
  summary: boolean;
  summaryTime: string;
};
export type User = {
  id: string;
  businessId: string;
  name: string;
  email: string;
  role: UserRole;
  language: Language;
  lastSeenAt: string | null;
  pushTokens: string[];
  notifPrefs: NotificationPreferences;
};
export type Channel = 'whatsapp' | 'instagram' | 'messenger';
export type Business = {
  id: string;
  name: string;
  timezone: string;
  country: string;
  currency: string;
  locale: Language;
  channels: Channel[];
  adAccountLinked: boolean;
  remindersEnabled: boolean;
  agentPaused: boolean;
};
export type Account = {
  user: User;
  business: Business;
};
export type HttpError = {
  code: string;
  message: string;
  details: {
    [key: string]: unknown;
  };
};
export type MediaKind = 'audio' | 'image' | 'video' | 'document';
export type UploadedMedia = {
  mediaId: string;
  mediaUrl: string;
  kind: MediaKind;
};
export type MediaUpload = {
  file: Blob;
};
export type ClientSummary = {
  id: string;
  name: string;
  phone: string | null;
};
export type ConversationHandler = 'agent' | 'human';
export type ConversationStatus = 'open' | 'waiting' | 'closed';
export type EscalationCause =
  'agent_request' | 'agent_timeout' | 'agent_paused' | 'staff_timeout';
export type MessageSender = 'client' | 'agent' | 'staff';
export type MessageKind =
  | 'text'
  | 'audio'
  | 'image'
  | 'video'
  | 'document'
  | 'location'
  | 'unsupported';
export type DeliveryState = 'pending' | 'sent' | 'delivered' | 'failed';
export type MessagePreview = {
  id: string;
  sender: MessageSender;
  userId: string | null;
  kind: MessageKind;
  text: string | null;
  durationSec: number | null;
  deliveryState: DeliveryState;
  deletedAt: string | null;
};
export type TextLengthUnit = 'characters' | 'bytes';
export type Conversation = {
  id: string;
  businessId: string;
  clientId: string;
  client: ClientSummary;
  channel: Channel;
  handler: ConversationHandler;
  assignedUserId: string | null;
  assignedUserName: string | null;
  status: ConversationStatus;
  needsAttention: boolean;
  isMissed: boolean;
  waitingSince: string | null;
  escalationCause: EscalationCause | null;
  escalationReason: string | null;
  escalationSummary: string | null;
  lastMessage: MessagePreview | null;
  lastMessageAt: string;
  unreadCount: number;
  replyWindowEndsAt: string | null;
  textLimit: number;
  textLimitUnit: TextLengthUnit;
  captionLimit: number;
  updatedAt: string;
};
export type NewLead = {
  clientId: string;
  name: string;
  channel: Channel | null;
  conversationId: string | null;
  createdAt: string;
};
export type ProfessionalSummary = {
  id: string;
  name: string;
};
export type BookingStatus = 'scheduled' | 'attended' | 'no_show' | 'cancelled';
export type ActorKind = 'agent' | 'staff';
export type Booking = {
  id: string;
  businessId: string;
  professionalId: string;
  professional: ProfessionalSummary;
  clientId: string;
  client: ClientSummary;
  attendeeName: string | null;
  service: string | null;
  start: string;
  end: string;
  durationMinutes: number;
  status: BookingStatus;
  createdBy: ActorKind;
  createdByUserId: string | null;
  cancelReason: string | null;
  rescheduledFrom: string | null;
  createdAt: string;
  updatedAt: string;
};
export type VisitActivity = {
  since: string;
  leadCount: number;
  leads: NewLead[];
  agentBookingCount: number;
  agentBookings: Booking[];
  flaggedConversationCount: number;
  flaggedConversations: Conversation[];
};
export type Today = {
  conversationCount: number;
  agentHandledCount: number;
  waitingCount: number;
  waitingConversations: Conversation[];
  missedCount: number;
  missedConversations: Conversation[];
  sinceLastVisit: VisitActivity;
  unmarkedBookings: Booking[];
  upcomingBookings: Booking[];
  disconnectedChannels: Channel[];
};
export type ChannelId = {
  channel: Channel;
  externalId: string;
};
export type ClientListItem = {
  id: string;
  name: string;
  phone: string | null;
  businessId: string;
  channelIds: ChannelId[];
  note: string | null;
  remindersOptedOut: boolean;
  isLead: boolean;
  source: string | null;
  sourceChannel: Channel | null;
  adId: string | null;
  createdAt: string;
  nextBooking: Booking | null;
};
export type ClientPage = {
  items: ClientListItem[];
  nextCursor: string | null;
};
export type Client = {
  id: string;
  name: string;
  phone: string | null;
  businessId: string;
  channelIds: ChannelId[];
  note: string | null;
  remindersOptedOut: boolean;
  isLead: boolean;
  source: string | null;
  sourceChannel: Channel | null;
  adId: string | null;
  createdAt: string;
};
export type ClientInput = {
  name: string;
  phone: string;
};
export type ResultsPeriod = '7d' | '30d' | 'month';
export type DateRange = {
  from: string;
  to: string;
};
export type ResultTotals = {
  bookingCount: number;
  leadCount: number;
  /** Null when the ad account is not linked. */
  adSpend: number | null;
  /** Also null without ad leads. */
  costPerLead: number | null;
};
export type DailyLeadCount = {
  date: string;
  leadCount: number;
};
export type LeadSource = {
  campaign: string | null;
  channel: Channel | null;
  leadCount: number;
  costPerLead: number | null;
};
export type FunnelStage = {
  leadCount: number;
  costPerLead: number | null;
};
export type CampaignFunnel = {
  campaign: string;
  spend: number | null;
  leads: FunnelStage;
  booked: FunnelStage;
  attended: FunnelStage;
};
export type Results = {
  bookingCount: number;
  leadCount: number;
  /** Null when the ad account is not linked. */
  adSpend: number | null;
  /** Also null without ad leads. */
  costPerLead: number | null;
  period: ResultsPeriod;
  dateRange: DateRange;
  currency: string;
  adAccountLinked: boolean;
  /** Later days have not been imported. */
  lastAdSpendDate: string | null;
  previous: ResultTotals;
  previousDateRange: DateRange;
  leadsByDay: DailyLeadCount[];
  sources: LeadSource[];
  campaigns: CampaignFunnel[];
  noShowRate: number | null;
  agentResolutionRate: number | null;
  medianResponseSeconds: number | null;
};
export type BookingChangeKind =
  | 'created'
  | 'rescheduled'
  | 'cancelled'
  | 'attended'
  | 'no_show'
  | 'attendance_undone';
export type BookingChange = {
  id: string;
  kind: BookingChangeKind;
  actor: ActorKind;
  userName: string | null;
  channel: Channel | null;
  previousStart: string | null;
  previousProfessionalName: string | null;
  previousDurationMinutes: number | null;
  createdAt: string;
};
export type ClientConversation = {
  id: string;
  channel: Channel;
  lastMessageAt: string;
};
export type BookingDetail = {
  id: string;
  businessId: string;
  professionalId: string;
  professional: ProfessionalSummary;
  clientId: string;
  client: ClientSummary;
  attendeeName: string | null;
  service: string | null;
  start: string;
  end: string;
  durationMinutes: number;
  status: BookingStatus;
  createdBy: ActorKind;
  createdByUserId: string | null;
  cancelReason: string | null;
  rescheduledFrom: string | null;
  createdAt: string;
  updatedAt: string;
  history: BookingChange[];
  conversation: ClientConversation | null;
};
export type BookingInput = {
  idempotencyKey: string;
  clientName: string;
  professionalId: string;
  service?: string | null;
  date: string;
  startTime: string;
  durationMinutes: number;
  clientPhone: string;
  clientId?: string | null;
  conversationId?: string | null;
  allowOutsideHours?: boolean;
};
export type TimeBlock = {
  id: string;
  professionalId: string;
  start: string;
  end: string;
  note: string | null;
};
export type Calendar = {
  bookings: Booking[];
  timeBlocks: TimeBlock[];
};
export type Service = {
  id: string;
  name: string;
  durationMinutes: number;
};
export type ServiceList = {
  items: Service[];
  nextCursor: string | null;
};
export type NotificationKind =
  'client_waiting' | 'client_message' | 'agent_booking' | 'morning_summary';
export type PushNotification = {
  id: string;
  kind: NotificationKind;
  title: string;
  body: string;
  conversationId: string | null;
  bookingId: string | null;
};
export type NotificationUpdate = {
  notifications: PushNotification[];
  withdrawnIds: string[];
};
export type DeviceRegistration = {
  token: string;
  /** Becomes the language of notifications and e-mails. */
  language: Language;
};
export type TokenPair = {
  accessToken: string;
  refreshToken: string;
};
export type Credentials = {
  email: string;
  password: string;
};
export type TimeBlockInput = {
  professionalId: string;
  date: string;
  endDate?: string | null;
  allDay?: boolean;
  startTime?: string | null;
  endTime?: string | null;
  note?: string | null;
};
export type TodayView = {
  visitId: string;
};
export type FreeTime = {
  date: string;
  startTime: string;
  start: string;
};
export type FreeTimeList = {
  items: FreeTime[];
  nextCursor: string | null;
};
export type ConversationPage = {
  items: Conversation[];
  nextCursor: string | null;
  waitingCount: number;
};
export type ConversationFilter =
  'all' | 'waiting' | 'human' | 'agent' | 'closed';
export type WorkInterval = {
  weekday: number;
  start: string;
  end: string;
};
export type Professional = {
  id: string;
  name: string;
  businessId: string;
  active: boolean;
  workHours: WorkInterval[];
};
export type ProfessionalList = {
  items: Professional[];
  nextCursor: string | null;
};
export type SavedReply = {
  id: string;
  title: string;
  text: string;
};
export type SavedReplyList = {
  items: SavedReply[];
  nextCursor: null;
};
export type SavedReplyInput = {
  title: string;
  text: string;
};
export type ClientSuggestion = {
  id: string;
  name: string;
  phone: string | null;
  isExactMatch: boolean;
  attendedCount: number;
};
export type PhoneLookup = {
  suggestion: ClientSuggestion | null;
};
export type NotificationPreferenceChanges = {
  waiting?: boolean | null;
  agentBooking?: boolean | null;
  summary?: boolean | null;
  summaryTime?: string | null;
};
export type AnalystFigure = {
  label: string;
  value: number | null;
  formattedValue: string;
  caption: string | null;
};
export type Metric =
  | 'lead_count'
  | 'created_booking_count'
  | 'scheduled_booking_count'
  | 'attended_booking_count'
  | 'no_show_count'
  | 'no_show_rate'
  | 'cancellation_count'
  | 'conversation_count'
  | 'escalation_count'
  | 'agent_resolution_rate'
  | 'median_response_time'
  | 'ad_spend'
  | 'cost_per_lead'
  | 'lead_conversion_rate';
export type Dimension =
  | 'source'
  | 'campaign'
  | 'channel'
  | 'source_kind'
  | 'professional'
  | 'service'
  | 'creator'
  | 'weekday'
  | 'hour'
  | 'day'
  | 'week'
  | 'month';
export type AnalystQuery = {
  answer: string;
  /** The part of `answer` to emphasize. */
  highlight: string | null;
  /** One per group with `groupBy`. */
  figures: AnalystFigure[];
  dateRange: DateRange | null;
  metric: Metric | 'business_summary' | null;
  groupBy: Dimension | null;
  /** Questions to ask next. */
  suggestions: string[];
  id: string;
  question: string;
  askedAt: string;
};
export type AnalystHistory = {
  items: AnalystQuery[];
  nextCursor: null;
  remainingQuestionCount: number;
};
export type AnalystQueryResult = {
  answer: string;
  /** The part of `answer` to emphasize. */
  highlight: string | null;
  /** One per group with `groupBy`. */
  figures: AnalystFigure[];
  dateRange: DateRange | null;
  metric: Metric | 'business_summary' | null;
  groupBy: Dimension | null;
  /** Questions to ask next. */
  suggestions: string[];
  id: string;
  question: string;
  askedAt: string;
  remainingQuestionCount: number;
};
export type AnalystQuestion = {
  question: string;
};
export type BookingList = {
  items: Booking[];
  nextCursor: string | null;
};
export type ReminderSettings = {
  enabled: boolean;
};
export type PasswordResetRequest = {
  email: string;
};
export type ClientRecord = {
  id: string;
  name: string;
  phone: string | null;
  businessId: string;
  channelIds: ChannelId[];
  note: string | null;
  remindersOptedOut: boolean;
  isLead: boolean;
  source: string | null;
  sourceChannel: Channel | null;
  adId: string | null;
  createdAt: string;
  conversations: ClientConversation[];
  bookings: Booking[];
  attendedCount: number;
  noShowCount: number;
};
export type ClientUpdate = {
  name?: string | null;
  phone?: string | null;
  note?: string | null;
  remindersOptedOut?: boolean | null;
};
export type MergedClient = {
  id: string;
  name: string;
  phone: string | null;
  businessId: string;
  channelIds: ChannelId[];
  note: string | null;
  remindersOptedOut: boolean;
  isLead: boolean;
  source: string | null;
  sourceChannel: Channel | null;
  adId: string | null;
  createdAt: string;
  conversations: ClientConversation[];
  bookings: Booking[];
  attendedCount: number;
  noShowCount: number;
  duplicateId: string;
};
export type ClientMerge = {
  targetClientId: string;
};
export type CancelInput = {
  reason?: string | null;
};
export type NoticeMethod = 'message' | 'template';
export type NoticeUnavailableReason =
  | 'no_conversation'
  | 'reply_window_closed'
  | 'no_approved_template'
  | 'channel_disconnected';
export type BookingNotice = {
  method: NoticeMethod | null;
  channel: Channel | null;
  conversationId: string | null;
  text: string | null;
  sentAt: string | null;
  unavailableReason: NoticeUnavailableReason | null;
};
export type ConversationDetail = {
  id: string;
  businessId: string;
  clientId: string;
  client: ClientSummary;
  channel: Channel;
  handler: ConversationHandler;
  assignedUserId: string | null;
  assignedUserName: string | null;
  status: ConversationStatus;
  needsAttention: boolean;
  isMissed: boolean;
  waitingSince: string | null;
  escalationCause: EscalationCause | null;
  escalationReason: string | null;
  escalationSummary: string | null;
  lastMessage: MessagePreview | null;
  lastMessageAt: string;
  unreadCount: number;
  replyWindowEndsAt: string | null;
  textLimit: number;
  textLimitUnit: TextLengthUnit;
  captionLimit: number;
  updatedAt: string;
  nextBookingStart: string | null;
};
export type RescheduleInput = {
  date: string;
  startTime: string;
  professionalId?: string | null;
  durationMinutes?: number | null;
  allowOutsideHours?: boolean;
};
export type AgentBusiness = {
  id: string;
  name: string;
  timezone: string;
  locale: Language;
  agentPaused: boolean;
};
export type AgentConversation = {
  id: string;
  business: AgentBusiness;
  client: ClientSummary;
  channel: Channel;
  handler: ConversationHandler;
  status: ConversationStatus;
  needsAttention: boolean;
  isUnanswered: boolean;
  replyWindowEndsAt: string | null;
};
export type ConversationEventKind =
  | 'escalated'
  | 'taken_over'
  | 'returned'
  | 'closed'
  | 'booked'
  | 'rescheduled'
  | 'cancelled'
  | 'note';
export type ConversationBooking = {
  id: string;
  service: string | null;
  start: string;
  status: BookingStatus;
  professionalName: string;
};
export type ConversationEvent = {
  id: string;
  conversationId: string;
  kind: ConversationEventKind;
  userId: string | null;
  userName: string | null;
  text: string | null;
  escalationCause: EscalationCause | null;
  booking: ConversationBooking | null;
  createdAt: string;
};
export type NewNote = {
  idempotencyKey?: string | null;
  text: string;
};
export type MediaState = 'processing' | 'ready' | 'failed';
export type MediaFailureReason = 'corrupt' | 'too_large' | 'unavailable';
export type Media = {
  id: string;
  kind: MediaKind;
  state: MediaState;
  failureReason: MediaFailureReason | null;
  mimeType: string | null;
  fileName: string | null;
  sizeBytes: number | null;
  width: number | null;
  height: number | null;
  durationSec: number | null;
  /** Evenly spaced peaks from 0 to 100. */
  waveform: number[] | null;
  url: string | null;
  /** A small copy of a photo, or a video's poster. */
  thumbnailUrl: string | null;
  /** The URL is Instagram's, and fails once it has expired. */
  isExternal: boolean;
};
export type QuotedMessage = {
  id: string;
  sender: MessageSender;
  kind: MessageKind;
  text: string | null;
  isAutomated: boolean;
  deletedAt: string | null;
};
export type FailureReason =
  | 'reply_window_closed'
  | 'recipient_unreachable'
  | 'content_rejected'
  | 'media_rejected'
  | 'media_not_ready'
  | 'channel_disconnected'
  | 'account_restricted'
  | 'channel_unavailable'
  | 'outcome_unknown'
  | 'taken_over'
  | 'booking_changed';
export type Message = {
  id: string;
  conversationId: string;
  sender: MessageSender;
  kind: MessageKind;
  text: string | null;
  media: Media | null;
  latitude: number | null;
  longitude: number | null;
  reaction: string | null;
  quotedMessage: QuotedMessage | null;
  /** A photo or video that expires after 24 hours. */
  storyUrl: string | null;
  isAutomated: boolean;
  sentAt: string;
  editedAt: string | null;
  deletedAt: string | null;
  deliveryState: DeliveryState;
  failureReason: FailureReason | null;
  userId: string | null;
  userName: string | null;
  mediaUrl: string | null;
  durationSec: number | null;
  idempotencyKey: string | null;
  sequenceNumber: number;
  updatedAt: string;
};
export type MessagePage = {
  items: Message[];
  events: ConversationEvent[];
  nextCursor: string | null;
};
export type NewMessage = {
  idempotencyKey: string;
  kind: 'text' | 'audio' | 'image' | 'video';
  text?: string | null;
  mediaId?: string | null;
};
export type TakeOverRequest = {
  force?: boolean;
};
export type TemplateVariable = {
  name: string;
  suggestedValue: string | null;
};
export type MessageTemplate = {
  id: string;
  name: string;
  /** Meta's language code, such as pt_BR. */
  language: string;
  isBusinessLanguage: boolean;
  category: string;
  /** The whole message, with {{name}} in place of each variable. */
  text: string;
  variables: TemplateVariable[];
};
export type MessageTemplateList = {
  items: MessageTemplate[];
};
export type AgentMessage = {
  id: string;
  conversationId: string;
  sender: MessageSender;
  kind: MessageKind;
  text: string | null;
  media: Media | null;
  latitude: number | null;
  longitude: number | null;
  reaction: string | null;
  quotedMessage: QuotedMessage | null;
  /** A photo or video that expires after 24 hours. */
  storyUrl: string | null;
  isAutomated: boolean;
  sentAt: string;
  editedAt: string | null;
  deletedAt: string | null;
  deliveryState: DeliveryState;
  failureReason: FailureReason | null;
};
export type AgentMessagePage = {
  items: AgentMessage[];
  nextCursor: string | null;
};
export type AgentReply = {
  idempotencyKey?: string | null;
  kind?: 'text';
  text: string;
};
export type Escalation = {
  reason: string;
  summary?: string | null;
};
export type AgentBooking = {
  id: string;
  professional: ProfessionalSummary;
  attendeeName: string | null;
  service: string | null;
  status: BookingStatus;
  start: string;
  date: string;
  startTime: string;
  durationMinutes: number;
};
export type AgentBookingList = {
  items: AgentBooking[];
  nextCursor: string | null;
};
export type AgentBookingInput = {
  idempotencyKey: string;
  clientName?: string | null;
  professionalId: string;
  service?: string | null;
  date: string;
  startTime: string;
  durationMinutes: number;
  clientPhone?: string | null;
};
export type ReturnToAgentRequest = {
  force?: boolean;
  instruction?: string | null;
};
export type NewTemplateMessage = {
  idempotencyKey: string;
  templateId: string;
  /** By variable name. */
  values?: {
    [key: string]: string;
  };
};
export type SlotInput = {
  date: string;
  startTime: string;
  professionalId?: string | null;
  durationMinutes?: number | null;
};
export const {
  useGetAccountQuery,
  useUploadMediaMutation,
  useGetTodayQuery,
  useListClientsQuery,
  useUpsertClientMutation,
  useGetResultsQuery,
  useCreateBookingMutation,
  useGetCalendarQuery,
  useListServicesQuery,
  useRegisterDeviceMutation,
  useSignInMutation,
  useSignOutMutation,
  useCreateTimeBlockMutation,
  useRecordTodayViewMutation,
  useRefreshSessionMutation,
  useGetAvailabilityQuery,
  useListConversationsQuery,
  useListProfessionalsQuery,
  useListSavedRepliesQuery,
  useCreateSavedReplyMutation,
  useAgentListServicesQuery,
  useLookUpClientQuery,
  useUpdateNotificationPreferencesMutation,
  useListAnalystQueriesQuery,
  useAskAnalystMutation,
  useListUpcomingBookingsQuery,
  useAgentGetAvailabilityQuery,
  useUpdateReminderSettingsMutation,
  useRequestPasswordResetMutation,
  useAgentListProfessionalsQuery,
  usePauseAgentMutation,
  useResumeAgentMutation,
  useGetClientQuery,
  useUpdateClientMutation,
  useGetBookingQuery,
  useMergeClientMutation,
  useDeleteTimeBlockMutation,
  useMarkBookingAttendedMutation,
  useCancelBookingMutation,
  useGetBookingNoticeQuery,
  useSendBookingNoticeMutation,
  useMarkBookingNoShowMutation,
  useUpdateSavedReplyMutation,
  useDeleteSavedReplyMutation,
  useGetConversationQuery,
  useRescheduleBookingMutation,
  useMarkConversationReadMutation,
  useAgentGetConversationQuery,
  useUndoBookingAttendanceMutation,
  useCloseConversationMutation,
  useAddNoteMutation,
  useListMessagesQuery,
  useSendMessageMutation,
  useTakeOverConversationMutation,
  useListTemplatesQuery,
  useAgentCloseConversationMutation,
  useAcknowledgeNotificationMutation,
  useAgentListMessagesQuery,
  useAgentSendMessageMutation,
  useAgentEscalateConversationMutation,
  useAgentListBookingsQuery,
  useAgentCreateBookingMutation,
  useReturnConversationToAgentMutation,
  useSendTemplateMessageMutation,
  useAgentMarkNoReplyNeededMutation,
  useDeleteMessageMutation,
  useRetryMessageMutation,
  useAgentCancelBookingMutation,
  useAgentRescheduleBookingMutation,
} = injectedRtkApi;
