export {findAnimatedBend, PARAM_DEFINITIONS} from './change-params';
export {
  assignBaseValue,
  createChange,
  createNextChange,
  hasEffect,
  hasProperty,
  isSameProperty,
  listClipTargetIds,
  listProperties,
  rebaseChange,
  retargetChange,
} from './changes';
export {
  getFrameCount,
  getFrameProject,
  isAlternating,
  sampleFrameProjects,
} from './interpolation';
export {DEFAULT_CLIP, listStarterCandidates, STARTER_PARAMS} from './starters';
