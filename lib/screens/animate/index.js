export {default as AnimateScreen} from './AnimateScreen';
