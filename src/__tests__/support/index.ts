export {advanceTime, openLink, setAppState} from './device';
export {buildErrorResponse, FakeApi} from './FakeApi';
export {renderScreen, renderWithProviders} from './renderWithProviders';
