import * as z from 'zod';

import {getBendDefinition} from '../engine/bends';
import {createCodedError, ERROR_CODES} from '../errors';
import {migrateProject} from './migrate-project';
import {quoteName} from './names';
import {projectSchema} from './schema';

const looseBendSchema = z.looseObject({type: z.string()});

/** The structure that `replaceUnknownBends` relies on. */
const looseProjectSchema = z.looseObject({
  moves: z.array(z.looseObject({bends: z.array(looseBendSchema)})),
  lens: z.looseObject({bend: looseBendSchema.nullish()}).nullish(),
});

function validateData(schema, data) {
  const result = schema.safeParse(data);
  if (!result.success) {
    const [{path, message}] = result.error.issues;
    throw createCodedError(
      ERROR_CODES.MALFORMED_FILE,
      `${['project', ...path].join('.')} is invalid: ${message}`,
      result.error,
    );
  }
  return result.data;
}

function replaceUnknownBends(data) {
  const warnings = [];
  const replaceBend = (bend, ownerLabel) => {
    if (!bend || getBendDefinition(bend.type)) {
      return bend;
    }
    warnings.push({
      title: 'One bend was changed',
      message: `${ownerLabel} uses ${quoteName(bend.type)}, which Filigree doesn’t have. It became linear, so the piece may look different.`,
    });
    return {...bend, type: 'linear', params: {}};
  };
  const moves = data.moves.map((move, index) => ({
    ...move,
    bends: move.bends.map((bend) => replaceBend(bend, `Move ${index + 1}`)),
  }));
  const lens = data.lens && {
    ...data.lens,
    bend: replaceBend(data.lens.bend, 'The Lens'),
  };
  return {data: {...data, moves, lens}, warnings};
}

/**
 * Turns stored or imported data into a valid project. Unknown bends become linear.
 * @param {unknown} input Parsed JSON.
 * @returns {{project: import('./types').Project, warnings: import('./types').Warning[]}}
 * @throws An error with the code `UNSUPPORTED_VERSION` or `MALFORMED_FILE`.
 */
export function parseProject(input) {
  const migratedData = migrateProject(input);
  const {data: project} = projectSchema.safeParse(migratedData);
  if (project) {
    return {project, warnings: []};
  }
  const {data, warnings} = replaceUnknownBends(
    validateData(looseProjectSchema, migratedData),
  );
  return {project: validateData(projectSchema, data), warnings};
}
