import {throwIfCancelled} from '../cancellation';
import {assertFreeSpace} from '../storage/free-space';
import {writeOutputFile} from '../storage/output-files';
import {estimateFileSize, planOutput} from './output-plan';

/**
 * Renders `request` to a new file in the caches. A rejection leaves no file.
 * @param {import('../app-services').AppServices} services
 * @param {import('./output-plan').RenderRequest} request
 * @param {Pick<import('../renderer/render-clip').ClipJobOptions,
 *   'signal' | 'onProgress' | 'onPreview'>} options
 * @returns {Promise<{outputPath: string, fileSize: number,
 *   rowGroups?: import('../formats/png').RowGroup[]}>} Only a PNG has `rowGroups`.
 */
export async function writeOutput(services, request, options) {
  const {clipEncoder, fileSystem, workerPool} = services;
  const {project} = request;
  const {format, renderOutput} = planOutput(request);
  let result;
  let fileSize;

  async function writeFile(outputPath) {
    result = await renderOutput(workerPool, project, {
      ...request,
      ...options,
      clipEncoder,
      outputPath,
      writeBytes: (bytes) => fileSystem.appendBytes(outputPath, bytes),
    });
    fileSize = await fileSystem.getFileSize(outputPath);
    // A cancellation can arrive after the job's last worker request.
    throwIfCancelled(options.signal);
  }

  await assertFreeSpace(fileSystem, estimateFileSize(request));
  const outputPath = await writeOutputFile(
    fileSystem,
    {name: project.name, extension: format.extension},
    writeFile,
  );
  return {...result, outputPath, fileSize};
}
