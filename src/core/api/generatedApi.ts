import {baseApi as api} from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
      query: () => ({url: `/api/v1/me`}),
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
    listProfessionals: build.query<
      ListProfessionalsApiResponse,
      ListProfessionalsApiArg
    >({
      query: () => ({url: `/api/v1/professionals`}),
    }),
    lookUpClient: build.query<LookUpClientApiResponse, LookUpClientApiArg>({
      query: queryArg => ({
        url: `/api/v1/clients/lookup`,
        params: {
          phone: queryArg.phone,
        },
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
    markBookingNoShow: build.mutation<
      MarkBookingNoShowApiResponse,
      MarkBookingNoShowApiArg
    >({
      query: queryArg => ({
        url: `/api/v1/bookings/${queryArg.bookingId}/no-show`,
        method: 'POST',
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
    undoBookingAttendance: build.mutation<
      UndoBookingAttendanceApiResponse,
      UndoBookingAttendanceApiArg
    >({
      query: queryArg => ({
        url: `/api/v1/bookings/${queryArg.bookingId}/undo-attendance`,
        method: 'POST',
      }),
    }),
  }),
  overrideExisting: false,
});
export {injectedRtkApi as generatedApi};
export type GetAccountApiResponse =
  /** status 200 Successful response */ Account;
export type GetAccountApiArg = void;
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
export type ListProfessionalsApiResponse =
  /** status 200 Successful response */ ProfessionalList;
export type ListProfessionalsApiArg = void;
export type LookUpClientApiResponse =
  /** status 200 Successful response */ PhoneLookup;
export type LookUpClientApiArg = {
  phone: string;
};
export type ListUpcomingBookingsApiResponse =
  /** status 200 Successful response */ BookingList;
export type ListUpcomingBookingsApiArg = {
  limit?: number;
};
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
export type MarkBookingNoShowApiResponse =
  /** status 200 Successful response */ BookingDetail;
export type MarkBookingNoShowApiArg = {
  bookingId: string;
};
export type RescheduleBookingApiResponse =
  /** status 200 Successful response */ BookingDetail;
export type RescheduleBookingApiArg = {
  bookingId: string;
  rescheduleInput: RescheduleInput;
};
export type UndoBookingAttendanceApiResponse =
  /** status 200 Successful response */ BookingDetail;
export type UndoBookingAttendanceApiArg = {
  bookingId: string;
};
export type UserRole = 'owner' | 'staff';
export type Language = 'en' | 'pt-BR' | 'es';
export type User = {
  id: string;
  businessId: string;
  name: string;
  email: string;
  role: UserRole;
  language: Language;
  lastSeenAt: string | null;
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
export type ProfessionalSummary = {
  id: string;
  name: string;
};
export type ClientSummary = {
  id: string;
  name: string;
  phone: string | null;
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
export type ClientListItem = {
  id: string;
  name: string;
  phone: string | null;
  businessId: string;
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
export type FreeTime = {
  date: string;
  startTime: string;
  start: string;
};
export type FreeTimeList = {
  items: FreeTime[];
  nextCursor: string | null;
};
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
export type BookingList = {
  items: Booking[];
  nextCursor: string | null;
};
export type ChannelId = {
  channel: Channel;
  externalId: string;
};
export type ClientRecord = {
  id: string;
  name: string;
  phone: string | null;
  businessId: string;
  note: string | null;
  remindersOptedOut: boolean;
  isLead: boolean;
  source: string | null;
  sourceChannel: Channel | null;
  adId: string | null;
  createdAt: string;
  channelIds: ChannelId[];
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
export type CancelInput = {
  reason?: string | null;
};
export type RescheduleInput = {
  date: string;
  startTime: string;
  professionalId?: string | null;
  durationMinutes?: number | null;
  allowOutsideHours?: boolean;
};
export const {
  useGetAccountQuery,
  useListClientsQuery,
  useUpsertClientMutation,
  useCreateBookingMutation,
  useGetCalendarQuery,
  useListServicesQuery,
  useSignInMutation,
  useSignOutMutation,
  useCreateTimeBlockMutation,
  useRefreshSessionMutation,
  useGetAvailabilityQuery,
  useListProfessionalsQuery,
  useLookUpClientQuery,
  useListUpcomingBookingsQuery,
  useGetClientQuery,
  useUpdateClientMutation,
  useGetBookingQuery,
  useDeleteTimeBlockMutation,
  useMarkBookingAttendedMutation,
  useCancelBookingMutation,
  useMarkBookingNoShowMutation,
  useRescheduleBookingMutation,
  useUndoBookingAttendanceMutation,
} = injectedRtkApi;
