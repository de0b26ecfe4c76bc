import type {NotificationUpdate} from '../api/generatedApi';

export type PushListener = (update: NotificationUpdate) => void;

export interface PushGateway {
  /** Returns the token that identifies this installation to the server. */
  registerDevice(): Promise<string>;
  /** Returns the function that removes `listener`. */
  addListener(listener: PushListener): () => void;
}
