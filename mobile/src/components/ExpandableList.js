import { useState } from 'react';
import { Button } from './buttons';

/** The first few of a list within a page, with a button for more. */
export function ExpandableList({ items, render, most = 5 }) {
  const [extra, setExtra] = useState(0);
  const shown = most + extra;
  const hidden = items.length - shown;
  return (
    <>
      {items.slice(0, shown).map(render)}
      {hidden > 0 && (
        <Button
          kind="bare"
          icon="chevron-down"
          label={`${hidden} more`}
          onPress={() => setExtra(extra + 20)}
        />
      )}
    </>
  );
}
