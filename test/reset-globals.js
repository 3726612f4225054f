/** Makes each test independent of the tests, and in a batch of the suites, that ran before it. */
import {createRandom} from '../lib/math/random';

/** Gives `createSeed` and the id generator the same sequence in every run of a test. */
function seedRandom() {
  Math.random = createRandom(1);
}

seedRandom();
beforeEach(seedRandom);

afterEach(() => jest.useRealTimers());
