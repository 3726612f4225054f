import {execFileSync} from 'node:child_process';

const runTool = (name, args) =>
  execFileSync(name, ['-v', 'error', ...args], {maxBuffer: Infinity});

/**
 * Decodes the whole file with ffprobe.
 * @param {string} path
 * @returns {{codec: string, width: number, height: number, frameCount: number,
 *   durationSec: number}}
 */
export function probeClip(path) {
  const args = [
    '-count_frames',
    '-show_streams',
    '-show_format',
    '-of',
    'json',
  ];
  const {streams, format} = JSON.parse(runTool('ffprobe', [...args, path]));
  const [stream] = streams;
  return {
    codec: stream.codec_name,
    width: stream.width,
    height: stream.height,
    frameCount: Number(stream.nb_read_frames),
    durationSec: Number(format.duration),
  };
}

/**
 * @param {string} path
 * @param {number} frameIndex
 * @returns {Buffer} The RGBA pixels of that frame, as ffmpeg decodes them.
 */
export function decodeClipFrame(path, frameIndex) {
  const selectArgs = ['-vf', `select=eq(n\\,${frameIndex})`, '-frames:v', '1'];
  const outputArgs = ['-f', 'rawvideo', '-pix_fmt', 'rgba', '-'];
  return runTool('ffmpeg', ['-i', path, ...selectArgs, ...outputArgs]);
}
