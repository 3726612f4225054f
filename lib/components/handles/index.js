export {default as AffineHandles} from './AffineHandles';
export {default as OutlinedPath} from './OutlinedPath';
export {default as OutlinedText} from './OutlinedText';
export {default as Overlay} from './Overlay';

export * from './handle-layout';
export * from './handle-view';
export * from './svg-path';
