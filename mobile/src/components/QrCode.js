import { create } from 'qrcode';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { palette } from './theme';

const QUIET_ZONE = 4;

export function QrCode({ text, label }) {
  const { size, data } = create(text, { errorCorrectionLevel: 'Q' }).modules;
  const squares = Array.from(data, (dark, at) =>
    dark ? `M${at % size} ${Math.floor(at / size)}h1v1h-1z` : '',
  );
  const side = size + 2 * QUIET_ZONE;
  return (
    <View role="img" aria-label={label} style={styles.paper}>
      <Svg width="100%" height="100%" viewBox={`${-QUIET_ZONE} ${-QUIET_ZONE} ${side} ${side}`}>
        <Path d={squares.join('')} fill={palette.ink} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    alignSelf: 'center',
    width: 264,
    maxWidth: '100%',
    aspectRatio: 1,
    backgroundColor: palette.card,
  },
});
