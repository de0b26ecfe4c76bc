export type {AppDependencies} from './AppDependencies';
export {DependenciesProvider, useDependencies} from './DependenciesContext';
