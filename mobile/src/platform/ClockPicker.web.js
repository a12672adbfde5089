import { unstable_createElement as createElement } from 'react-native-web';

export const ClockPicker = ({ mode, value, onChange, label, boxStyle, textStyle }) =>
  createElement('input', {
    type: mode,
    value,
    'aria-label': label,
    style: [boxStyle, textStyle, { borderStyle: 'solid', boxSizing: 'border-box', width: '100%' }],
    onChange: (event) => onChange(event.target.value),
  });
