export {default as Chip} from './Chip';
export {default as ExportFooter} from './ExportFooter';
export {default as FramingPreview} from './FramingPreview';
export {default as ImageBox} from './ImageBox';
export {default as QualityPicker} from './QualityPicker';
export {fitSize} from './fit-size';
export {describeFile, formatEstimate} from './output-text';
export {useFraming, useStillProject} from './use-framing';
