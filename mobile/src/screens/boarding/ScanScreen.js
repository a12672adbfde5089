import { memo, useEffect, useState } from 'react';
import { Chips } from '@/components';
import { useGangways } from '@/hooks/boarding';
import { ScanDesk } from './ScanDesk';

const ANY = { value: 'any', label: 'Any trip today', gangway: {} };

const Chooser = memo(function Chooser({ value, onChange }) {
  const options = [ANY, ...useGangways()];
  const gone = !options.some((option) => option.value === value);
  useEffect(() => {
    if (gone) onChange(ANY);
  }, [gone, onChange]);
  const choose = (next) => onChange(options.find((option) => option.value === next));
  return <Chips scroll label="Boarding" options={options} value={value} onChange={choose} />;
});

export function ScanScreen() {
  const [{ value, gangway }, setChoice] = useState(ANY);
  return (
    <ScanDesk
      caption="Check-in"
      title="Scan"
      gangway={gangway}
      chooser={<Chooser value={value} onChange={setChoice} />}
    />
  );
}
