import { useNavigation } from '@react-navigation/native';
import { peopleCounted } from '#domain/boarding/lists/passengers.js';
import { LEG_NAMES } from '#domain/boarding/sailings.js';
import { formatInstant, formatTimeOf } from '#domain/time.js';
import { Button, Callout } from '@/components';
import { useSession } from '@/hooks/device';
import { share } from '@/hooks/sharing';

/** Short enough for a text message, which often gets through when data does not. */
function lastLegText({ boatName, castOffAt, backAt, out, back, current }, company) {
  const when = (current ? formatTimeOf : formatInstant)(backAt ?? castOffAt, company);
  return `${boatName}: ${LEG_NAMES[back ? 'back' : 'out'].toLowerCase()} ${when}, ${peopleCounted(back ?? out)}`;
}

function SailingLine({ sailing }) {
  const { departureId, boatId, out, back, problems } = sailing;
  const { navigate } = useNavigation();
  const text = lastLegText(sailing, useSession().company);
  const pending = out?.pending || back?.pending;
  const openLog = () => navigate('BoatLog', { departureId, boatId });
  const shareButton = (
    <Button
      kind="bare"
      iconOnly
      icon="share-outline"
      label="Share the count"
      onPress={() => share(`${text}. Counted by ${(back ?? out).memberName}.`)}
    />
  );
  return (
    <>
      {problems.map(({ kind, tone, detail }) => (
        <Callout
          key={kind}
          testID={`problem-${tone}`}
          tone={tone}
          icon="warning"
          detail={detail}
          onPress={openLog}
        />
      ))}
      <Callout
        testID="sailing"
        tone={pending ? 'blue' : 'grey'}
        icon={pending ? 'cloud-upload-outline' : 'cloud-done-outline'}
        detail={`${text}. ${pending ? 'Not yet on the server' : 'On the server'}.`}
        aside={pending && back?.guests !== null && shareButton}
        onPress={openLog}
      />
    </>
  );
}

/** Each sailing's latest count, under whatever is wrong with it. A tap leads to the recounts. */
export const SailingLines = ({ manifest, boatId }) =>
  manifest.sailings
    .filter((sailing) => !boatId || sailing.boatId === boatId)
    .map((sailing) => <SailingLine key={sailing.id} sailing={sailing} />);
