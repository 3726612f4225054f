export * from './history';
export * from './move-thunks';
export * from './project-slice';
export * from './selection-slice';
export * from './selectors';
export * from './thunks';
