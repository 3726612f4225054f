import {blurGrid, createGrid, downsampleGrid} from './grid';

export const K = {
  edge: 4,
  eps: 0.5,
  cap: 6,
  thr: 1.4,
  chroma: 4,
  own: 0.1,
  rel: 2,
  floor: 0.3,
};

function predictCells(sums, coarse) {
  const {width, height, values} = sums;
  const {
    width: coarseWidth,
    height: coarseHeight,
    values: coarseValues,
  } = coarse;
  const prediction = createGrid(sums);
  const output = prediction.values;
  const residuals = new Float32Array((width + 2) * (height + 2));
  const {edge, eps, chroma, floor} = K;
  const chromaScale = chroma / 255 ** 2;
  for (let row = 0; row < height; row++) {
    const nearRow = row >> 1;
    const farRow = Math.max(
      0,
      Math.min(coarseHeight - 1, row & 1 ? nearRow + 1 : nearRow - 1),
    );
    for (let column = 0; column < width; column++) {
      const nearColumn = column >> 1;
      let farColumn = column & 1 ? nearColumn + 1 : nearColumn - 1;
      if (farColumn < 0 || farColumn === coarseWidth) farColumn = nearColumn;
      const o0 = 4 * (nearRow * coarseWidth + nearColumn);
      const o1 = 4 * (nearRow * coarseWidth + farColumn);
      const o2 = 4 * (farRow * coarseWidth + nearColumn);
      const o3 = 4 * (farRow * coarseWidth + farColumn);
      const c0 = coarseValues[o0 + 3] / 4;
      const c1 = coarseValues[o1 + 3] / 4;
      const c2 = coarseValues[o2 + 3] / 4;
      const c3 = coarseValues[o3 + 3] / 4;
      if (c0 + c1 + c2 + c3 > 1e-6) {
        const offset = 4 * (row * width + column);
        const n = values[offset + 3];
        const base = n + eps;
        const z0 = (n - c0) ** 2 / (edge * (base + c0));
        const z1 = (n - c1) ** 2 / (edge * (base + c1));
        const z2 = (n - c2) ** 2 / (edge * (base + c2));
        const z3 = (n - c3) ** 2 / (edge * (base + c3));
        const w0 = 9 / (1 + z0 * z0);
        const w1 = 3 / (1 + z1 * z1);
        const w2 = 3 / (1 + z2 * z2);
        const w3 = 1 / (1 + z3 * z3);
        const scale = 0.25 / (w0 + w1 + w2 + w3);
        for (let k = 0; k < 4; k++)
          output[offset + k] =
            scale *
            (w0 * coarseValues[o0 + k] +
              w1 * coarseValues[o1 + k] +
              w2 * coarseValues[o2 + k] +
              w3 * coarseValues[o3 + k]);
        const p = output[offset + 3];
        let r = (n - p) ** 2 / (0.5 * (p + n) + floor);
        if (n > 0) {
          const q = n / p;
          r +=
            (chromaScale *
              ((values[offset] - q * output[offset]) ** 2 +
                (values[offset + 1] - q * output[offset + 1]) ** 2 +
                (values[offset + 2] - q * output[offset + 2]) ** 2)) /
            n;
        }
        residuals[(row + 1) * (width + 2) + column + 1] = r;
      }
    }
  }
  return {prediction, residuals};
}

function refineDensity(sums, coarse) {
  const {width, height, values} = sums;
  const {prediction, residuals} = predictCells(sums, coarse);
  const output = prediction.values;
  const {cap, thr, own, rel} = K;
  const s = width + 2;
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const i = (row + 1) * s + column + 1;
      let sum = 0;
      for (let y = -1; y <= 1; y++)
        for (let x = -1; x <= 1; x++)
          sum += Math.min(cap, residuals[i + y * s + x]);
      const chi = sum / 9 + own * Math.max(0, residuals[i] - cap);
      if (chi > thr) {
        const offset = 4 * (row * width + column);
        const m = Math.max(values[offset + 3], output[offset + 3]) ** 2;
        const gain = ((1 - thr / chi) * m) / (m + rel * rel);
        for (let k = 0; k < 4; k++)
          output[offset + k] +=
            gain * (values[offset + k] - output[offset + k]);
      }
    }
  }
  return prediction;
}

export function estimateDensity(sums, coarseDensity) {
  if (!coarseDensity) {
    return blurGrid(sums);
  }
  const isNextLevel =
    2 * coarseDensity.width >= sums.width &&
    2 * coarseDensity.height >= sums.height;
  return refineDensity(
    sums,
    isNextLevel
      ? coarseDensity
      : estimateDensity(downsampleGrid(sums), coarseDensity),
  );
}
