const ROUGH = { gustKmh: 40, waveM: 2 };

export const isRough = ({ gustKmh, waveM }) => gustKmh > ROUGH.gustKmh || waveM > ROUGH.waveM;
