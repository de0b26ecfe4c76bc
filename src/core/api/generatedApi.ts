import {baseApi as api} from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
      query: () => ({url: `/api/v1/me`}),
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
    refreshSession: build.mutation<
      RefreshSessionApiResponse,
      RefreshSessionApiArg
    >({
      query: () => ({url: `/api/v1/auth/refresh`, method: 'POST'}),
    }),
  }),
  overrideExisting: false,
});
export {injectedRtkApi as generatedApi};
export type GetAccountApiResponse =
  /** status 200 Successful response */ Account;
export type GetAccountApiArg = void;
export type SignInApiResponse = /** status 200 Successful response */ TokenPair;
export type SignInApiArg = {
  credentials: Credentials;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type RefreshSessionApiResponse =
  /** status 200 Successful response */ TokenPair;
export type RefreshSessionApiArg = void;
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
export type TokenPair = {
  accessToken: string;
  refreshToken: string;
};
export type Credentials = {
  email: string;
  password: string;
};
export const {
  useGetAccountQuery,
  useSignInMutation,
  useSignOutMutation,
  useRefreshSessionMutation,
} = injectedRtkApi;
