import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { defineTexts } from '@/core/text/texts';
import { themedStyles, usePalette } from '@/core/theme/theme';
import { type TypeStyle, corner, space, typeScale, typeface } from '@/tokens';
import { useSchoolWord } from '../school/vocabulary';

// The land and its lines run far past the view box, so that they fill a frame of any shape.
const VIEW_BOX = '0 0 360 280';
const BAY = 'M1200 150H400L352 166L338 196L312 204L304 236L276 250L270 290L236 330V700H1200Z';
const OTHER_LINES =
  'M-500 60H40L90 10V-400M-500 250H30L70 290V700M190-400V20L230 60H420L480 0H900M330-400V110L290 150V190L220 260V700M-500 130H-40L0 90V-400';
const AREA =
  'M150 62C176 58 190 76 214 72C246 66 280 62 290 90C300 118 268 136 266 160C264 184 268 210 244 220C220 230 198 216 178 228C158 240 128 250 112 232C98 216 100 204 82 194C60 182 50 160 64 144C78 128 92 126 98 104C104 80 124 66 150 62Z';
const HOME_LINES = [
  { tint: 'green', d: 'M-800 170H290L330 130H1200' },
  { tint: 'amber', d: 'M120-400V100L150 130V260L120 290V700' },
  { tint: 'rose', d: 'M-380 700L220 100H270L400-30V-400' },
] as const;
const ROUTE = 'M150 170L220 100H246';
const STATIONS = [
  [40, 170],
  [96, 170],
  [204, 170],
  [256, 170],
  [120, 30],
  [120, 84],
  [150, 214],
  [90, 230],
  [190, 130],
  [310, 60],
] as const;
const LIMIT_MINUTES = 45;
const SCHOOLS = [
  { x: 92, y: 144, minutes: 22 },
  { x: 216, y: 198, minutes: 28 },
  { x: 156, y: 92, minutes: 31 },
  { x: 62, y: 96, minutes: 52 },
  { x: 190, y: 248, minutes: 48 },
];

/** What the app does, as a map: the area within reach of home, and the way to one school in it. */
export function ReachPicture(): ReactNode {
  const styles = useStyles();
  const t = useText();
  return (
    <View role="img" aria-label={t('description')} accessible style={styles.frame}>
      <Svg aria-hidden width="100%" height="100%" viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
        <Land />
        {SCHOOLS.map((school) => (
          <SchoolPin key={school.minutes} {...school} />
        ))}
        <Journey />
      </Svg>
    </View>
  );
}

function Land(): ReactNode {
  const { accent, hairline, outline, page, tints } = usePalette();
  return (
    <G fill="none" strokeLinejoin="round">
      <Path d={BAY} fill={tints.cyan.ink} opacity={0.14} />
      <Path d={OTHER_LINES} stroke={hairline} strokeWidth={2.5} />
      <Path d={AREA} fill={accent} stroke={accent} strokeWidth={64} opacity={0.08} />
      <Path d={AREA} fill={accent} fillOpacity={0.14} stroke={accent} strokeOpacity={0.45} strokeWidth={1.5} />
      {HOME_LINES.map(({ tint, d }) => (
        <Path key={tint} d={d} stroke={tints[tint].ink} strokeWidth={3} opacity={0.4} />
      ))}
      {STATIONS.map(([x, y]) => (
        <Circle key={`${x} ${y}`} cx={x} cy={y} r={3.5} fill={page} stroke={outline} strokeWidth={1.5} />
      ))}
    </G>
  );
}

function SchoolPin({ x, y, minutes }: (typeof SCHOOLS)[number]): ReactNode {
  const { accent, onSolid, page, solid } = usePalette();
  const word = useSchoolWord();
  const [ground, edge, ink] = minutes <= LIMIT_MINUTES ? [solid, page, onSolid] : [page, accent, accent];
  return (
    <G>
      <Rect x={x - 27} y={y - 12} width={54} height={24} rx={12} fill={ground} stroke={edge} strokeWidth={1.5} />
      <Label x={x} y={y + 4} variant="caption" fill={ink} text={word('minutes', { count: minutes })} />
    </G>
  );
}

function Journey(): ReactNode {
  const { heart, page, text } = usePalette();
  const word = useSchoolWord();
  const t = useText();
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <Path d={ROUTE} fill="none" stroke={page} strokeWidth={9} />
      <Path d={ROUTE} fill="none" stroke={heart} strokeWidth={5} />
      <Circle cx={150} cy={170} r={18} fill={text} stroke={page} strokeWidth={3} />
      <Path d="M142 169l8-7 8 7v8h-5v-6h-6v6h-5z" fill="none" stroke={page} strokeWidth={1.8} />
      <Circle cx={246} cy={100} r={6} fill={page} stroke={text} strokeWidth={3} />
      <Rect x={192} y={24} width={108} height={58} rx={16} fill={text} />
      <Path d="M238 81h16l-8 9z" fill={text} />
      <Label x={246} y={52} variant="title" fill={page} text={word('minutes', { count: 34 })} />
      <Label x={246} y={70} variant="micro" fill={page} text={t('leave')} />
    </G>
  );
}

interface LabelProps {
  x: number;
  y: number;
  fill: string;
  variant: TypeStyle;
  text: string;
}

function Label({ variant, text, ...props }: LabelProps): ReactNode {
  const { fontFamily, fontWeight } = typeface.bold;
  const { fontSize } = typeScale[variant];
  return (
    <Text {...props} textAnchor="middle" fontFamily={fontFamily} fontWeight={fontWeight} fontSize={fontSize}>
      {text}
    </Text>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: {
    flexGrow: 1,
    minHeight: 96,
    // It takes the room that a page leaves below its last row.
    marginBottom: space.sm - space.huge,
    borderRadius: corner.sheet,
    overflow: 'hidden',
    backgroundColor: palette.surface,
  },
}));

const useText = defineTexts({
  leave: { ja: '07:41 に家を出る', en: 'Leave at 07:41' },
  description: {
    ja: '自宅から通える範囲と、学校ごとの通学時間を示した地図のイラスト',
    en: 'A drawing of a map, with the area within reach of home and the minutes to each school',
  },
});
