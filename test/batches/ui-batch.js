import {describeBatch} from './describe-batch';
import {UI_DIRECTORIES} from './suites';

describeBatch((directory) => UI_DIRECTORIES.includes(directory));
