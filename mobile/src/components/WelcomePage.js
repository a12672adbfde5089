import { StatusBar } from 'expo-status-bar';
import { Image, KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row, Stack, Text } from './basics';
import { Button } from './buttons';
import { Callout } from './cards';
import { COLUMN, corner, palette, space, TARGET } from './theme';

/** The frame of the signed-out screens: a form on a white sheet under the brand. */
export function WelcomePage({ title, form, submitLabel, links, children }) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, { paddingTop: insets.top }]}>
      <StatusBar style="light" />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Stack gap="wide" style={styles.top}>
          <Row gap="gap">
            <Image aria-hidden source={require('../../assets/mark.png')} style={styles.logo} />
            <Text kind="caption" tone="light">
              Boat Tours
            </Text>
          </Row>
          <Text kind="title" tone="light">
            {'Every seat counted,\nsignal or not.'}
          </Text>
        </Stack>
        <Stack style={[styles.sheet, { paddingBottom: insets.bottom + space.wide }]}>
          <Text kind="title" role="heading">
            {title}
          </Text>
          {children}
          {form.problem && <Callout tone="red" role="alert" title={form.problem} />}
          <Button kind="main" label={submitLabel} onPress={form.submit} />
          {links}
        </Stack>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.ink },
  content: { flexGrow: 1, alignSelf: 'center', width: '100%', maxWidth: COLUMN },
  top: { padding: space.wide, paddingVertical: 32 },
  logo: {
    width: TARGET,
    height: TARGET,
    borderRadius: corner.card,
    backgroundColor: palette.accent,
  },
  sheet: {
    flexGrow: 1,
    padding: space.wide,
    borderTopLeftRadius: space.wide,
    borderTopRightRadius: space.wide,
    backgroundColor: palette.card,
  },
});
