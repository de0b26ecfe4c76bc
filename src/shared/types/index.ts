export type * from './navigation';
export type * from './store';
