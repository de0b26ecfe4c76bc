export * from './bookingStatus.config';
export * from './channels.config';
export * from './layout.config';
export * from './palette.config';
export * from './theme.config';
export * from './typography.config';
