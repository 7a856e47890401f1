import {
  drawArrow,
  drawArrowhead,
  drawCheckMark,
  drawCircle,
  drawPath,
  drawRectangle,
  drawText,
} from '../../drawing';
import type { Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';

const MAIN_Y = 112;
const DRAFT_Y = 172;
const START_X = 44;
const WEEK_WIDTH = 68;
const WEEKLY_EXPOSURE_PERCENTS = [5, 25, 50, 100];
const REBASE_WEEKS = [1, 2, 3];

function getWeekX(week: number): number {
  return START_X + week * WEEK_WIDTH;
}

function drawExposure(percent: number, week: number): Shape[] {
  const height = percent * 0.48;
  const x = getWeekX(week);
  return [
    drawRectangle(
      { x: x + 1, y: 78 - height, width: WEEK_WIDTH - 2, height },
      { fill: 'muted', fillOpacity: 0.5, cornerRadius: 0 },
    ),
    drawText(`${percent}%`, [x + WEEK_WIDTH / 2, 69 - height], {
      color: 'muted',
      anchor: 'middle',
    }),
  ];
}

function drawRebase(week: number): Shape[] {
  const x = getWeekX(week);
  return [
    drawCircle([x, MAIN_Y], 4, { fill: 'background', stroke: 'line' }),
    drawArrow(
      [
        [x, MAIN_Y + 8],
        [x, DRAFT_Y - 13],
      ],
      { stroke: 'muted', strokeWidth: 1, isDashed: true },
    ),
    drawCircle([x, DRAFT_Y], 10, { fill: 'background', stroke: 'safe' }),
    drawCheckMark([x, DRAFT_Y]),
    drawText(`week ${week}`, [x, DRAFT_Y + 21], { color: 'muted', anchor: 'middle' }),
  ];
}

function drawDiagram(): Shape[] {
  const mergeX = getWeekX(WEEKLY_EXPOSURE_PERCENTS.length);
  const draftBranch = [
    `M ${START_X} ${MAIN_Y} v 30 q 0 30 30 30`,
    `H ${mergeX - 30} q 30 0 30 -30 v -16`,
  ];
  return [
    drawText('exposure (example)', [16, 21], { color: 'muted' }),
    ...WEEKLY_EXPOSURE_PERCENTS.flatMap(drawExposure),
    drawPath(`M 14 ${MAIN_Y} H 344`, { strokeWidth: 2.5 }),
    drawPath(`M ${START_X} ${MAIN_Y} H ${mergeX}`, { stroke: 'subject', strokeWidth: 3 }),
    drawPath(draftBranch.join(' '), { stroke: 'safe', strokeWidth: 2.5 }),
    drawArrowhead([mergeX, DRAFT_Y], [mergeX, MAIN_Y + 11], 'safe'),
    ...REBASE_WEEKS.flatMap(drawRebase),
    drawCircle([START_X, MAIN_Y], 8, { fill: 'subject' }),
    drawCircle([mergeX, MAIN_Y], 8, { fill: 'safe' }),
    drawText('add flag', [START_X, 93], { color: 'subject', isBold: true, anchor: 'middle' }),
    drawText('main branch', [180, 96], { anchor: 'middle' }),
    drawText('remove', [mergeX, 93], { color: 'safe', isBold: true, anchor: 'middle' }),
    drawText('rebase', [146, 140], { color: 'muted', anchor: 'middle' }),
    drawText('removal drafted on day one, kept passing', [180, 218], {
      color: 'safe',
      anchor: 'middle',
    }),
  ];
}

const plate: PlateSource = {
  id: 89,
  title: 'Prepare the removal with the flag',
  body: [
    'Nobody will understand a flag’s footprint better than its author does on the day it is added. That is the cheapest time to write the change that takes it out. Open the two together, and leave the second as a draft linked from the flag’s record.',
    'Writing the removal also reviews the design. If it touches fourteen files, the check is too scattered, and there is still time to gather it into one place. On the sample schedule, the draft is rebased and tested each week while exposure climbs, then merged after seven days at 100%. A draft can go out of date unnoticed: a check added later in another file causes no conflict and survives the merge. Have the draft delete the key’s constant, so that any such newcomer breaks the build. If the feature is rejected, redraft it to keep the off path.',
  ].join('\n\n'),
  checks: [
    'Follow the link from the flag’s record to an open removal change.',
    'Look at when that change last passed its tests.',
    'Block its merge until the final stage has held for the agreed time.',
  ],
  altText:
    'A removal branch starts at the commit that adds a flag, is rebased and tested weekly as exposure rises, and merges back in week 4.',
  drawDiagram,
};

export default plate;
