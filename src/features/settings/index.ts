export {DisplaySettingsProvider} from './components/DisplaySettingsProvider';
export {AccountSettingsScreen} from './screens/AccountSettingsScreen';
export {displaySettingsSlice} from './services/displaySettingsSlice';
