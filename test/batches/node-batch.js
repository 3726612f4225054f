import {describeBatch} from './describe-batch';
import {NON_NODE_DIRECTORIES} from './suites';

describeBatch((directory) => !NON_NODE_DIRECTORIES.includes(directory));
