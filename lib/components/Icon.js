import {memo} from 'react';

import {colors, ICON_STROKE_WIDTH, sizes} from '../theme';

/** Draws the Lucide component `icon` in a color of `colors`. */
function Icon({icon: LucideIcon, color = 'text', size = sizes.icon}) {
  return (
    <LucideIcon
      color={colors[color]}
      size={size}
      strokeWidth={ICON_STROKE_WIDTH}
    />
  );
}

export default memo(Icon);
