import { useState } from 'react';
import { Button } from './buttons';

/** Keeps optional fields out of the way until they are asked for, or `open` says they hold something. */
export function MoreDetails({ open, children }) {
  const [opened, setOpened] = useState(false);
  if (open || opened) return children;
  return (
    <Button kind="bare" icon="chevron-down" label="More details" onPress={() => setOpened(true)} />
  );
}
