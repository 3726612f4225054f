export {default as PresetPickerScreen} from './PresetPickerScreen';
