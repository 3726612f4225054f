export {default as TraceOverlay} from './TraceOverlay';
