import {createElement, useImperativeHandle} from 'react';

import {createFakeClipEncoder} from '../../dev/services/fake-clip-encoder';
import {createFflateArchiver} from '../../scripts/services/fflate-archiver';
import {createMemoryFileSystem} from '../../scripts/services/memory-file-system';
import {createInProcessWorker} from './in-process-worker';
import {createMemoryProjectStore} from './project-store';
import {createFakeRenderer} from './renderer';

function createMemoryKeyValueStorage() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
  };
}

/**
 * Creates in-memory services. The calls that would leave the app are Jest mocks, and so is the
 * additional `drawFrame`, which receives the frames of every `PixelView`.
 * @param {Partial<import('../../lib/service-types').Services>} [overrides]
 * @returns {import('../../lib/service-types').Services & {drawFrame: jest.Mock}}
 */
export function createTestServices({
  fileSystem = createMemoryFileSystem(),
  ...overrides
} = {}) {
  const drawFrame = jest.fn();
  return {
    fileSystem,
    keyValueStorage: createMemoryKeyValueStorage(),
    archiver: createFflateArchiver(fileSystem),
    createWorker: createInProcessWorker,
    drawFrame,
    PixelView({ref}) {
      useImperativeHandle(ref, () => ({drawFrame}));
      return null;
    },
    clipEncoder: createFakeClipEncoder({
      fileSystem,
      failureCode: null,
      encodingDurationMs: 0,
    }),
    VideoPlayer: (props) =>
      createElement('View', {testID: 'video-player', ...props}),
    shareSheet: {shareFile: jest.fn(async () => true)},
    clipboard: {readText: jest.fn(async () => ''), writeText: jest.fn()},
    photoLibrary: {
      saveFile: jest.fn(async () => {}),
      openPermissionSettings: jest.fn(async () => {}),
    },
    photoPicker: {pickPhoto: jest.fn(async () => null)},
    wallpaperManager: {openChooser: jest.fn(async () => {})},
    fileImportSource: {
      pickFile: jest.fn(async () => null),
      subscribeToFiles: jest.fn(() => () => {}),
    },
    deviceCapabilities: {
      appVersion: '1.2.3',
      workerCount: 2,
      isWallpaperSupported: jest.fn(async () => true),
      setKeepAwake: jest.fn(),
      triggerHapticTick: jest.fn(),
    },
    SafeAreaProvider: ({children}) => children,
    ...overrides,
  };
}

/**
 * `createTestServices` for screen tests: with a fake renderer, and projects held in memory.
 * @param {Partial<import('../../lib/app-services').AppServices>} [overrides]
 */
export function createScreenServices(overrides) {
  const fileSystem = createMemoryFileSystem();
  return createTestServices({
    fileSystem,
    projectStore: createMemoryProjectStore(fileSystem),
    renderer: createFakeRenderer(),
    ...overrides,
  });
}
