import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../theme';

const FLAME =
  'M49 6C50 17 61 22 61 34C61 42 55.5 47 48 47C40.5 47 35 42 35 34.5C35 29.5 37.5 26 40 23C40.5 26 42 28 44 28.5C42.5 20 44 12 49 6Z';
const CORE = 'M49 29C50 33 54 35 54 39C54 42.5 51.5 44.5 48 44.5S42 42.5 42 39.5C42 35 47.5 34 49 29Z';
const BOOK =
  'M46 61C38 54 27 52 15 53Q13 53.2 13 55V76Q13 78 15 77.9C27 77 38 78.5 46 84ZM50 61C58 54 69 52 81 53Q83 53.2 83 55V76Q83 78 81 77.9C69 77 58 78.5 50 84ZM6 60Q6 58 9 58V78Q9 82 14 81.8C28 81 39 82.5 48 89C57 82.5 68 81 82 81.8Q87 82 87 78V58Q90 58 90 60V82Q90 85.5 86 85.3C73 84.6 63 85.5 55 89Q53 92 48 92Q43 92 41 89C33 85.5 23 84.6 10 85.3Q6 85.5 6 82Z';

/** Filled while a streak is alive, and an outline before one starts. */
export function Flame({ lit, size = 26 }: { lit: boolean; size?: number }): ReactElement {
  const colors = useColors();
  return (
    <Svg width={size * 0.7} height={size} viewBox="32 3 32 47" aria-hidden>
      <Path
        d={FLAME}
        fill={lit ? colors.flame : 'none'}
        stroke={lit ? 'none' : colors.outline}
        strokeWidth={size > 40 ? 1.5 : 3}
        strokeLinejoin="round"
      />
      {lit && <Path d={CORE} fill={colors.flameCore} />}
    </Svg>
  );
}

/** The app's mark, as on its icon. */
export function Mark({ size }: { size: number }): ReactElement {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Path d={FLAME} fill={colors.flame} />
      <Path d={BOOK} fill={colors.accent} />
    </Svg>
  );
}
