export {default as ImportScreen} from './ImportScreen';
export {useFilePicker, useIncomingFiles} from './use-file-sources';
