/** Gives `createSeed` and the id generator the same sequence in every run of a suite. */
import {createRandom} from '../lib/math/random';

Math.random = createRandom(1);
