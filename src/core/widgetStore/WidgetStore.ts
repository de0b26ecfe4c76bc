export interface WidgetRow {
  /** The deep link that a tap opens. */
  url: string;
  timeLabel: string;
  clientName: string;
  professionalName: string;
}

/** What the widget shows from `startsAtMs` until the next entry starts. */
export interface WidgetEntry {
  startsAtMs: number;
  subtitle: string;
  rows: WidgetRow[];
}

/**
 * A translated and formatted timeline, mirrored by WidgetSnapshot.swift and
 * WidgetSnapshot.kt. A stored snapshot outlives an app update, so a change of
 * shape also needs a new version in each platform's storage name.
 */
export interface WidgetSnapshot {
  title: string;
  /** Shown by an entry that has no rows. */
  emptyMessage: string;
  /** Sorted by `startsAtMs` and never empty. */
  entries: WidgetEntry[];
}

export interface WidgetStore {
  writeSnapshot(snapshot: WidgetSnapshot): Promise<void>;
  /** Without a snapshot, the widgets show their signed-out state. */
  clearSnapshot(): Promise<void>;
}
