export * from './failure-notice';
export * from './library-slice';
export * from './thunks';
