/** @type {Record<string, import('../warning-log').WarningTemplate>} */
export const EXPORT_WARNINGS = {
  replacedBend: (bendLabels) => ({
    title: 'A bend was changed',
    message: `Other editors have nothing like ${bendLabels}. They get Linear instead, so their picture will look different.`,
  }),
  pluginBend: (bendLabels) => ({
    title: 'A bend isn’t in every editor',
    message: `Some editors have ${bendLabels}, but flam3 doesn’t and will draw a different picture.`,
  }),
  approximateBend: (bendLabels) => ({
    title: 'A bend differs in other editors',
    message: `Other editors have their own version of ${bendLabels}, so the picture may look different.`,
  }),
  repeatedBend: (bendLabels) => ({
    title: 'A repeated bend was left out',
    message: `A flame file holds each bend once per Move, so repeats of ${bendLabels} were left out. The picture may look different.`,
  }),
  omittedEffect: (labels) => ({
    title: 'Some effects show only in Filigree',
    message: `Other editors will draw the piece without ${labels}.`,
  }),
  lensOrder: () => ({
    title: 'The copies go through the Lens',
    message:
      'In a flame file the Lens always comes last, so it bends the symmetry copies too. The picture may look different.',
  }),
};
