// @flow
import type {TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

/** Android's wallpaper chooser. The module is `null` on iOS, which has no wallpaper API. */
export interface Spec extends TurboModule {
  isSupported(): Promise<boolean>;
  /** `imagePath` is a PNG in the caches directory. Resolves once the chooser is launched. */
  openChooser(imagePath: string): Promise<void>;
}

export default (TurboModuleRegistry.get<Spec>('NativeWallpaper'): ?Spec);
