import * as activities from '@/services/activities';
import { online, recordIn, useRead } from './behaviours';

export const useActivities = () => useRead(activities.list());
export const useActivity = (id) => recordIn(useActivities(), id);
export const saveActivity = online(activities.save);
