import type { ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';

import { SectionCard } from '../../components/common/SectionCard';
import { FLAG_DETAIL_TEXT } from '../../constants/flagDetailText';
import { LINK_RELATION_LABELS } from '../../constants/labels';
import { LINK_RELATIONS } from '../../domain/dependencyGraph';
import type { FlagLinks } from '../../domain/dependencyGraph';
import type { Flag } from '../../domain/records';
import { TYPEFACES } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { NODE_FONT_SIZE, NODE_HEIGHT, layOutNeighbors } from './neighborLayout';
import type { DiagramNode } from './neighborLayout';

/** The screen margins and the card's padding. */
const HORIZONTAL_INSET = 62;
const MAX_DIAGRAM_WIDTH = 640;
const ARROWHEAD_LENGTH = 8;

/** How far apart, relative to its neighbours' spread, the edges meet the flag's own node. */
const EDGE_SPREAD = 0.12;

function DiagramEdge({
  centerNode,
  node,
}: {
  centerNode: DiagramNode;
  node: DiagramNode;
}): ReactNode {
  const { colors } = useAppTheme();
  const isConflict = node.relation === 'conflicts';
  const anchor = {
    ...centerNode,
    centerX: centerNode.centerX + (node.centerX - centerNode.centerX) * EDGE_SPREAD,
  };
  const [upper, lower] = node.top < centerNode.top ? [node, anchor] : [anchor, node];
  const startY = upper.top + NODE_HEIGHT;
  const endY = lower.top - (isConflict ? 0 : ARROWHEAD_LENGTH);
  const curve = `M${upper.centerX} ${startY} C${upper.centerX} ${endY} ${lower.centerX} ${startY} ${lower.centerX} ${endY}`;
  if (isConflict)
    return (
      <Path
        d={curve}
        fill="none"
        stroke={colors.error}
        strokeWidth={1.5}
        strokeDasharray={[4, 4]}
      />
    );
  return (
    <G>
      <Path d={curve} fill="none" stroke={colors.primary} strokeWidth={1.5} />
      <Path
        d={`M${lower.centerX} ${lower.top} l-4.5 -${ARROWHEAD_LENGTH} h9 Z`}
        fill={colors.primary}
      />
    </G>
  );
}

function DiagramBox({ node }: { node: DiagramNode }): ReactNode {
  const { colors } = useAppTheme();
  const isCenter = node.relation === null;
  const outlineColor = node.relation === 'conflicts' ? colors.error : colors.outline;
  return (
    <G>
      <Rect
        x={node.centerX - node.width / 2 + 0.5}
        y={node.top + 0.5}
        width={node.width - 1}
        height={NODE_HEIGHT - 1}
        rx={9}
        fill={isCenter ? colors.primary : colors.background}
        stroke={isCenter ? colors.primary : outlineColor}
      />
      <Text
        x={node.centerX}
        y={node.top + NODE_HEIGHT / 2 + NODE_FONT_SIZE * 0.36}
        textAnchor="middle"
        fontFamily={TYPEFACES.mono}
        fontSize={NODE_FONT_SIZE}
        fill={isCenter ? colors.onPrimary : colors.text}
      >
        {node.label}
      </Text>
    </G>
  );
}

/** An arrow points at the flag that is required. A dashed line marks a conflict. */
export function NeighborDiagram({ flag, links }: { flag: Flag; links: FlagLinks }): ReactNode {
  const width = Math.min(useWindowDimensions().width - HORIZONTAL_INSET, MAX_DIAGRAM_WIDTH);
  const { centerNode, neighborNodes, height } = layOutNeighbors(flag.key, links, width);
  const counts = LINK_RELATIONS.map(
    (relation) => `${LINK_RELATION_LABELS[relation]} ${links[relation].length}`,
  );
  return (
    <SectionCard style={styles.card}>
      <View accessible role="img" aria-label={FLAG_DETAIL_TEXT.formatDiagram(counts)}>
        <Svg width={width} height={height}>
          {neighborNodes.map((node, index) => (
            <G key={index}>
              <DiagramEdge centerNode={centerNode} node={node} />
              <DiagramBox node={node} />
            </G>
          ))}
          <DiagramBox node={centerNode} />
        </Svg>
      </View>
    </SectionCard>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center' } });
