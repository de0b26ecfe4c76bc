export const HISTORY_LENGTH = 20;
export const MAX_QUESTION_LENGTH = 500;

export const EXAMPLE_QUESTIONS = [
  {name: 'summary', icon: 'chart-line'},
  {name: 'leads', icon: 'account-plus-outline'},
  {name: 'campaign', icon: 'bullhorn-outline'},
  {name: 'appointments', icon: 'calendar-blank-outline'},
  {name: 'noShows', icon: 'account-off-outline'},
] as const;
