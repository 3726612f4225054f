export {default as ImportScreen} from './ImportScreen';
export {describeCounts} from './import-items';
export {useFilePicker, useIncomingFiles} from './use-file-sources';
