import { drawCircle, drawCrossMark, drawRectangle, drawText } from '../../drawing';
import type { ColorName, Point, Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';
import { SEARCH_FLAGS, drawLink, getDepth, getPrerequisites } from '../../searchFlagGraph';
import type { FlagNode } from '../../searchFlagGraph';

const NODE_RADIUS = 7;
const LEVEL_HEIGHT = 38;
const BASE_Y = 181;
const TOP_DEPTH = Math.max(...SEARCH_FLAGS.map(getDepth));
const STEP_CENTERS_X = [41, 106, 171, 236];
const INVALID_ORDER_X = 312;

function getCenter(flag: FlagNode, centerX: number): Point {
  return [centerX + flag.lane * 15, BASE_Y - getDepth(flag) * LEVEL_HEIGHT];
}

function drawLinks(flag: FlagNode, centerX: number, stroke: ColorName): Shape[] {
  return getPrerequisites(flag).map((prerequisite) =>
    drawLink(getCenter(flag, centerX), getCenter(prerequisite, centerX), NODE_RADIUS + 2.5, {
      stroke,
      strokeWidth: 1.1,
    }),
  );
}

function drawRemovalStep(centerX: number, stepIndex: number): Shape[] {
  const removalDepth = TOP_DEPTH - stepIndex;
  const flagShapes = SEARCH_FLAGS.flatMap((flag) => {
    const center = getCenter(flag, centerX);
    if (getDepth(flag) > removalDepth) {
      return [
        drawCircle(center, NODE_RADIUS, { stroke: 'muted', strokeWidth: 0.75, isDashed: true }),
      ];
    }
    const color = getDepth(flag) === removalDepth ? 'subject' : 'line';
    return [...drawLinks(flag, centerX, color), drawCircle(center, NODE_RADIUS, { fill: color })];
  });
  const removedNames = SEARCH_FLAGS.filter((flag) => getDepth(flag) === removalDepth).map(
    ({ name }) => name,
  );
  return [
    drawRectangle(
      { x: centerX - 29, y: 31, width: 58, height: 198 },
      { fill: 'panel', cornerRadius: 8 },
    ),
    drawText(`step ${stepIndex + 1}`, [centerX, 43], { anchor: 'middle', color: 'muted' }),
    ...flagShapes,
    drawText(removedNames.join('\n'), [centerX, 211], { anchor: 'middle', color: 'subject' }),
  ];
}

function drawInvalidOrder(): Shape[] {
  return SEARCH_FLAGS.flatMap((flag) => {
    const center = getCenter(flag, INVALID_ORDER_X);
    if (getDepth(flag) === 0) return [drawCrossMark(center)];
    return [
      ...drawLinks(flag, INVALID_ORDER_X, 'failure'),
      drawCircle(center, NODE_RADIUS, { stroke: 'failure' }),
    ];
  });
}

function drawDiagram(): Shape[] {
  return [
    drawText('remove what nothing requires', [138, 19], {
      anchor: 'middle',
      color: 'safe',
      isBold: true,
    }),
    ...STEP_CENTERS_X.flatMap(drawRemovalStep),
    drawRectangle(
      { x: 276, y: 11, width: 72, height: 218 },
      { fill: 'failure', fillOpacity: 0.12, cornerRadius: 8 },
    ),
    drawText('schema\nfirst', [INVALID_ORDER_X, 28], {
      anchor: 'middle',
      color: 'failure',
      isBold: true,
    }),
    ...drawInvalidOrder(),
    drawText(`${SEARCH_FLAGS.length - 1} left\nblocked`, [INVALID_ORDER_X, 211], {
      anchor: 'middle',
      color: 'failure',
    }),
  ];
}

const plate: PlateSource = {
  id: 46,
  title: 'Remove dependents first',
  body: [
    'Withdrawing linked features runs their launch backwards. Start with a flag that no other flag requires, remove it, and look again. For this search project that means page, then ranking and filters, then index and api, with schema last. Every intermediate state is one that already worked on the way up.',
    'Age tempts people to begin at the wrong end, because the foundation is the oldest flag and often has the highest stale score. Delete its definition while rules still refer to it and many evaluators treat the prerequisite as failed, switching off the five flags above. There is one sound shortcut. If the foundation is staying on for good, make its code unconditional and take it out of its dependents’ rules; after that it can go early. Before you record a cleanup, FlagDocket names the active flags that still require the one being removed.',
  ].join('\n\n'),
  checks: [
    'Search the live rules of every environment for the key you are removing.',
    'Evaluate a flag with a missing prerequisite in a test project.',
    'Watch the remaining flags’ on rates after each step.',
  ],
  altText:
    'Four frames dismantle a six-flag graph from its top dependent down to schema, beside a fifth in which removing schema first leaves five flags blocked.',
  drawDiagram,
};

export default plate;
