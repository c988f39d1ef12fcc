import { create } from 'zustand';
import { storage } from '@/lib/storage';

/** Small things that one device remembers for one account. Losing them only repeats a question. */
export interface DeviceMemory {
  foldedGroups: string[];
  /** The device's zone when the home zone was last settled. */
  settledZone: string | null;
  hasAskedToNotify: boolean;
  /** The banners about reminders that the user has closed. */
  dismissed: string[];
  /** When each item's notification was last opened. */
  answeredAt: Record<string, number>;
}

const BLANK: DeviceMemory = {
  foldedGroups: [],
  settledZone: null,
  hasAskedToNotify: false,
  dismissed: [],
  answeredAt: {},
};

/** `userId` says whose memory has been loaded. */
export const useDeviceMemory = create<DeviceMemory & { userId: string | null }>(() => ({
  ...BLANK,
  userId: null,
}));

const keyOf = (userId: string): string => `${userId}/device-memory`;

export async function loadDeviceMemory(userId: string): Promise<DeviceMemory> {
  const isLoaded = (): boolean => useDeviceMemory.getState().userId === userId;
  if (!isLoaded()) {
    const stored = await storage
      .get(keyOf(userId))
      .then((text) => JSON.parse(text ?? '{}') as Partial<DeviceMemory>)
      .catch(() => ({}));
    if (!isLoaded()) useDeviceMemory.setState({ ...BLANK, ...stored, userId });
  }
  return useDeviceMemory.getState();
}

export function remember(changes: Partial<DeviceMemory>): void {
  useDeviceMemory.setState(changes);
  const { userId, ...memory } = useDeviceMemory.getState();
  if (userId !== null) storage.set([[keyOf(userId), JSON.stringify(memory)]]).catch(() => undefined);
}

export function unloadDeviceMemory(): void {
  useDeviceMemory.setState({ ...BLANK, userId: null });
}
