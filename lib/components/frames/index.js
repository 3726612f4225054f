export {default as ArrowFrame} from './ArrowFrame';
export {default as OutlinedPath} from './OutlinedPath';
export {default as OutlinedText} from './OutlinedText';
export {default as Overlay} from './Overlay';

export * from './frame-layout';
export * from './frame-view';
export * from './svg-path';
