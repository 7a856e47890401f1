import {
  drawArrowhead,
  drawBox,
  drawCheckMark,
  drawPath,
  drawRectangle,
  drawText,
} from '../../drawing';
import type { ColorName, Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';

const PAGE_TOP = 78;
const PAGE_HEIGHT = 84;
const PAGE_WIDTH = 58;
const PAGE_PITCH = 68;
const FIRST_PAGE_X = 14;
const SUMMARY_BAR_HEIGHTS = [14, 28, 20, 36];

type Section = 'cover' | 'notice' | 'summary' | 'flags' | 'log';

const SECTIONS: Section[] = ['cover', 'notice', 'summary', 'flags', 'log'];
const READERS: {
  name: string;
  question: string;
  sections: Section[];
  centerX: number;
  isAbove: boolean;
  color: ColorName;
}[] = [
  {
    name: 'everyone',
    question: 'how old is this?',
    sections: ['cover', 'notice'],
    centerX: 77,
    isAbove: true,
    color: 'line',
  },
  {
    name: 'product lead',
    question: 'what needs deciding?',
    sections: ['summary', 'log'],
    centerX: 247,
    isAbove: true,
    color: 'subject',
  },
  {
    name: 'QA',
    question: 'both paths tested?',
    sections: ['flags'],
    centerX: 120,
    isAbove: false,
    color: 'safe',
  },
  {
    name: 'operations',
    question: 'how do I stop it?',
    sections: ['flags'],
    centerX: 281,
    isAbove: false,
    color: 'failure',
  },
];

function getPageX(section: Section): number {
  return FIRST_PAGE_X + SECTIONS.indexOf(section) * PAGE_PITCH;
}

function drawPageContent(section: Section): Shape[] {
  const x = getPageX(section) + 9;
  const y = PAGE_TOP + 32;
  switch (section) {
    case 'cover':
      return [drawPath(`M ${x + 10} ${y + 40} v -38 h 24 l -6 9 l 6 9 h -24`, { strokeWidth: 2 })];
    case 'notice':
      return [
        drawPath(`M ${x + 20} ${y + 2} l 19 34 h -38 Z m 0 13 v 10 m 0 5 v 0.5`, {
          strokeWidth: 2,
        }),
      ];
    case 'summary':
      return SUMMARY_BAR_HEIGHTS.map((height, index) =>
        drawRectangle(
          { x: x + index * 11, y: y + 40 - height, width: 7, height },
          { fill: 'subject', cornerRadius: 1 },
        ),
      );
    case 'flags':
      return [
        drawPath(`M ${x} ${y + 2} h 40 m -40 7 h 26`, { stroke: 'muted', strokeWidth: 2 }),
        drawRectangle({ x, y: y + 18, width: 17, height: 22 }, { fill: 'safe', cornerRadius: 2 }),
        drawRectangle(
          { x: x + 23, y: y + 18, width: 17, height: 22 },
          { fill: 'failure', cornerRadius: 2 },
        ),
        drawCheckMark([x + 8.5, y + 29], 'background'),
        drawPath(`M ${x + 28.5} ${y + 26} a 5 5 0 1 0 6 0 m -3 -2.5 v 6`, { stroke: 'background' }),
      ];
    case 'log':
      return [2, 14, 26, 38].map((offset) =>
        drawPath(`M ${x} ${y + offset} h 2 m 8 0 h 30`, { stroke: 'subject', strokeWidth: 2.5 }),
      );
  }
}

function drawReader({
  name,
  question,
  sections,
  centerX,
  isAbove,
  color,
}: (typeof READERS)[number]): Shape[] {
  const nameY = isAbove ? 38 : 202;
  const startY = isAbove ? nameY + 10 : nameY - 10;
  const tipY = isAbove ? PAGE_TOP - 3 : PAGE_TOP + PAGE_HEIGHT + 3;
  const elbowY = isAbove ? 59 : 182;
  const routes = sections.flatMap((section) => {
    const pageCenterX = getPageX(section) + PAGE_WIDTH / 2;
    // The two readers of the flag pages each point at their own half of the page.
    const tipX = pageCenterX + (isAbove ? 0 : Math.sign(centerX - pageCenterX) * 11.5);
    return [
      drawPath(`M ${centerX} ${startY} V ${elbowY} H ${tipX} V ${tipY}`, { stroke: color }),
      drawArrowhead([tipX, elbowY], [tipX, tipY], color),
    ];
  });
  return [
    ...routes,
    drawBox(
      name,
      { x: centerX - 48, y: nameY - 10, width: 96, height: 20 },
      { fill: color, cornerRadius: 10, isBold: true },
    ),
    drawText(question, [centerX, isAbove ? 17 : 223], { anchor: 'middle', color }),
  ];
}

function drawDiagram(): Shape[] {
  const pages = SECTIONS.flatMap((section) => [
    drawRectangle(
      { x: getPageX(section), y: PAGE_TOP, width: PAGE_WIDTH, height: PAGE_HEIGHT },
      { fill: 'panel', stroke: 'line', strokeWidth: 1 },
    ),
    drawText(section, [getPageX(section) + PAGE_WIDTH / 2, PAGE_TOP + 15], { anchor: 'middle' }),
    ...drawPageContent(section),
  ]);
  return [...pages, ...READERS.flatMap(drawReader)];
}

const plate: PlateSource = {
  id: 110,
  title: 'Who reads what in a packet',
  body: [
    'Hardly anyone reads a packet from front to back. The PDF runs from a cover and the limitation notice through a summary to one section per flag and the decision log, and each reader wants a different slice. A product lead goes to the summary and the log. QA looks for the two branch tests, and operations for the kill-switch note. Say in your message which pages are whose, and what answer you need.',
    'Choose the scope for the occasion: the handful of flags in the next release will get read, where the whole register would get filed. Keep the notice in for anyone who might take the pages for live production data. A packet is fixed at the moment of export and cannot be recalled once shared, so read the notes for customer names and secrets first. When the recipient is a script, send JSON.',
  ].join('\n\n'),
  checks: [
    'Compare the packet’s rollouts with production just before sending it.',
    'Have operations locate one real switch from its note alone.',
    'Replace any copy attached to a runbook when its flags change.',
  ],
  altText:
    'The five sections of a packet, with arrows sending everyone to the cover and notice, the product lead to the summary and log, and QA and operations to the flag pages.',
  drawDiagram,
};

export default plate;
