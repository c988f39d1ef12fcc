import { itemSchema, profileSchema, zoneSchema } from '@organizer/shared';
import { deviceZone } from '@/lib/device';

// An older phone may not know a zone that was set on another device. The instants are right all the same,
// so its own zone stands in; otherwise that one row would make every answer unreadable.
const localZoneSchema = zoneSchema.catch(deviceZone);

export const localProfileSchema = profileSchema.extend({ homeZone: localZoneSchema });
export const localItemSchema = itemSchema.extend({ zone: localZoneSchema });
