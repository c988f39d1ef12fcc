import { changeHomeZone } from '@/stores/home-zone';

export function useHomeZoneChange(): typeof changeHomeZone {
  return changeHomeZone;
}
