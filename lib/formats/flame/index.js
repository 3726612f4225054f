export {serializeFlame} from './export/serialize-flame';
export {readFlameName} from './import/flame-source';
export {isFlameText, readFlameElements} from './import/read-elements';
