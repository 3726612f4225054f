export {serializeFlame} from './export/serialize-flame';
export {isFlameText, readFlameElements} from './import/read-elements';
