import type {
  MediaPicker,
  PickedMedia,
  PickerSource,
} from '@core/mediaPicker/MediaPicker';

export class FakeMediaPicker implements MediaPicker {
  /** `null` simulates a cancellation. */
  result: PickedMedia | Error | null = null;
  readonly openedSources: PickerSource[] = [];

  async pickMedia(source: PickerSource): Promise<PickedMedia | null> {
    this.openedSources.push(source);
    if (this.result instanceof Error) {
      throw this.result;
    }
    return this.result;
  }
}
