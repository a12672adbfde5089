import clamp from 'lodash/clamp.js';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { tally } from '#domain/boarding/aboard.js';
import { codeMatcher } from '#domain/boarding/tickets.js';
import { typedTicketCode } from '#domain/bookings/search.js';
import { boatOn, isOpen } from '#domain/bookings/seats.js';
import { runsOn } from '#domain/time.js';
import { Button, Page, Row, scrolling, SearchBox, Stack, Text } from '@/components';
import { corner, palette, space } from '@/components/theme';
import { Viewfinder } from '@/components/Viewfinder';
import { useCachedGuests } from '@/hooks/boarding';
import { useSession } from '@/hooks/device';
import { useManifestAfterPaint, useScanner } from '@/hooks/scanner';
import { useSoundLocked } from '@/platform/scan-sounds';
import { signalVerdict } from '@/platform/scan-signals';
import { BoatTally } from './BoatTally';
import { GuestMatches } from './GuestMatches';
import { EarlierScans, LatestScan } from './Scans';
import { WalkUpButton } from './WalkUp';

// The camera gets the height that a verdict card leaves.
const CARD_ROOM = 290;
const CAMERA_HEIGHTS = [64, 220];

/** Draws `children(manifest)` after the verdict, and keeps a check-in from redrawing the rest. */
function WithManifest({ target, children }) {
  const manifest = useManifestAfterPaint(target.departureId);
  return manifest && children(manifest);
}

function AboardCount({ manifest, boatId }) {
  const { aboard, expected } = tally(manifest, boatId);
  const overloaded = aboard > (boatOn(manifest.departure, boatId) ?? manifest.departure).capacity;
  return (
    <View testID="aboard-meter" style={styles.count}>
      <Text kind="mono" tone={overloaded ? 'red' : undefined}>{`${aboard}/${expected}`}</Text>
      <Text kind="caption" tone={overloaded ? 'red' : undefined}>
        {overloaded ? 'Too many' : 'Aboard'}
      </Text>
    </View>
  );
}

const SoundButton = () =>
  useSoundLocked() && (
    <View style={styles.sound}>
      <Button
        iconOnly
        icon="volume-mute-outline"
        label="Turn the sound on"
        onPress={() => signalVerdict('green')}
      />
    </View>
  );

/**
 * The camera, the verdict and the search, for a `target` trip or boat. `children` show until the
 * first scan. Other props are the Page's.
 */
export function ScanDesk({ target, onNextRide, children, ...page }) {
  const { today } = useSession();
  const scanner = useScanner(target);
  const [typed, setTyped] = useState('');
  const [voucher, setVoucher] = useState();
  const [room, setRoom] = useState(0);
  const searching = Boolean(voucher || typed.trim());
  const matches = useCachedGuests(typed, searching);
  const scroller = useRef();
  const searchBox = useRef();
  const verdictOffset = useRef(0);
  const offset = useRef(0);

  const scrollTo = (y) => offset.current !== y && scroller.current.scrollTo({ y, animated: false });

  // On a small phone, or in large text, the camera slides up to make room for the whole card.
  function placeVerdict({ nativeEvent: { layout } }) {
    if (searching || scanner.scans.getState().length === 0) return;
    verdictOffset.current = clamp(layout.y + layout.height + space.hair - room, 0, layout.y);
    scrollTo(verdictOffset.current);
  }

  function search(text) {
    setTyped(text);
    scrollTo(0);
  }

  // A verdict must never be hidden behind a search that was left open, or scrolled away.
  function endSearch() {
    setTyped('');
    setVoucher(undefined);
    scrollTo(verdictOffset.current);
  }

  function choose(ticket) {
    endSearch();
    searchBox.current.blur();
    return voucher ? scanner.link(voucher, ticket) : scanner.choose(ticket);
  }

  function read(code) {
    endSearch();
    scanner.type(code);
  }

  // A keyboard-type scanner types the code and then Enter. Enter after a name boards nobody.
  function enter() {
    const code = typed.trim();
    const isCode = ({ booking }) => codeMatcher(code)(booking);
    if (code && (matches.length === 0 || typedTicketCode(code) || matches.some(isCode))) read(code);
  }

  function startLinking(scan) {
    setVoucher(scan);
    scrollTo(0);
    searchBox.current.focus();
  }

  function goToRide(departure) {
    scanner.clear();
    onNextRide(departure);
  }

  const footer = (
    <Row>
      <Stack grow>
        <SearchBox
          ref={searchBox}
          label="Name or ticket code"
          value={typed}
          onChange={search}
          onSubmitEditing={enter}
          submitBehavior="submit"
          blurOnSubmit={false}
        />
      </Stack>
      {!searching && (
        <WithManifest target={target}>
          {({ departure }) =>
            isOpen(departure) &&
            runsOn(departure, today) && (
              <WalkUpButton
                departure={departure}
                boatId={target.boatId}
                onBoarded={(booking) => scanner.showWalkUp({ booking, departure })}
              />
            )
          }
        </WithManifest>
      )}
    </Row>
  );

  return (
    <Page {...page} list footer={footer}>
      <ScrollView
        {...scrolling()}
        ref={scroller}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
      >
        {searching && (
          <GuestMatches
            tickets={matches}
            typed={typed.trim()}
            {...{ target, voucher }}
            onChoose={choose}
            onCancel={endSearch}
          />
        )}
        <Viewfinder
          height={clamp(room - CARD_ROOM, ...CAMERA_HEIGHTS)}
          onCode={(code) => scanner.isNew(code) && code !== voucher?.code && read(code)}
        >
          <WithManifest target={target}>
            {(manifest) => <AboardCount manifest={manifest} boatId={target.boatId} />}
          </WithManifest>
          <SoundButton />
        </Viewfinder>
        {!searching && (
          <Stack key={room} onLayout={placeVerdict}>
            <LatestScan scanner={scanner} onLink={startLinking}>
              {children}
            </LatestScan>
          </Stack>
        )}
        <WithManifest target={target}>
          {(manifest) => {
            const boat = boatOn(manifest.departure, target.boatId);
            return boat && <BoatTally manifest={manifest} boat={boat} onNextRide={goToRide} />;
          }}
        </WithManifest>
        <EarlierScans scanner={scanner} />
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  count: {
    position: 'absolute',
    left: space.tight,
    bottom: space.tight,
    alignItems: 'center',
    paddingHorizontal: space.tight,
    paddingVertical: space.hair,
    borderRadius: corner.control,
    backgroundColor: palette.card,
  },
  sound: { position: 'absolute', right: 64, bottom: space.tight },
});
