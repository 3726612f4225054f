/** These suites are apart from ui-batch.js because they mock the device libraries. */
import {describeBatch} from './describe-batch';

describeBatch((directory) => directory === 'native');
