import { useDeferredValue, useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Row, scrolling, SearchBox, Stack } from '@/components';
import { palette, space } from '@/components/theme';

/**
 * A search box over a long list, with buttons `beside` it while it is empty. Results cover the list,
 * which keeps its place and is not redrawn.
 */
export function Searchable({ label, beside, resultsFor, children }) {
  const [typed, setTyped] = useState('');
  // On a slow phone the letters never wait for their results.
  const sought = useDeferredValue(typed.trim());
  const list = useMemo(
    () => (
      <Stack grow>
        {sought !== '' && (
          <ScrollView style={[StyleSheet.absoluteFill, styles.results]} {...scrolling()}>
            {resultsFor(sought)}
          </ScrollView>
        )}
        <Stack grow aria-hidden={sought !== ''}>
          {children}
        </Stack>
      </Stack>
    ),
    [sought, resultsFor, children],
  );
  return (
    <Stack grow gap="hair">
      <Row style={styles.box}>
        <Stack grow>
          <SearchBox label={label} value={typed} onChange={setTyped} />
        </Stack>
        <Row style={typed ? styles.hidden : null}>{beside}</Row>
      </Row>
      {list}
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: space.gutter },
  hidden: { display: 'none' },
  results: { zIndex: 1, backgroundColor: palette.page },
});
