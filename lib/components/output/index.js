export {default as ExportFooter} from './ExportFooter';
export {default as OptionTile} from './OptionTile';
export {default as ImageBox} from './ImageBox';
export {default as PlaybackButton} from './PlaybackButton';
export {default as QualityPicker} from './QualityPicker';
export {fitSize} from './fit-size';
export {describeFile, formatEstimate} from './output-text';
