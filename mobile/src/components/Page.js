import { useNavigation } from '@react-navigation/native';
import { useImperativeHandle, useRef } from 'react';
import { FlatList, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row, Stack, Text } from './basics';
import { Button } from './buttons';
import { Callout } from './cards';
import { useWide } from './layout';
import { Awaiting } from './states';
import { ConnectionNotice } from './ConnectionNotice';
import { COLUMN, palette, space, TARGET } from './theme';

const TabHeader = ({ caption, title, actions }) => (
  <Row>
    <Stack grow gap="none">
      <Text kind="caption" numberOfLines={1}>
        {caption}
      </Text>
      <Text kind="title" role="heading">
        {title}
      </Text>
    </Stack>
    {actions}
  </Row>
);

function InnerHeader({ title, subtitle, actions }) {
  const navigation = useNavigation();
  return (
    <Row gap="hair">
      <Button kind="bare" iconOnly icon="chevron-back" label="Back" onPress={navigation.goBack} />
      <Stack grow gap="none">
        <Text kind="heading" role="heading" centre numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text kind="aside" centre numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      <View style={styles.corner}>{actions}</View>
    </Row>
  );
}

// The tabIndex lets a keyboard scroll a page that has nothing else to focus.
export const scrolling = () => ({
  tabIndex: 0,
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: styles.content,
});

/**
 * The frame of every signed-in screen. A `caption` makes it a tab. `pinned` stays under the header
 * and `footer` above the keyboard. With `list`, the children scroll themselves, as a Rows does.
 * It is a column, unless it is `wide`. Its `ref` has `toTop()`.
 */
export function Page({
  caption,
  title,
  subtitle,
  actions,
  pinned,
  footer,
  list,
  wide,
  ref,
  children,
}) {
  const scroller = useRef();
  const offset = useRef(0);
  const follow = ({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y);
  useImperativeHandle(ref, () => ({
    toTop: () => offset.current > 0 && scroller.current.scrollTo({ y: 0, animated: false }),
  }));

  const insets = useSafeAreaInsets();
  const isNarrowColumn = useWide() && !wide;
  const Header = caption ? TabHeader : InnerHeader;
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, !wide && styles.column]}>
      <Stack gap="tight" style={[styles.header, { paddingTop: insets.top + space.tight }]}>
        <Header {...{ caption, title, subtitle, actions }} />
        <ConnectionNotice />
        {pinned}
      </Stack>
      <Stack grow>
        {list ? (
          children
        ) : (
          <ScrollView ref={scroller} onScroll={follow} scrollEventThrottle={100} {...scrolling()}>
            {children}
          </ScrollView>
        )}
      </Stack>
      {footer ? (
        <Stack gap="tight" style={[styles.footer, isNarrowColumn && styles.bareFooter]}>
          {footer}
        </Stack>
      ) : null}
      {!caption && <View style={[{ height: insets.bottom }, footer && styles.underFooter]} />}
    </KeyboardAvoidingView>
  );
}

/** A long list, drawn as it is scrolled. Other props are a FlatList's. */
export const Rows = ({ items, render, header, footer, empty, ...list }) => (
  <FlatList
    {...scrolling()}
    data={items}
    keyExtractor={(item) => item.id}
    renderItem={({ item }) => render(item)}
    initialNumToRender={4}
    maxToRenderPerBatch={4}
    windowSize={3}
    ListHeaderComponent={header ? <Stack>{header}</Stack> : null}
    ListFooterComponent={footer ? <Stack>{footer}</Stack> : null}
    ListEmptyComponent={empty}
    {...list}
  />
);

export function FormPage({ form, saveLabel = 'Save', danger, ...page }) {
  const footer = (
    <>
      {form.problem && <Callout tone="red" role="alert" title={form.problem} />}
      <Button kind={danger ? 'danger' : 'main'} label={saveLabel} onPress={form.submit} />
    </>
  );
  return <Page footer={footer} {...page} />;
}

/** For a screen that can show nothing until a read has data. `children` is a function of that. */
export const LoadedPage = ({ loaded, title, children }) =>
  loaded.data ? (
    children(loaded.data)
  ) : (
    <Page title={title}>
      <Awaiting of={loaded} />
    </Page>
  );

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
  column: { alignSelf: 'center', width: '100%', maxWidth: COLUMN },
  header: { paddingHorizontal: space.gutter, paddingBottom: space.tight },
  corner: { minWidth: TARGET },
  content: { padding: space.gutter, paddingTop: space.hair, gap: space.gap },
  footer: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.tight,
    borderTopWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  bareFooter: { backgroundColor: palette.page },
  underFooter: { backgroundColor: palette.card },
});
