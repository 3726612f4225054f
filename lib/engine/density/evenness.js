function writeRowEvenness(evenness, {width, height, values}, row) {
  const up = row > 0 ? -4 * width : 0;
  const down = row < height - 1 ? 4 * width : 0;
  const {min} = Math;
  for (let column = 0, index = width * row; column < width; column++, index++) {
    const center = 4 * index + 3;
    const n4 = values[center];
    if (n4 > 0) {
      const left = column > 0 ? center - 4 : center;
      const right = column < width - 1 ? center + 4 : center;
      const n0 = values[left + up];
      const n1 = values[center + up];
      const n2 = values[right + up];
      const n3 = values[left];
      const n5 = values[right];
      const n6 = values[left + down];
      const n7 = values[center + down];
      const n8 = values[right + down];
      evenness[index] =
        (9 * min(n0, n1, n2, n3, n4, n5, n6, n7, n8)) /
        (n0 + n1 + n2 + n3 + n4 + n5 + n6 + n7 + n8);
    }
  }
}

/**
 * @param {import('../grid').Grid} density
 * @returns {Float32Array} For each cell, the smallest count of its 3 × 3 neighborhood divided by the
 *   mean count. It is 1 in a uniform area, and 0 beside an empty one.
 */
export function measureEvenness(density) {
  const evenness = new Float32Array(density.width * density.height);
  for (let row = 0; row < density.height; row++) {
    writeRowEvenness(evenness, density, row);
  }
  return evenness;
}
