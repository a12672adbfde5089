import { useState } from 'react';
import { partiesOf, partiesOn } from '#domain/boarding/aboard.js';
import { count } from '#domain/words.js';
import { Button, Option, Sheet } from '@/components';
import { FILTERS } from './manifest-rows';

function Choices({ manifest, boatId, value, onChange }) {
  const parties = boatId ? partiesOn(manifest, boatId) : partiesOf(manifest);
  return Object.entries(FILTERS).map(([name, keeps]) => (
    <Option
      key={name}
      label={name}
      detail={count(parties.filter(keeps).length, 'party', 'parties')}
      chosen={name === value}
      onPress={() => onChange(name)}
    />
  ));
}

export function ManifestFilter({ onChange, ...choices }) {
  const [open, setOpen] = useState(false);
  const { value } = choices;
  function choose(name) {
    setOpen(false);
    onChange(name);
  }
  return (
    <>
      <Button
        kind={value === 'All' ? 'plain' : 'main'}
        icon="filter"
        label={value}
        spoken={`Filter: ${value}`}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title="Show" onClose={() => setOpen(false)}>
          <Choices {...choices} onChange={choose} />
        </Sheet>
      )}
    </>
  );
}
