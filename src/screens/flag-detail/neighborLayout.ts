import { FLAG_DETAIL_TEXT } from '../../constants/flagDetailText';
import type { FlagLinks, LinkRelation } from '../../domain/dependencyGraph';
import { shortenInMiddle } from '../../utils/format';

export const NODE_HEIGHT = 34;
export const NODE_FONT_SIZE = 11;
const CHARACTER_WIDTH = NODE_FONT_SIZE * 0.6;
const NODE_PADDING = 8;
const COLUMN_GAP = 8;
const ROW_GAP = 34;
const MAX_NODES_PER_ROW = 3;

export interface DiagramNode {
  label: string;
  /** `null` for the flag itself. */
  relation: LinkRelation | null;
  centerX: number;
  top: number;
  width: number;
}

export interface NeighborLayout {
  centerNode: DiagramNode;
  neighborNodes: DiagramNode[];
  height: number;
}

type UnpositionedNode = Pick<DiagramNode, 'label' | 'relation'>;

/** Lists up to `maxCount` nodes. If the links do not fit, the last node counts the rest. */
function listNodes(links: FlagLinks, relation: LinkRelation, maxCount: number): UnpositionedNode[] {
  const keys = links[relation].map(({ flag }) => flag.key);
  const labels =
    keys.length <= maxCount
      ? keys
      : [
          ...keys.slice(0, maxCount - 1),
          FLAG_DETAIL_TEXT.formatMoreNeighbors(keys.length - maxCount + 1),
        ];
  return labels.map((label) => ({ label, relation }));
}

function positionRow(nodes: UnpositionedNode[], top: number, diagramWidth: number): DiagramNode[] {
  const columnWidth = (diagramWidth + COLUMN_GAP) / nodes.length;
  const maxLabelLength = Math.floor(
    (columnWidth - COLUMN_GAP - 2 * NODE_PADDING) / CHARACTER_WIDTH,
  );
  return nodes.map(({ label, relation }, index) => {
    const shortLabel = shortenInMiddle(label, maxLabelLength);
    const centerX = (index + 0.5) * columnWidth - COLUMN_GAP / 2;
    const width = shortLabel.length * CHARACTER_WIDTH + 2 * NODE_PADDING;
    return { label: shortLabel, relation, centerX, top, width };
  });
}

/** Dependents go above the flag; its prerequisites and conflicts share the row below. */
export function layOutNeighbors(
  flagKey: string,
  links: FlagLinks,
  diagramWidth: number,
): NeighborLayout {
  const upperNodes = listNodes(links, 'requiredBy', MAX_NODES_PER_ROW);
  const requiredNodes = listNodes(
    links,
    'requires',
    MAX_NODES_PER_ROW - Math.min(links.conflicts.length, 1),
  );
  const lowerNodes = [
    ...requiredNodes,
    ...listNodes(links, 'conflicts', MAX_NODES_PER_ROW - requiredNodes.length),
  ];

  const rowHeight = NODE_HEIGHT + ROW_GAP;
  const centerTop = upperNodes.length > 0 ? rowHeight : 0;
  const [centerNode] = positionRow(
    [{ label: flagKey, relation: null }],
    centerTop,
    diagramWidth,
  ) as [DiagramNode];
  return {
    centerNode,
    neighborNodes: [
      ...positionRow(upperNodes, 0, diagramWidth),
      ...positionRow(lowerNodes, centerTop + rowHeight, diagramWidth),
    ],
    height: centerTop + NODE_HEIGHT + (lowerNodes.length > 0 ? rowHeight : 0),
  };
}
