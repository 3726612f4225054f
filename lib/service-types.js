/**
 * The services that an entry point passes to `App`. Each is as thin as the device call that it
 * wraps. A `path` is always an absolute file system path, never a URI.
 *
 * @typedef {object} Services
 * @property {FileSystem} fileSystem
 * @property {KeyValueStorage} keyValueStorage
 * @property {Archiver} archiver
 * @property {() => WorkerHandle} createWorker
 * @property {React.ComponentType<PixelViewProps>} PixelView
 * @property {import('./exporter/clip-encoder').ClipEncoder} clipEncoder
 * @property {React.ComponentType<VideoPlayerProps>} VideoPlayer
 * @property {ShareSheet} shareSheet
 * @property {Clipboard} clipboard
 * @property {PhotoLibrary} photoLibrary
 * @property {PhotoPicker} photoPicker
 * @property {WallpaperManager} wallpaperManager
 * @property {FileImportSource} fileImportSource
 * @property {DeviceCapabilities} deviceCapabilities
 * @property {React.ComponentType} SafeAreaProvider Supplies the insets of the system bars.
 */

/**
 * Rejections carry the platform's own codes; a full disk is identified by `getFreeSpace`.
 * @typedef {object} FileSystem
 * @property {string} documentsDirectory
 * @property {string} cachesDirectory
 * @property {(path: string) => Promise<void>} makeDirectory Creates missing parents too, accepts
 *   an existing directory, and excludes it from cloud backup.
 * @property {(path: string) => Promise<DirectoryEntry[]>} listDirectory
 * @property {(path: string) => Promise<boolean>} hasPath
 * @property {(path: string) => Promise<number>} getFileSize
 * @property {(path: string) => Promise<number>} getModifiedAt Milliseconds since the epoch. A move
 *   does not change it.
 * @property {(path: string, range?: {position?: number, length?: number}) => Promise<Uint8Array>}
 *   readBytes Reads the whole file by default, and stops at its end.
 * @property {(path: string) => Promise<string>} readText UTF-8.
 * @property {(path: string, text: string) => Promise<void>} writeText Not atomic.
 * @property {(path: string, bytes: Uint8Array) => Promise<void>} writeBytes Not atomic.
 * @property {(path: string, bytes: Uint8Array) => Promise<void>} appendBytes Creates a missing file.
 * @property {(sourcePath: string, destinationPath: string) => Promise<void>} moveFile Rejects on
 *   iOS if `destinationPath` exists.
 * @property {(sourcePath: string, destinationPath: string) => Promise<void>} copyFile Rejects on
 *   iOS if `destinationPath` exists.
 * @property {(path: string) => Promise<void>} deletePath Recursive; accepts a missing path.
 * @property {() => Promise<number>} getFreeSpace Resolves with a byte count.
 * @property {(path: string) => string} getFileUri Returns the `uri` of an `Image` source.
 */

/**
 * @typedef {object} DirectoryEntry
 * @property {string} name
 * @property {string} path
 * @property {number} size The file size in bytes.
 * @property {number} modifiedAt Milliseconds since the epoch.
 * @property {boolean} isDirectory
 */

/**
 * @typedef {object} KeyValueStorage
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 */

/**
 * @typedef {object} Archiver
 * @property {(sourceDirectory: string, archivePath: string) => Promise<void>} zipDirectory Entry
 *   paths are relative to `sourceDirectory`.
 * @property {(archivePath: string) => Promise<ArchiveEntry[]>} listEntries Rejects if the file is
 *   not a zip archive.
 * @property {(archivePath: string, outputDirectory: string, entryPaths: string[]) =>
 *   Promise<void>} extractEntries Writes each entry to `outputDirectory/entryPath`.
 */

/**
 * @typedef {object} ArchiveEntry
 * @property {string} path Relative to the archive's root.
 * @property {number} size Unpacked size in bytes, as the archive declares it.
 * @property {boolean} isDirectory
 */

/**
 * A background thread that answers each request with `handleRequest(request)`, in order.
 * @typedef {object} WorkerHandle
 * @property {(request: object) => Promise<object>} sendRequest Both messages are copied.
 * @property {() => void} terminate
 */

/**
 * An image in RGBA order with straight alpha. `pixels` spans its whole buffer.
 * @typedef {{width: number, height: number, pixels: Uint8ClampedArray}} Frame
 */

/**
 * Cross-fades to `frame` over `blendMs`, which defaults to 0. `null` clears the view.
 * @typedef {(frame: Frame | null, blendMs?: number) => void} DrawFrame
 */

/**
 * The view is transparent until the first `drawFrame`, and scales each frame smoothly to cover its
 * bounds.
 * @typedef {object} PixelViewProps
 * @property {React.Ref<{drawFrame: DrawFrame}>} ref
 * @property {object} style
 */

/**
 * Encodes one H.264 file at a time. A call rejects with `ENCODER_INTERRUPTED` if the system
 * reclaimed the encoder, as it can when the app goes to the background.
 * @typedef {object} Mp4Encoder
 * @property {(options: {outputPath: string, width: number, height: number, fps: number}) =>
 *   Promise<void>} startEncoding `width` and `height` are even.
 * @property {(frame: Frame) => Promise<void>} appendFrame Resolves when the next frame may follow.
 * @property {() => Promise<void>} finishEncoding
 * @property {() => Promise<void>} cancelEncoding Accepted in any state.
 */

/**
 * Plays an MP4 file in a silent loop, scaled to fit.
 * @typedef {object} VideoPlayerProps
 * @property {string} path
 * @property {number} [startTimeSec] Read once, when the player mounts.
 * @property {boolean} isPaused
 * @property {(timeSec: number) => void} [onProgress]
 * @property {() => void} onError
 * @property {object} style
 */

/** @typedef {{path: string, mimeType: string}} OutputFile A file in `cachesDirectory`. */

/**
 * @typedef {object} ShareSheet
 * @property {(file: OutputFile) => Promise<boolean>} shareFile Resolves with `true` if the user
 *   chose a target, and with `false` if the user dismissed the sheet.
 */

/**
 * @typedef {object} Clipboard
 * @property {() => Promise<string>} readText The system asks or notifies the user, so call it only
 *   on a tap.
 * @property {(text: string) => void} writeText
 */

/**
 * @typedef {object} PhotoLibrary
 * @property {(file: OutputFile) => Promise<void>} saveFile Rejects with `PERMISSION_DENIED`.
 * @property {() => Promise<void>} openPermissionSettings
 */

/**
 * @typedef {object} PhotoPicker
 * @property {() => Promise<Frame | null>} pickPhoto Opens the system's picker, which needs no
 *   permission. Resolves with a downscaled image, or `null` if the user cancels. Leaves no file.
 */

/**
 * @typedef {object} WallpaperManager
 * @property {(path: string) => Promise<void>} openChooser `path` is a PNG in `cachesDirectory`.
 */

/**
 * A private copy of a received file, in `cachesDirectory`. The receiver deletes it.
 * @typedef {object} IncomingFile
 * @property {string} path
 * @property {string} name The sender's file name, for display only. Can lack an extension.
 */

/**
 * @typedef {object} FileImportSource
 * @property {() => Promise<IncomingFile | null>} pickFile `null` if the user cancels.
 * @property {(listeners: {onFile: (file: IncomingFile) => void, onError: (error: Error) => void})
 *   => () => void} subscribeToFiles Reports files that other apps open with this one, including
 *   the file that launched it. Returns the function that unsubscribes.
 */

/**
 * @typedef {object} DeviceCapabilities
 * @property {string} appVersion
 * @property {number} workerCount Size of the worker pool, at least 2.
 * @property {() => Promise<boolean>} isWallpaperSupported
 * @property {(isEnabled: boolean) => void} setKeepAwake
 * @property {() => void} triggerHapticTick
 */
