import { describe, expect, it } from 'vitest';
import { fromWall, toWall } from '../src';

const iso = (instant) => new Date(instant).toISOString();

describe.each(['UTC', 'America/New_York', 'Pacific/Auckland'])('on a device in %s', (deviceZone) => {
  const inDeviceZone = (test) => () => {
    process.env.TZ = deviceZone;
    test();
  };

  it(
    "shows Berlin's time during New York's daylight-saving gap",
    inDeviceZone(() => {
      expect(toWall(Date.parse('2027-03-14T01:30:00Z'), 'Europe/Berlin')).toEqual({
        day: '2027-03-14',
        minutes: 150,
      });
    }),
  );

  it(
    'moves a skipped time forward',
    inDeviceZone(() => {
      expect(iso(fromWall({ day: '2027-03-14', minutes: 150 }, 'America/New_York'))).toBe(
        '2027-03-14T07:30:00.000Z',
      );
    }),
  );

  it(
    'takes the first of a repeated time',
    inDeviceZone(() => {
      expect(iso(fromWall({ day: '2027-11-07', minutes: 90 }, 'America/New_York'))).toBe(
        '2027-11-07T05:30:00.000Z',
      );
    }),
  );

  it(
    'handles half-hour zones and the hours after a change',
    inDeviceZone(() => {
      expect(iso(fromWall({ day: '2027-01-04', minutes: 0 }, 'Asia/Kolkata'))).toBe(
        '2027-01-03T18:30:00.000Z',
      );
      expect(iso(fromWall({ day: '2027-03-14', minutes: 450 }, 'America/New_York'))).toBe(
        '2027-03-14T11:30:00.000Z',
      );
    }),
  );
});
