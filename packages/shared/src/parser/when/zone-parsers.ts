import { zoneOfPlace } from '../../time/zones';
import { ZONE_NAMES } from '../vocabulary/calendar';
import { pieceParser } from './piece';

const TIME = '((standard|daylight|summer)? (savings|saving)? (time zone|timezone|time))';
const ENDS_A_TIME =
  /\d|^([ap]m|o'clock|noon|midday|midnight|morning|afternoon|evening|night|tonight|tomorrow|in|,|\w+day)$/;

const zoneNamed = (name = ''): string | undefined =>
  Object.keys(ZONE_NAMES).find((zone) => ZONE_NAMES[zone]?.split('|').includes(name));

export const zoneParsers = [
  pieceParser(
    `(us|u.s)? (name: ${Object.values(ZONE_NAMES).join('|')}) (!park|station|library|perk|bike|high|hall|market) ${TIME}?`,
    ({ name }) => ({
      zone: zoneNamed(name),
      needs: 'after',
    }),
  ),
  pieceParser(`(my|our|local|home) ${TIME}`, () => ({ needs: 'after' })),
  pieceParser(`(place: /[a-z][a-z.']*/{1,3}) ${TIME}`, ({ place = '' }, { before }) => {
    // The table of places is loaded only when a time came just before.
    const zone = ENDS_A_TIME.test(before) && zoneOfPlace(place);
    return zone ? { zone, needs: 'after' } : undefined;
  }),
];
