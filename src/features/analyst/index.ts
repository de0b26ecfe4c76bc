export {AnalystScreen} from './screens/AnalystScreen';
