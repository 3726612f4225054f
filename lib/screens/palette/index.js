export {default as PaletteScreen} from './PaletteScreen';
