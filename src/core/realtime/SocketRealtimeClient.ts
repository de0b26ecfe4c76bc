import {io, type Socket} from 'socket.io-client';
import {REQUEST_TIMEOUT_MS} from '../api/api.config';
import {RECONNECT_BACKOFF} from './realtime.config';
import type {
  ConnectionOptions,
  RealtimeClient,
  RealtimeEventName,
  RealtimeListener,
} from './RealtimeClient';

export class SocketRealtimeClient implements RealtimeClient {
  private readonly socket: Socket;
  private options: ConnectionOptions | null = null;
  private retryCount = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(
    apiUrl: string,
    private readonly backoff = RECONNECT_BACKOFF,
  ) {
    this.socket = io(apiUrl, {
      autoConnect: false,
      forceNew: true,
      transports: ['websocket'],
      timeout: REQUEST_TIMEOUT_MS,
      reconnectionDelay: backoff.initialDelayMs,
      reconnectionDelayMax: backoff.maxDelayMs,
      auth: async sendAuth =>
        sendAuth({token: await this.options?.getAccessToken()}),
    });
    this.socket.on('connect', () => this.subscribeToBusiness());
    this.socket.on('connect_error', () => this.handleConnectionLoss());
    this.socket.on('disconnect', () => this.handleConnectionLoss());
  }

  connect(options: ConnectionOptions): void {
    this.options = options;
    this.retryCount = 0;
    this.socket.connect();
  }

  disconnect(): void {
    this.options = null;
    clearTimeout(this.retryTimer);
    this.socket.disconnect();
  }

  addListener<Name extends RealtimeEventName>(
    eventName: Name,
    listener: RealtimeListener<Name>,
  ): () => void {
    this.socket.on<string>(eventName, listener);
    return () => this.socket.off<string>(eventName, listener);
  }

  private subscribeToBusiness(): void {
    const handleAcknowledgement = (
      _timeoutError: Error | null,
      response?: {ok: boolean},
    ) => {
      if (response?.ok) {
        this.retryCount = 0;
        this.options?.onSubscribed();
      } else if (this.socket.connected) {
        // An unsubscribed socket receives nothing. Disconnecting schedules a retry.
        this.socket.disconnect();
      }
    };
    this.socket
      .timeout(REQUEST_TIMEOUT_MS)
      .emit(
        'subscribe',
        {businessId: this.options?.businessId},
        handleAcknowledgement,
      );
  }

  /** Socket.IO retries transport failures (`socket.active`), but not refusals. */
  private async handleConnectionLoss(): Promise<void> {
    const {options} = this;
    if (!options || this.socket.active) {
      return;
    }
    await options.onRefused();
    if (this.options !== options) {
      return;
    }

    const delayMs = Math.min(
      this.backoff.initialDelayMs * 2 ** this.retryCount,
      this.backoff.maxDelayMs,
    );
    this.retryCount += 1;
    this.retryTimer = setTimeout(() => this.socket.connect(), delayMs);
  }
}
