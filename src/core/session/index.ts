export {endSession} from './endSession';
export * from './sessionSlice';
