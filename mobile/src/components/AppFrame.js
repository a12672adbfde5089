import { StyleSheet, View } from 'react-native';
import { Overlays } from './Overlays';
import { palette } from './theme';

export const AppFrame = ({ children }) => (
  <View style={styles.screen}>
    {children}
    <Overlays />
  </View>
);

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: palette.page },
});
