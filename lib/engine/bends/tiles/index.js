import splits from './splits';

/** @type {import('..').BendGroup} */
export default {label: 'Cuts and tiles', bends: [splits]};
