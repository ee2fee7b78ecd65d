import {StyleSheet, View} from 'react-native';
import Svg, {G, Path} from 'react-native-svg';
import {usePalette} from '../../theme';

/** A right palm, fingers up, in a box of 312 by 400. */
const RIGHT_PALM =
  'M92 392C92 360 84 344 72 318C58 288 54 258 52 222L28 118C23 95 54 87 60 110L79 180C81 187 90 186 89 178L79 56C77 30 113 27 115 53L126 161C127 169 135 169 135 161L138 32C139 6 176 7 175 33L173 163C173 171 181 172 182 164L198 59C202 34 237 39 233 65L216 196C214 214 214 232 220 246C226 240 240 218 254 203C272 184 299 203 285 226C270 250 262 278 244 306C228 330 200 350 198 392';

/** Guides the hand into the frame. It is not part of the photo. */
export function HandOutline({left}: {left: boolean}) {
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 312 400">
        <G
          fill="none"
          strokeLinecap="round"
          transform={left ? 'matrix(-1 0 0 1 312 0)' : undefined}>
          <Path d={RIGHT_PALM} stroke={palette.scrim} strokeWidth={4} />
          <Path d={RIGHT_PALM} stroke={palette.onPhoto} strokeWidth={2} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {position: 'absolute', inset: 20, pointerEvents: 'none'},
});
