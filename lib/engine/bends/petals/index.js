import blob from './blob';
import butterfly from './butterfly';
import epispiral from './epispiral';
import ex from './ex';
import flower from './flower';
import glynnia from './glynnia';
import heart from './heart';
import julian from './julian';
import julian2 from './julian2';
import juliascope from './juliascope';
import ngon from './ngon';
import superShape from './super-shape';
import wedgeJulia from './wedge-julia';

/** @type {import('..').BendGroup} */
export default {
  label: 'Petals and stars',
  bends: [
    julian,
    juliascope,
    julian2,
    wedgeJulia,
    glynnia,
    flower,
    blob,
    superShape,
    epispiral,
    butterfly,
    ngon,
    heart,
    ex,
  ],
};
