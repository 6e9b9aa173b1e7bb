import { Text } from 'react-native-svg';

import { usePalette } from '../../../../shared/context/PaletteContext';
import { MARKER_GAP, NODE_HEIGHT } from '../../utils/diagramLayout';
import { MARKER_FONT } from '../../utils/metrics';

const { fontFamily, fontSize, lineHeight } = MARKER_FONT;
const BASELINE_OFFSET = 9;

/** The names of the variables that point to `node`, stacked on its `markerSide`. */
export function PointerLabels({ node, layout }) {
  const { colors } = usePalette();
  const { x, y } = layout.getCenter(node);
  const height = node.pointers.length * lineHeight;
  const { left, top, textAnchor } = {
    top: { left: x, top: y - NODE_HEIGHT / 2 - MARKER_GAP - height, textAnchor: 'middle' },
    bottom: { left: x, top: y + NODE_HEIGHT / 2 + MARKER_GAP, textAnchor: 'middle' },
    right: {
      left: x + layout.nodeWidth / 2 + MARKER_GAP,
      top: y - height / 2,
      textAnchor: 'start',
    },
  }[node.markerSide];

  return node.pointers.map(({ name, hasMoved }, index) => (
    <Text
      key={name}
      x={left}
      y={top + index * lineHeight + BASELINE_OFFSET}
      textAnchor={textAnchor}
      fontFamily={fontFamily}
      fontSize={fontSize}
      fill={hasMoved ? colors.warning : colors.success}
    >
      {name}
    </Text>
  ));
}
