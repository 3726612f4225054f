export * from './library-slice';
export * from './thunks';
