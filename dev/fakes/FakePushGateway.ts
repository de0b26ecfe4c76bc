import {nanoid} from '@reduxjs/toolkit';
import type {PushNotification} from '@core/api/generatedApi';
import type {PushListener} from '@core/push/PushGateway';
import {SocketPushGateway} from '@core/push/SocketPushGateway';

type Overrides = Partial<PushNotification>;
type Sample = Pick<PushNotification, 'kind' | 'title' | 'body'> & Overrides;

/** Emits sample payloads on demand, in addition to those of the development server. */
export class FakePushGateway extends SocketPushGateway {
  private readonly listeners = new Set<PushListener>();

  addListener(listener: PushListener): () => void {
    const removeSocketListener = super.addListener(listener);
    this.listeners.add(listener);
    return () => {
      removeSocketListener();
      this.listeners.delete(listener);
    };
  }

  emitClientWaiting(overrides?: Overrides): void {
    this.emitSample({
      kind: 'client_waiting',
      title: 'Marina Costa is waiting',
      body: 'WhatsApp · Asks about a refund',
      ...overrides,
    });
  }

  emitAgentBooking(overrides?: Overrides): void {
    this.emitSample({
      kind: 'agent_booking',
      title: 'The agent booked a visit',
      body: 'Omar Haddad · Mon 11 Jan at 11:00 · Dr. Paula',
      ...overrides,
    });
  }

  emitMorningSummary(overrides?: Overrides): void {
    this.emitSample({
      kind: 'morning_summary',
      title: 'Today at Aurora Clinic',
      body: '12 appointments · 1 client waiting · 4 new leads yesterday',
      ...overrides,
    });
  }

  private emitSample(sample: Sample): void {
    const notification = {
      id: nanoid(),
      conversationId: null,
      bookingId: null,
      ...sample,
    };
    this.listeners.forEach(listener =>
      listener({notifications: [notification], withdrawnIds: []}),
    );
  }
}
