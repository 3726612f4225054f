export {useProjectSharing} from './use-project-sharing';
