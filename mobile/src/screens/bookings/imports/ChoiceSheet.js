import { useState } from 'react';
import { Button, LinkRow, Option, Sheet } from '@/components';

/**
 * Gives each of `items`, which are `{ name, detail, value }`, one of `options`. `choose(values,
 * index, value)` may let one choice bear on the others. `onDone` gets every item's value.
 */
export function ChoiceSheet({ title, items, options, choose, onDone, onClose }) {
  const [values, setValues] = useState(items.map(({ value }) => value));
  const [open, setOpen] = useState(items.length === 1 ? 0 : null);

  function pick(value) {
    const chosen =
      choose?.(values, open, value) ?? values.map((old, at) => (at === open ? value : old));
    if (items.length === 1) return onDone(chosen);
    setValues(chosen);
    setOpen(null);
  }

  if (open !== null) {
    return (
      <Sheet
        title={items[open].name}
        closeLabel="Back"
        onClose={items.length === 1 ? onClose : () => setOpen(null)}
      >
        {options.map(({ value, label }) => (
          <Option
            key={String(value)}
            label={label}
            chosen={value === values[open]}
            onPress={() => pick(value)}
          />
        ))}
      </Sheet>
    );
  }
  return (
    <Sheet
      title={title}
      closeLabel="Cancel"
      onClose={onClose}
      actions={<Button kind="main" label="Done" onPress={() => onDone(values)} />}
    >
      {items.map(({ name, detail }, index) => {
        const label = options.find(({ value }) => value === values[index])?.label ?? 'Choose';
        return (
          <LinkRow
            key={index}
            icon={values[index] ? 'checkmark-circle' : 'ellipse-outline'}
            label={`${name} → ${label}`}
            detail={detail}
            onPress={() => setOpen(index)}
          />
        );
      })}
    </Sheet>
  );
}
