export {describeImportError} from './describe-import-error';
export {listFileWarnings} from './file-warnings';
export {importFile} from './import-file';
export {importPastedText} from './import-pasted-text';
