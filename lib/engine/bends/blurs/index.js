import blur from './blur';

/** @type {import('..').BendGroup} */
export default {label: 'Glow and mist', bends: [blur]};
