export {default as RenderScreen} from './RenderScreen';
