export {findAnimatedBend, PARAM_DEFINITIONS} from './change-params';
export {
  createChange,
  createNextChange,
  getClipTargets,
  hasProperty,
  hasVisibleEffect,
  listProperties,
  retargetChange,
} from './changes';
export {getFrameCount, getFrameProject} from './interpolation';
export {DEFAULT_CLIP, listStarters} from './starters';
