export {default as Tile} from './Tile';
