export {SignOutButton} from './components/SignOutButton';
export {useAccountSync} from './hooks/useAccountSync';
export {useRealtimeConnection} from './hooks/useRealtimeConnection';
export {useSessionRevocation} from './hooks/useSessionRevocation';
export {AccountLoadingScreen} from './screens/AccountLoadingScreen';
export {ForgotPasswordScreen} from './screens/ForgotPasswordScreen';
export {SignInScreen} from './screens/SignInScreen';
export {restoreSession} from './services/sessionThunks';
