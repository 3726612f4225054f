/** Bounds on a flame file. The parser's cost per tag grows with `nestingDepth`. */
export const FLAME_FILE_LIMITS = {
  textLength: 32 * 1024 * 1024,
  flameCount: 2000,
  nestingDepth: 1000,
  elementCountPerFlame: 5000,
  attributeCountPerElement: 5000,
};
