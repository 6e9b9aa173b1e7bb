import { memo } from 'react';
import { Circle, Rect, Text } from 'react-native-svg';

import { STATUS_COLORS } from './statusColors';
import { usePalette } from '../../../../shared/context/PaletteContext';
import { TYPOGRAPHY } from '../../../../shared/styles';
import { NODE_HEIGHT } from '../../utils/diagramLayout';

const BASELINE_OFFSET = 4.2;
const DASH_PATTERN = [3, 3];
const RING_RADIUS = NODE_HEIGHT / 2 - 3.5;

/** A node centered on `x` and `y`, in the colors of `status`. `isTerminal` adds a ring. */
export const DiagramNode = memo(function DiagramNode({
  x,
  y,
  width,
  cornerRadius,
  label,
  status,
  isTerminal,
}) {
  const { colors } = usePalette();
  const { fill, border, text } = STATUS_COLORS[status];

  return (
    <>
      <Rect
        x={x - width / 2}
        y={y - NODE_HEIGHT / 2}
        width={width}
        height={NODE_HEIGHT}
        rx={cornerRadius}
        fill={colors[fill]}
        stroke={status === 'unchanged' ? colors.tokenBorder : colors[border]}
        strokeWidth={1.5}
        strokeDasharray={status === 'empty' ? DASH_PATTERN : undefined}
      />
      {isTerminal && <Circle cx={x} cy={y} r={RING_RADIUS} fill="none" stroke={colors[text]} />}
      <Text
        x={x}
        y={y + BASELINE_OFFSET}
        textAnchor="middle"
        fontFamily={TYPOGRAPHY.codeSmall.fontFamily}
        fontSize={TYPOGRAPHY.codeSmall.fontSize}
        fill={colors[text]}
      >
        {label}
      </Text>
    </>
  );
});
