import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BadgeArt } from '@/shared/art/badge-art';
import { createThemedStyles } from '@/shared/design/theme';
import { radius } from '@/shared/design/tokens';

const CANVAS = { width: 390, height: 392 };
/** On a short screen the photos stay this much larger than the canvas's scale, and overlap more. */
const MAX_SIZE_RATIO = 1.15;

/** The centre of an item, as an offset from the centre of the canvas. */
type Placement = { x: number; y: number; size: number; rotate: string };

const CARDS = [
  { source: require('@assets/welcome/funghi.webp'), x: -162, y: -76, size: 166, rotate: '-9deg' },
  { source: require('@assets/welcome/prosciutto.webp'), x: 166, y: -84, size: 166, rotate: '8deg' },
  { source: require('@assets/welcome/ortolana.webp'), x: -154, y: 102, size: 146, rotate: '7deg' },
  { source: require('@assets/welcome/diavola.webp'), x: 158, y: 98, size: 152, rotate: '-8deg' },
  { source: require('@assets/welcome/margherita.webp'), x: 0, y: 0, size: 232, rotate: '-3deg' },
];
const TROPHY: Placement = { x: 98, y: -116, size: 78, rotate: '8deg' };

/** Takes the height that the rest of the screen leaves, and scales its photos to fit. Decorative. */
export function Collage() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [layout, setLayout] = useState<{ width: number; height: number }>();

  return (
    <View aria-hidden style={[styles.frame, { paddingTop: insets.top }]}>
      <View style={styles.canvas} onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}>
        {layout && <CollageItems {...layout} />}
      </View>
    </View>
  );
}

function CollageItems({ width, height }: { width: number; height: number }) {
  const styles = useStyles();
  const widthRatio = width / CANVAS.width;
  const heightRatio = height / CANVAS.height;
  const scale = Math.min(Math.sqrt(widthRatio * heightRatio), heightRatio * MAX_SIZE_RATIO);

  function getItemStyle({ x, y, size, rotate }: Placement) {
    return {
      width: size * scale,
      height: size * scale,
      transform: [{ translateX: x * scale }, { translateY: y * heightRatio }, { rotate }],
    };
  }

  return (
    <>
      {CARDS.map(({ source, ...placement }) => (
        <View key={placement.x} style={[styles.item, styles.card, getItemStyle(placement)]}>
          <Image source={source} alt="" style={styles.photo} />
        </View>
      ))}
      <View style={[styles.item, getItemStyle(TROPHY)]}>
        <BadgeArt code="weeklyWinner" size={TROPHY.size * scale} />
      </View>
    </>
  );
}

const CARD_RADIUS = 22;
const CARD_PADDING = 4;

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    flexGrow: 1,
    overflow: 'hidden',
    borderBottomLeftRadius: radius.xl,
    borderBottomRightRadius: radius.xl,
    borderCurve: 'continuous',
    backgroundColor: colors.surface,
  },
  canvas: { flexGrow: 1, minHeight: 140, alignItems: 'center', justifyContent: 'center' },
  item: { position: 'absolute' },
  card: {
    padding: CARD_PADDING,
    borderRadius: CARD_RADIUS,
    borderCurve: 'continuous',
    backgroundColor: colors.background,
    boxShadow: `0 6px 18px ${colors.shadow}`,
  },
  photo: { flex: 1, borderRadius: CARD_RADIUS - CARD_PADDING },
}));
