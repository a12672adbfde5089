import { memo, useEffect, useState } from 'react';
import { Chips } from '@/components';
import { useScanTargets } from '@/hooks/boarding';
import { ScanDesk } from './ScanDesk';

const ANY = { value: 'any', label: 'Any trip today', target: {} };

const Chooser = memo(function Chooser({ value, onChange }) {
  const options = [ANY, ...useScanTargets()];
  const gone = !options.some((option) => option.value === value);
  useEffect(() => {
    if (gone) onChange(ANY);
  }, [gone, onChange]);
  const choose = (next) => onChange(options.find((option) => option.value === next));
  return <Chips scroll label="Boarding" options={options} value={value} onChange={choose} />;
});

export function ScanScreen() {
  const [{ value, target }, setChoice] = useState(ANY);
  return (
    <ScanDesk
      caption="Check-in"
      title="Scan"
      target={target}
      chooser={<Chooser value={value} onChange={setChoice} />}
    />
  );
}
