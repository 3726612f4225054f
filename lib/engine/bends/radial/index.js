import julian from './julian';

/** @type {import('..').BendGroup} */
export default {label: 'Petals and spirals', bends: [julian]};
