import { Chips, optionsFrom } from '@/components';
import { useWorksAlone } from '@/hooks/crew';
import { Activities } from '@/screens/departures/Activities';
import { CrewList } from '../crew/CrewList';
import { Rota } from '../crew/Rota';
import { BoatList } from './BoatList';

const SECTIONS = { boats: BoatList, crew: CrewList, rota: Rota, activities: Activities };
const TITLES = { boats: 'Boats', crew: 'Crew', rota: 'Rota', activities: 'Activities' };

export function FleetScreen({ route, navigation }) {
  const section = route.params?.section in SECTIONS ? route.params.section : 'boats';
  const Shown = SECTIONS[section];
  const alone = useWorksAlone();
  const offered = ({ value }) => value !== 'rota' || !alone || section === 'rota';
  const chips = (
    <Chips
      scroll
      label="Fleet"
      options={optionsFrom(TITLES).filter(offered)}
      value={section}
      onChange={(next) => navigation.setParams({ section: next })}
    />
  );
  return (
    <Shown
      frame={{ list: true, caption: 'Fleet', title: TITLES[section], pinned: chips }}
      navigation={navigation}
    />
  );
}
