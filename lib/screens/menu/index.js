export {default as MenuScreen} from './MenuScreen';
