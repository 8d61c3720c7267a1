import Svg, { Path, Rect } from 'react-native-svg';

import { brandColors } from '@/theme';

const WIDTH = 348;
const HEIGHT = 204;
const WINDOW_COLUMN_COUNT = 3;

const TOWERS = [
  { x: 0, width: 76, height: 116, rowCount: 3 },
  { x: 84, width: 98, height: 204, rowCount: 6 },
  { x: 190, width: 76, height: 152, rowCount: 5 },
  { x: 274, width: 74, height: 94, rowCount: 2 },
];

function buildRoundedRectangle(x: number, y: number, width: number, height: number, radius: number): string {
  const right = x + width;
  const bottom = y + height;
  return [
    `M${x + radius} ${y}`,
    `H${right - radius}Q${right} ${y} ${right} ${y + radius}`,
    `V${bottom - radius}Q${right} ${bottom} ${right - radius} ${bottom}`,
    `H${x + radius}Q${x} ${bottom} ${x} ${bottom - radius}`,
    `V${y + radius}Q${x} ${y} ${x + radius} ${y}Z`,
  ].join('');
}

const WINDOWS = TOWERS.flatMap(({ x, width, height, rowCount }) =>
  Array.from({ length: WINDOW_COLUMN_COUNT * rowCount }, (_value, index) => {
    const centreX = x + (width * ((index % WINDOW_COLUMN_COUNT) + 1)) / (WINDOW_COLUMN_COUNT + 1);
    const top = HEIGHT - height + 16 + 25 * Math.floor(index / WINDOW_COLUMN_COUNT);
    return buildRoundedRectangle(centreX - 5.5, top, 11, 14, 3);
  }),
);

function isWindowLit(index: number): boolean {
  return index % 5 === 0 || index % 11 === 7;
}

// One path for each colour, because every SVG element is a native view.
const TOWER_PATH = TOWERS.map(({ x, width, height }) =>
  buildRoundedRectangle(x, HEIGHT - height, width, height + 8, 8),
).join('');
const LIT_WINDOW_PATH = WINDOWS.filter((_path, index) => isWindowLit(index)).join('');
const DARK_WINDOW_PATH = WINDOWS.filter((_path, index) => !isWindowLit(index)).join('');

/** Four towers at night, with the lit doorway under its beam. */
export function Skyline({ width }: { width: number }) {
  return (
    <Svg width={width} height={(width * HEIGHT) / WIDTH} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} aria-hidden>
      <Path d={TOWER_PATH} fill={brandColors.translucentWhite} />
      <Path d={DARK_WINDOW_PATH} fill={brandColors.white} opacity={0.3} />
      <Path d={LIT_WINDOW_PATH} fill={brandColors.litWindow} />
      <Rect x={113} y={169} width={40} height={5} rx={2.5} fill={brandColors.white} />
      <Rect x={122} y={177} width={22} height={32} rx={3} fill={brandColors.litWindow} />
    </Svg>
  );
}
