export {default as ColorPicker} from './ColorPicker';
export {default as Swatches} from './Swatches';
