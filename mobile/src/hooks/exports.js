import { shareCsv } from '@/platform/share';
import { csv } from '@/services/exports';
import { device } from './device';

export const shareExport = async (name, range) =>
  shareCsv(`${name}-${range.from}-${range.to}.csv`, await device.send(csv(name, range)));
