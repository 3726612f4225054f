import {generateRandomProject, mutateProject} from '../../project/generator';

/** Worker requests that create projects. Each returns a `Project`. */
export default {
  generateRandomProject: ({seed}) => generateRandomProject(seed),
  mutateProject: ({project, seed, strength, aspect}) =>
    mutateProject(project, {seed, strength, aspect}),
};
