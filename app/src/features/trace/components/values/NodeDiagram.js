import { useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { DiagramNode } from './DiagramNode';
import { PointerLabels } from './PointerLabels';
import { ValueFrame } from './ValueFrame';
import { AppText } from '../../../../shared/components';
import { usePalette } from '../../../../shared/context/PaletteContext';
import { getDiagramLayout } from '../../utils/diagramLayout';
import { describeDiagram, getDiagramState, getVacantNodes } from '../../utils/diagramState';
import { getEdgePath } from '../../utils/edgePath';
import { getMarkerNames } from '../../utils/markers';

/** Every list, tree, trie or graph node in reach, drawn once, with the variables that point to it. */
export function NodeDiagram({ slot, state, previousState, width, fontScale }) {
  const { colors } = usePalette();
  const layout = useMemo(() => getDiagramLayout(slot, width), [slot, width]);
  const diagram = getDiagramState(slot, state, previousState);
  const nullNames = getMarkerNames(state.markers, null);
  const previousNullNames = getMarkerNames(previousState.markers, null);
  const hasNewNull = nullNames.some((name) => !previousNullNames.includes(name));
  const nullText = nullNames.length > 0 ? `${nullNames.join(', ')} = null` : '';

  return (
    <ValueFrame
      name={slot.name}
      note={getLegend(diagram)}
      description={[describeDiagram(diagram), nullText].filter(Boolean).join('; ') || 'none'}
      headerEnd={
        <AppText variant="codeSmall" color={hasNewNull ? 'warning' : 'success'}>
          {nullText}
        </AppText>
      }
    >
      {/* It scrolls at a font scale that makes it wider than the panel. */}
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        style={{ width }}
        contentContainerStyle={styles.content}
      >
        <Svg
          width={layout.width * fontScale}
          height={layout.height * fontScale}
          viewBox={`0 0 ${layout.width} ${layout.height}`}
        >
          {diagram.edges.map((edge) => (
            <Path
              key={edge.key}
              d={getEdgePath(edge, diagram, layout)}
              fill="none"
              stroke={edge.isNew ? colors.warningBorder : colors.textMuted}
              strokeWidth={edge.isNew ? 2.25 : 1.25}
              strokeOpacity={edge.isBackLink && !edge.isNew ? 0.5 : 1}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ))}
          {[...getVacantNodes(diagram, layout), ...diagram.nodes].map((node) => (
            <DiagramNode
              key={node.id}
              {...layout.getCenter(node)}
              width={layout.nodeWidth}
              cornerRadius={layout.cornerRadius}
              label={node.label}
              status={node.status}
              isTerminal={node.isTerminal}
            />
          ))}
          {diagram.nodes.map((node) => (
            <PointerLabels key={node.id} node={node} layout={layout} />
          ))}
        </Svg>
      </ScrollView>
    </ValueFrame>
  );
}

function getLegend({ nodes, edges }) {
  if (nodes.length === 0) return 'none yet';
  if (nodes.some((node) => node.isTerminal)) return 'ring: word end';
  if (edges.some((edge) => edge.isBackLink)) return 'faint arrow: prev';
  return undefined;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
