export const CONVERSATION_FILTERS = [
  'all',
  'waiting',
  'human',
  'agent',
  'closed',
] as const;

export const SEND_QUEUE = {maxAttemptCount: 3, retryDelayMs: 2_000};

export const THREAD_PREFETCH = {
  waitingCount: 10,
  assignedCount: 5,
  recentCount: 10,
  /** Threads kept after leaving those groups, because an active conversation soon returns. */
  retainedCount: 5,
  initialDelayMs: 3_000,
  intervalMs: 10_000,
  listMaxAgeMs: 5 * 60_000,
  threadMaxAgeMs: 30 * 60_000,
};

export const QUOTE_NAVIGATION = {maxPageCount: 4, highlightDurationMs: 2_500};

/** The time left to reply is shown during the last part of the reply window. */
export const REPLY_WINDOW_WARNING_MINUTES = 120;

/** The share of a text limit from which the composer shows its counter. */
export const TEXT_COUNTER_THRESHOLD = 0.8;

export const MAX_NOTE_LENGTH = 4000;
export const MAX_INSTRUCTION_LENGTH = 1000;
export const MAX_SEARCH_LENGTH = 100;

/** The theme colors of a bubble, by sender. */
export const BUBBLE_COLORS = {
  client: {background: 'card', text: 'text', secondaryText: 'textSecondary'},
  agent: {
    background: 'agentBubble',
    text: 'text',
    secondaryText: 'textSecondary',
  },
  staff: {
    background: 'primary',
    text: 'onPrimary',
    secondaryText: 'onPrimarySecondary',
  },
} as const;
