import type {
  ConnectionOptions,
  RealtimeClient,
  RealtimeEventName,
  RealtimeEvents,
  RealtimeListener,
} from '@core/realtime/RealtimeClient';

export class FakeRealtimeClient implements RealtimeClient {
  private options: ConnectionOptions | null = null;
  private readonly listeners = new Map<RealtimeEventName, Set<unknown>>();

  get isConnected(): boolean {
    return this.options !== null;
  }

  connect(options: ConnectionOptions): void {
    this.options = options;
  }

  disconnect(): void {
    this.options = null;
  }

  addListener<Name extends RealtimeEventName>(
    eventName: Name,
    listener: RealtimeListener<Name>,
  ): () => void {
    const listeners = this.getListeners(eventName).add(listener);
    return () => listeners.delete(listener);
  }

  emit<Name extends RealtimeEventName>(
    eventName: Name,
    payload: RealtimeEvents[Name],
  ): void {
    this.getListeners(eventName).forEach(listener => listener(payload));
  }

  simulateReconnect(): void {
    this.options?.onSubscribed();
  }

  private getListeners<Name extends RealtimeEventName>(eventName: Name) {
    const listeners = this.listeners.get(eventName) ?? new Set();
    this.listeners.set(eventName, listeners);
    return listeners as Set<RealtimeListener<Name>>;
  }
}
