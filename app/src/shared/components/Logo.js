import { memo } from 'react';
import { Path, Rect, Svg } from 'react-native-svg';

import { usePalette } from '../context/PaletteContext';

/** Refill's mark, `size` dp square. */
export const Logo = memo(function Logo({ size }) {
  const { colors } = usePalette();

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={16} fill={colors.oceanDeep} />
      <Path d="M14 28h30v10a13 13 0 0 1-13 13h-4a13 13 0 0 1-13-13z" fill={colors.logoCup} />
      <Path
        d="M44 31h3a5.5 5.5 0 0 1 0 11h-5"
        fill="none"
        stroke={colors.logoCup}
        strokeWidth={3.5}
      />
      <Rect x={22} y={40} width={14} height={3.5} rx={1.7} fill={colors.oceanDeep} />
      <Path
        d="M25 12l-5 5 5 5M33 12l5 5-5 5"
        fill="none"
        stroke={colors.logoSteam}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});
