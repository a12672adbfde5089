import { StyleSheet, View } from 'react-native';
import { Overlays } from './Overlays';
import { COLUMN, palette } from './theme';

/** On a wide screen the app is a centred column. */
export const AppFrame = ({ children }) => (
  <View style={styles.screen}>
    <View style={styles.column}>{children}</View>
    <Overlays />
  </View>
);

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', backgroundColor: palette.line },
  column: { flex: 1, width: '100%', maxWidth: COLUMN },
});
