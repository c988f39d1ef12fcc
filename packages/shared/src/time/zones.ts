import { foldText } from '../text/fold';
import { PLACES, ZONE_NAMES } from './zones.data';

export interface ZoneMatch {
  zone: string;
  /** The place that matched, which need not be the one that the zone is named after. */
  city: string;
}

const MAX_MATCHES = 30;

/** Names in everyday use that the generated table spells another way. */
const OTHER_NAMES: Record<string, string[]> = {
  'America/New_York': ['NYC', 'NY', 'New York City', 'Washington', 'DC', 'Philly'],
  'America/Los_Angeles': ['LA', 'SF', 'Vegas', 'San Jose', 'Bay Area'],
  'Europe/London': ['UK', 'England', 'Scotland', 'Wales', 'Britain'],
  'Europe/Amsterdam': ['Holland'],
  'Europe/Copenhagen': ['Copenhagen'],
  'Asia/Kolkata': ['Bangalore', 'Bengaluru', 'Bombay', 'Calcutta', 'Madras', 'Gurgaon', 'Noida'],
  'Asia/Dubai': ['UAE'],
  'Asia/Jerusalem': ['Tel Aviv'],
  'Asia/Seoul': ['Korea'],
  'Pacific/Auckland': ['NZ'],
};

/** The city that a zone is named after: "New York" for America/New_York. */
export function zoneCity(zone: string): string {
  return zone.slice(zone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

const placeKey = (name: string): string => foldText(name.replace(/[-_]/g, ' ').replace(/[.,]/g, ''));

let places: Map<string, ZoneMatch> | undefined;

function allPlaces(): Map<string, ZoneMatch> {
  if (places) return places;
  const zones = ZONE_NAMES.split('|');
  const largestFirst = PLACES.split('|').map((place) => {
    const [city = '', index] = place.split('=');
    return { city, zone: zones[Number(index)] ?? 'UTC' };
  });
  const others = Object.entries(OTHER_NAMES).flatMap(([zone, names]) =>
    names.map((city) => ({ city, zone })),
  );
  places = new Map();
  for (const place of [...largestFirst, ...zones.map((zone) => ({ city: zoneCity(zone), zone }))]) {
    const key = placeKey(place.city);
    if (!places.has(key)) places.set(key, place);
  }
  for (const place of others) places.set(placeKey(place.city), place);
  return places;
}

/** The zone of a city, country or state, by its whole name. */
export function zoneOfPlace(name: string): string | undefined {
  return allPlaces().get(placeKey(name))?.zone;
}

/** Zones for a picker, one row each: whole names first, then larger places. No query gives the largest. */
export function searchZones(query: string): ZoneMatch[] {
  const wanted = placeKey(query);
  const entries = [...allPlaces()];
  const byName = entries.filter(([key]) => ` ${key}`.includes(` ${wanted}`)).map(([, place]) => place);
  const byZone = ZONE_NAMES.split('|')
    .filter((zone) => placeKey(zone).includes(wanted))
    .map((zone) => ({ zone, city: zoneCity(zone) }));
  const matches = new Map<string, ZoneMatch>();
  for (const place of [allPlaces().get(wanted), ...byName, ...byZone]) {
    if (place && !matches.has(place.zone)) matches.set(place.zone, place);
  }
  return [...matches.values()].slice(0, MAX_MATCHES);
}
