export {TodayScreen} from './screens/TodayScreen';
export {visitSlice} from './services/visitSlice';
