import {View} from 'react-native';

import {ICON_STROKE_WIDTH} from '../theme';

/**
 * Adapts a Lucide component to the render function that Paper takes as an icon.
 * @param {React.ComponentType} LucideIcon
 * @param {number} size
 * @param {number} [padding]
 * @returns {(props: {color: string}) => React.ReactNode}
 */
export function createIconRenderer(LucideIcon, size, padding = 0) {
  return function renderIcon({color}) {
    return (
      <View collapsable={false} style={{padding}}>
        <LucideIcon color={color} size={size} strokeWidth={ICON_STROKE_WIDTH} />
      </View>
    );
  };
}
