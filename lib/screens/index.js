export {ErrorBoundary} from './error';
export {default as Navigator} from './Navigator';
