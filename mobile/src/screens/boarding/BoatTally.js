import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { nextDeparture } from '#domain/boarding/lists/rides.js';
import { hasLeft } from '#domain/boarding/sailings.js';
import { isOpen } from '#domain/bookings/seats.js';
import { formatTime } from '#domain/time.js';
import { Button, Icon, Row, Stack, Text, Touch, useWide } from '@/components';
import { corner, outline, palette, space, TARGET, tinted } from '@/components/theme';
import { useDeparturesOn } from '@/hooks/departures';
import { useSession } from '@/hooks/device';
import { useTallyWords } from './use-tally-words';

const LEAST_WIDTH = { stacked: 116, wide: 320 };

function NextRide({ departure, boat, onPress }) {
  const { company, today } = useSession();
  const next = nextDeparture(useDeparturesOn(today).data ?? [], { departure, boat });
  if (!next) return null;
  const time = formatTime(next.time, company);
  return (
    <Button
      kind="main"
      label={`Next ${time}`}
      spoken={`Next ${time}, ${boat.name}`}
      onPress={() => onPress(next)}
    />
  );
}

/** Cast off, then Back ashore, then the boat's next ride. */
function NextLeg({ manifest: { departure, sailings }, boat, onNextRide }) {
  const { navigate } = useNavigation();
  const { today } = useSession();
  const legButton = (leg, label) => (
    <Button
      label={label}
      spoken={departure.boats.length > 1 ? `${label} ${boat.name}` : label}
      onPress={() => navigate('HeadCount', { departureId: departure.id, boatId: boat.boatId, leg })}
    />
  );
  if (sailings.some(({ boatId, open }) => open && boatId === boat.boatId))
    return legButton('back', 'Back ashore');
  if (boat.takenOff || hasLeft(boat))
    return <NextRide {...{ departure, boat }} onPress={onNextRide} />;
  return isOpen(departure) && departure.date <= today && legButton('out', 'Cast off');
}

/** A boat's count and its next leg: in a line, or `stacked` where several boats share a phone's width. */
export function BoatTally({ manifest, boat, stacked, chosen, onChoose, onNextRide }) {
  const { figure, unit, tone, progress, young } = useTallyWords(manifest, boat);
  const Summary = onChoose ? Touch : View;
  const choice = onChoose && { role: 'checkbox', 'aria-checked': chosen, onPress: onChoose };
  const Top = stacked ? Stack : Row;
  const line = (text, lineTone) =>
    text && !stacked ? (
      <Text kind="aside" tone={lineTone} numberOfLines={1}>
        {text}
      </Text>
    ) : null;

  return (
    <View
      testID="boat-tally"
      style={[
        styles.tally,
        !stacked && styles.inLine,
        onChoose && styles.shared,
        styles[tone],
        chosen && styles.chosen,
      ]}
    >
      <Summary {...choice} style={[styles.summary, !stacked && styles.shared]}>
        <Top gap={stacked ? 'none' : 'tight'}>
          <Row gap="hair" style={styles.name}>
            {chosen && <Icon name="filter" size={16} />}
            {tone && <Icon name="warning" size={16} tone={tone} />}
            <Text kind="strong" numberOfLines={1}>
              {boat.name}
            </Text>
          </Row>
          <Text kind="aside" tone={tone} numberOfLines={1} style={styles.count}>
            <Text kind="mono" tone={tone}>
              {figure}
            </Text>
            {` ${unit}`}
          </Text>
        </Top>
        {line(progress, tone)}
        {line(young)}
      </Summary>
      <NextLeg {...{ manifest, boat, onNextRide }} />
    </View>
  );
}

/** Every boat's tally, side by side. With several, a tap on one narrows the manifest to it. */
export function BoatTallies({ manifest, boats, chosenId, onChoose }) {
  const navigation = useNavigation();
  const wide = useWide();
  const onNextRide = ({ id }) => navigation.setParams({ id, tab: 'manifest' });
  if (boats.length === 1) return <BoatTally boat={boats[0]} {...{ manifest, onNextRide }} />;

  const minWidth = boats.length * LEAST_WIDTH[wide ? 'wide' : 'stacked'];
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.strip, { minWidth }]}
    >
      {boats.map((boat) => (
        <BoatTally
          key={boat.boatId}
          {...{ manifest, boat, onNextRide }}
          stacked={!wide}
          chosen={boat.boatId === chosenId}
          onChoose={() => onChoose(boat.boatId === chosenId ? undefined : boat.boatId)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { width: '100%', gap: 6 },
  tally: {
    ...outline(palette.line, corner.card),
    padding: space.hair,
    backgroundColor: palette.inset,
  },
  inLine: { flexDirection: 'row', alignItems: 'center', padding: 6 },
  shared: { flex: 1 },
  chosen: { borderColor: palette.ink },
  red: tinted('red'),
  amber: tinted('amber'),
  summary: { minHeight: TARGET, justifyContent: 'center', paddingHorizontal: space.hair },
  name: { flexShrink: 1 },
  count: { flexShrink: 0 },
});
