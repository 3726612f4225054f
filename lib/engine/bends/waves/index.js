import cosine from './cosine';
import handkerchief from './handkerchief';
import pdj from './pdj';
import popcorn from './popcorn';
import rings from './rings';
import rings2 from './rings2';
import waves from './waves';
import waves2 from './waves2';

/** @type {import('..').BendGroup} */
export default {
  label: 'Waves and folds',
  bends: [waves, waves2, rings, rings2, popcorn, pdj, cosine, handkerchief],
};
