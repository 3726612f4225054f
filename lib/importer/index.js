export {describeImportError} from './describe-import-error';
export {importFile} from './import-file';
