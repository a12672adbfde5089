import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Stack } from './basics';
import { SearchBox } from './fields';
import { scrolling } from './Page';
import { palette, space } from './theme';

/** A search box over a long list. Results cover the list, which keeps its place and is not redrawn. */
export function Searchable({ label, resultsFor, children }) {
  const [typed, setTyped] = useState('');
  const searching = typed.trim() !== '';
  return (
    <Stack grow gap="hair">
      <View style={styles.box}>
        <SearchBox label={label} value={typed} onChange={setTyped} />
      </View>
      <Stack grow>
        {searching && (
          <ScrollView style={[StyleSheet.absoluteFill, styles.results]} {...scrolling()}>
            {resultsFor(typed)}
          </ScrollView>
        )}
        <Stack grow aria-hidden={searching}>
          {children}
        </Stack>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: space.gutter },
  results: { zIndex: 1, backgroundColor: palette.page },
});
