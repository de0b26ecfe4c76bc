export {createI18n, getDeviceLanguage} from './createI18n';
export {LANGUAGES, NAMESPACES, type Language} from './resources';
