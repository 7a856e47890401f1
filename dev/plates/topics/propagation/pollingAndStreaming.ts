import { drawArrow, drawCircle, drawLine, drawRectangle, drawText } from '../../drawing';
import type { ColorName, Shape } from '../../drawing';
import type { PlateSource } from '../../plateSource';

const POLL_INTERVAL_SECONDS = 30;
const CHANGE_SECONDS = 38;
const POLL_SECONDS = [0, 1, 2].map((index) => index * POLL_INTERVAL_SECONDS);
const POLLING_LIFELINES = { clientX: 70, serverX: 166 };
const STREAMING_LIFELINES = { clientX: 222, serverX: 318 };
/** Vertical drop of one message, exaggerated so that its direction is visible. */
const MESSAGE_DROP = 6;
const LIFELINE_BOTTOM = 210;

type Lifelines = typeof POLLING_LIFELINES;

function getTimeY(seconds: number): number {
  return 66 + seconds * 2.05;
}

function drawLifelines(heading: string, { clientX, serverX }: Lifelines, updateY: number): Shape[] {
  const changeY = getTimeY(CHANGE_SECONDS);
  return [
    drawText(heading, [(clientX + serverX) / 2, 19], {
      anchor: 'middle',
      isBold: true,
      fontSize: 13,
    }),
    drawText('client', [clientX, 40], { anchor: 'middle', color: 'muted' }),
    drawText('server', [serverX, 40], { anchor: 'middle', color: 'muted' }),
    drawLine(
      [
        [clientX, 50],
        [clientX, changeY],
      ],
      { stroke: 'muted' },
    ),
    drawLine(
      [
        [serverX, 50],
        [serverX, changeY],
      ],
      { stroke: 'muted' },
    ),
    drawLine(
      [
        [serverX, changeY],
        [serverX, LIFELINE_BOTTOM],
      ],
      { stroke: 'subject', strokeWidth: 3 },
    ),
    drawLine(
      [
        [clientX, updateY],
        [clientX, LIFELINE_BOTTOM],
      ],
      { stroke: 'subject', strokeWidth: 3 },
    ),
    drawRectangle(
      { x: clientX - 3.5, y: changeY, width: 7, height: updateY - changeY },
      { fill: 'failure', cornerRadius: 1 },
    ),
    drawCircle([serverX, changeY], 5, { fill: 'subject' }),
  ];
}

function drawRequest({ clientX, serverX }: Lifelines, y: number): Shape {
  return drawArrow(
    [
      [clientX + 5, y - MESSAGE_DROP],
      [serverX - 4, y - 1],
    ],
    { strokeWidth: 1 },
  );
}

function drawResponse({ clientX, serverX }: Lifelines, y: number, stroke: ColorName): Shape {
  return drawArrow(
    [
      [serverX - 4, y + 1],
      [clientX + 6, y + MESSAGE_DROP],
    ],
    { stroke },
  );
}

function drawDiagram(): Shape[] {
  const changeY = getTimeY(CHANGE_SECONDS);
  const updateSeconds = Math.ceil(CHANGE_SECONDS / POLL_INTERVAL_SECONDS) * POLL_INTERVAL_SECONDS;
  const pollShapes = POLL_SECONDS.flatMap((seconds) => [
    drawText(`${seconds} s`, [14, getTimeY(seconds)], { color: 'muted' }),
    drawRequest(POLLING_LIFELINES, getTimeY(seconds)),
    drawResponse(
      POLLING_LIFELINES,
      getTimeY(seconds),
      seconds > CHANGE_SECONDS ? 'subject' : 'muted',
    ),
  ]);
  return [
    drawLine(
      [
        [62, changeY],
        [166, changeY],
      ],
      { stroke: 'subject', strokeWidth: 0.75, isDashed: true },
    ),
    ...drawLifelines('polling', POLLING_LIFELINES, getTimeY(updateSeconds) + MESSAGE_DROP),
    ...drawLifelines('streaming', STREAMING_LIFELINES, changeY + MESSAGE_DROP),
    ...pollShapes,
    drawText('change', [14, changeY], { color: 'subject' }),
    drawText('no change', [118, 97], { anchor: 'middle', color: 'muted' }),
    drawRequest(STREAMING_LIFELINES, getTimeY(0)),
    drawResponse(STREAMING_LIFELINES, getTimeY(0), 'muted'),
    drawText('connection\nheld open', [270, 103], { anchor: 'middle', color: 'muted' }),
    drawResponse(STREAMING_LIFELINES, changeY, 'subject'),
    drawText('pushed', [270, 162], { anchor: 'middle', color: 'subject' }),
    drawText('waiting', [80, 164], { color: 'failure' }),
    drawText(`stale for ${updateSeconds - CHANGE_SECONDS} s`, [118, 223], {
      anchor: 'middle',
      color: 'failure',
    }),
    drawText('one network hop', [270, 223], { anchor: 'middle', color: 'safe' }),
  ];
}

const plate: PlateSource = {
  id: 51,
  title: 'Polling and streaming',
  body: [
    'A polling client asks for the rules at a fixed interval. A change waits half that interval on average and the whole of it at worst: with 30-second polls, one made at second 38 is collected at second 60. The cost is steady traffic, most of it answered with “no change”. In return, every poll repairs whatever the last one missed.',
    'A streaming client holds a connection open and the server pushes changes down it, typically within a second. Silence, however, is ambiguous. If a proxy drops the connection without telling either end, a dead stream looks exactly like a quiet day. It needs heartbeats, a read timeout, and a full snapshot on reconnecting to recover missed updates. Choose streaming where seconds matter, and polling where long-lived connections are impractical or a minute’s delay is harmless.',
  ].join('\n\n'),
  checks: [
    'Read each service’s settings to learn which mode it really uses.',
    'Keep the heartbeat shorter than every proxy’s idle timeout.',
    'Cut a test client’s stream, change a flag, and see it catch up on reconnecting.',
  ],
  altText:
    'Two sequence diagrams: a polling client stays stale for 22 seconds until its next request, while a streaming client receives the same change after one network hop.',
  drawDiagram,
};

export default plate;
