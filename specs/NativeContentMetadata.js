// @flow
import type {TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

/**
 * Reads the file name and size behind an Android `content:` URI, which is often an opaque id.
 * Either is absent if the provider omits it. The module is `null` on iOS.
 */
export interface Spec extends TurboModule {
  getMetadata(uri: string): Promise<{name?: string, size?: number}>;
}

export default (TurboModuleRegistry.get<Spec>('NativeContentMetadata'): ?Spec);
