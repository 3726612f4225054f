import {getRows, MIN_VISIBLE_ALPHA} from './grid';

/**
 * Maps a coordinate on either axis of an output to `origin + scale · coordinate` in a grid.
 * @typedef {{scale: number, origin: number}} GridMapping
 */

/** Interpolates the row at `y`, and repeats the first and the last cell to give it a border. */
function interpolateRow({width, height, values}, y) {
  const rowLength = 4 * width;
  const topOffset = rowLength * Math.floor(y);
  const bottomOffset = rowLength * Math.min(Math.floor(y) + 1, height - 1);
  const fraction = y % 1;
  const cells = new Float32Array(rowLength + 8);
  for (let index = 0; index < rowLength; index++) {
    const top = values[topOffset + index];
    cells[index + 4] = top + fraction * (values[bottomOffset + index] - top);
  }
  return cells.copyWithin(0, 4, 8).copyWithin(-4, -8);
}

/** `start` is the position in `cells` of the first color, and `scale` the step to the next. */
function screenRow(colors, cells, start, scale, occlusion) {
  const {length} = colors;
  const offsetScale = scale / 4;
  for (let offset = 0; offset < length; offset += 4) {
    const x = start + offsetScale * offset;
    const left = 4 * (x | 0);
    const alpha = colors[offset + 3];
    const weight = 1 - occlusion * alpha;
    const rightWeight = weight * (x - (x | 0));
    const leftWeight = weight - rightWeight;
    const addedAlpha =
      leftWeight * cells[left + 3] + rightWeight * cells[left + 7];
    if (addedAlpha >= MIN_VISIBLE_ALPHA) {
      for (let channel = 0; channel < 3; channel++) {
        const value = colors[offset + channel];
        const added =
          leftWeight * cells[left + channel] +
          rightWeight * cells[left + channel + 4];
        colors[offset + channel] = value + added * (1 - value / 255);
      }
      colors[offset + 3] = alpha + addedAlpha * (1 - alpha);
    }
  }
}

/**
 * Adds a bilinearly enlarged copy of `layer` to `colors` in screen mode, which never clips.
 * @param {import('./grid').Grid} colors Premultiplied, with alpha from 0 to 1. It is overwritten.
 * @param {import('./grid').Grid} layer Likewise premultiplied.
 * @param {object} options
 * @param {GridMapping} options.mapping Maps the image of `colors` to `layer`.
 * @param {number} [options.startRow] The row of that image at which `colors` starts.
 * @param {number} options.occlusion The fraction of `layer` that an opaque color hides.
 */
export function screenGrid(colors, layer, {mapping, startRow = 0, occlusion}) {
  const {scale, origin} = mapping;
  const start = origin + scale / 2 - 0.5;
  for (let row = 0; row < colors.height; row++) {
    const y = Math.max(0, start + scale * (startRow + row));
    const {values} = getRows(colors, row, row + 1);
    screenRow(values, interpolateRow(layer, y), start + 1, scale, occlusion);
  }
}
