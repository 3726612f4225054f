// The parts that the Render, Animate and Result screens share.
export {default as ExportFooter} from './ExportFooter';
export {default as OptionTile} from './OptionTile';
export {default as PictureFrame} from './PictureFrame';
export {default as PlaybackButton} from './PlaybackButton';
export {default as QualityPicker} from './QualityPicker';
export {fitSize} from './fit-size';
export {describeFile, formatEstimate} from './output-text';
export {useIsWallpaperSupported} from './use-is-wallpaper-supported';
export {usePlayback} from './use-playback';
export {useRenderSpeed} from './use-render-speed';
