export {useAnimationFrames} from './use-animation-frames';
export {useBackButton} from './use-back-button';
export {useCameraListeners} from './use-camera-listeners';
export {useDisabledProps} from './use-disabled-props';
export {
  useIncomingFiles,
  useClipboardImport,
  useFilePicker,
} from './use-file-sources';
export {useFontScale} from './use-font-scale';
export {useFooterInset} from './use-footer-inset';
export {useIsAppActive} from './use-is-app-active';
export {useIsNarrowWindow} from './use-is-narrow-window';
export {useIsScreenVisible} from './use-is-screen-visible';
export {useIsTablet} from './use-is-tablet';
export {useIsWallpaperSupported} from './use-is-wallpaper-supported';
export {useJob} from './use-job';
export {useKeyboardHeight} from './use-keyboard-height';
export {useLayoutSize} from './use-layout-size';
export {useLiveRender} from './use-live-render';
export {usePlayback} from './use-playback';
export {ServicesContext, useServices} from './use-services';
export {useSetting} from './use-setting';
export {useStartProject} from './use-start-project';
export {useTileRender} from './use-tile-render';
export {useUndoScope} from './use-undo-scope';
export {useUndoStep} from './use-undo-step';
export {TRANSITION_TIMING} from './use-view-transition';
