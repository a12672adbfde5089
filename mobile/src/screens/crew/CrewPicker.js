import sortBy from 'lodash/sortBy.js';
import xor from 'lodash/xor.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { canSkipper, crewOf } from '#domain/crew/roster.js';
import { ExpandableList, Option, Section } from '@/components';

/** Sets a form's captainId and deckhandIds. With `warningsFor(person, post)`, free people come first. */
export function CrewPicker({ form, people, warningsFor }) {
  const { captainId, deckhandIds } = useWatch({ control: form.control });
  // Those on the boat at the start stay on top, and nobody jumps about when tapped.
  const [atFirst] = useState(crewOf({ captainId, deckhandIds }));

  function choose(post, id) {
    const set = (name, value) => form.setValue(name, value, { shouldDirty: true });
    if (post === 'captain') set('captainId', id === captainId ? null : id);
    else if (id === captainId) set('captainId', null);
    set(
      'deckhandIds',
      post === 'captain' ? deckhandIds.filter((other) => other !== id) : xor(deckhandIds, [id]),
    );
  }

  function options(post, eligible) {
    const judged = eligible.map((person) => ({
      person,
      reasons: warningsFor?.(person, post).map(({ message }) => message),
    }));
    const inOrder = sortBy(
      judged,
      ({ person }) => !atFirst.includes(person.id),
      ({ reasons }) => reasons?.length > 0,
      ({ person }) => person.role !== post,
    );
    const option = ({ person: { id, name, role }, reasons }) => (
      <Option
        key={id}
        several={post === 'deckhand'}
        label={name}
        detail={reasons && (reasons.join('\n') || `Free · ${role}`)}
        tone={reasons?.length ? 'amber' : 'green'}
        chosen={post === 'captain' ? id === captainId : deckhandIds.includes(id)}
        onPress={() => choose(post, id)}
      />
    );
    return <ExpandableList items={inOrder} most={10} render={option} />;
  }

  return (
    <>
      <Section title="Captain" testID="captains">
        {options(
          'captain',
          people.filter((person) => canSkipper(person) || person.id === captainId),
        )}
      </Section>
      <Section title="Deckhands" testID="deckhands">
        {options('deckhand', people)}
      </Section>
    </>
  );
}
