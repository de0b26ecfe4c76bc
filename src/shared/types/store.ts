import type {ThunkAction, ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import type {AppDependencies} from '@core/dependencies';
// A type-only import: at run time, nothing below `App` depends on the store module.
import type {AppStore, RootState} from '../../store';

export type {AppStore, RootState};

export type AppDispatch = ThunkDispatch<
  RootState,
  AppDependencies,
  UnknownAction
>;

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  AppDependencies,
  UnknownAction
>;
