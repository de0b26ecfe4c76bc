import NativeBatonWidgetStore from './NativeBatonWidgetStore';
import type {WidgetSnapshot, WidgetStore} from './WidgetStore';

/** Writes the storage that the widgets read, and makes them redraw. */
export class TurboModuleWidgetStore implements WidgetStore {
  writeSnapshot(snapshot: WidgetSnapshot): Promise<void> {
    return NativeBatonWidgetStore.writeSnapshot(JSON.stringify(snapshot));
  }

  clearSnapshot(): Promise<void> {
    return NativeBatonWidgetStore.clearSnapshot();
  }
}
