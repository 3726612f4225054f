export {default as MutationScreen} from './MutationScreen';
