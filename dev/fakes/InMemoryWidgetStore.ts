import type {WidgetSnapshot, WidgetStore} from '@core/widgetStore/WidgetStore';

export class InMemoryWidgetStore implements WidgetStore {
  snapshot: WidgetSnapshot | null = null;

  async writeSnapshot(snapshot: WidgetSnapshot): Promise<void> {
    this.snapshot = snapshot;
  }

  async clearSnapshot(): Promise<void> {
    this.snapshot = null;
  }
}
