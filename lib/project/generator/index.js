export {generateRandomProject} from './generate-random-project';
export {mutateProject} from './mutate-project';
