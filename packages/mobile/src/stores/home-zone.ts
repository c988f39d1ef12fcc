import { isOpen, rezoned, zoneCity, zoneOffset } from '@organizer/shared';
import { deviceZone } from '@/lib/device';
import { hideBanner, showBanner } from './banner.store';
import { edit, itemEdit } from './changes';
import { loadDeviceMemory, remember } from './device-memory.store';
import { say } from './notice.store';
import { commit, selectProfile, useRecords } from './records.store';

const BANNER = 'home-zone';

function settleZone(): void {
  remember({ settledZone: deviceZone() });
  hideBanner(BANNER);
}

/** One action, so that routines never stay behind in the old zone. */
export function changeHomeZone(zone: string): Promise<boolean> {
  const records = useRecords.getState();
  const { id, homeZone } = selectProfile(records);
  settleZone();
  if (zone === homeZone) return Promise.resolve(true);
  const now = Date.now();
  const moves = [...records.tables.item.values()].filter(isOpen).flatMap((item) => {
    const schedule = rezoned(item, homeZone, zone, now);
    return schedule ? [itemEdit(item, schedule)] : [];
  });
  say(`Home time is now ${zoneCity(zone)}`, () => changeHomeZone(homeZone));
  return commit([edit('profile', id, { homeZone: zone }), ...moves]);
}

/** Asks once for each zone that the device arrives in. */
export async function offerDeviceZone(): Promise<void> {
  const { settledZone } = await loadDeviceMemory(selectProfile(useRecords.getState()).id);
  const { homeZone } = selectProfile(useRecords.getState());
  const zone = deviceZone();
  if (zone === settledZone) return hideBanner(BANNER);
  if (zoneOffset(Date.now(), zone) === zoneOffset(Date.now(), homeZone)) return settleZone();
  showBanner({
    id: BANNER,
    message: `This device is on ${zoneCity(zone)} time, and your home zone is ${zoneCity(homeZone)}.`,
    action: { label: `Make ${zoneCity(zone)} the home zone`, run: () => changeHomeZone(zone) },
    onDismiss: settleZone,
  });
}
