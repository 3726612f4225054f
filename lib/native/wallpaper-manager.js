import NativeWallpaper from '../../specs/NativeWallpaper';

/** @type {import('../service-types').WallpaperManager} */
export const wallpaperManager = {
  openChooser: (path) => NativeWallpaper.openChooser(path),
};
