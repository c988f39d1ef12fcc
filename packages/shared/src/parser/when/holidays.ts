import { addDaysTo } from '../../time/wall-clock';
import { dayIn, nthWeekday } from './calendar-days';
import { LUNAR_HOLIDAYS } from './lunar-holidays.data';
import { LAST } from './when';

type Rule = (year: number, country: string) => string | undefined;

const [MONDAY, THURSDAY, SUNDAY] = [0, 3, 6];

/** The anonymous Gregorian computus. */
function easterSunday(year: number): string {
  const [golden, century] = [year % 19, Math.floor(year / 100)];
  const moonShift = Math.floor((century - Math.floor((century + 8) / 25) + 1) / 3);
  const fullMoon = (19 * golden + century - Math.floor(century / 4) - moonShift + 15) % 30;
  const toSunday = (32 + 2 * (century % 4) + 2 * Math.floor((year % 100) / 4) - fullMoon - (year % 4)) % 7;
  const lateMoon = Math.floor((golden + 11 * fullMoon + 22 * toSunday) / 451);
  return addDaysTo(dayIn(year, 3, 22), fullMoon + toSunday - 7 * lateMoon);
}

const on =
  (month: number, day: number): Rule =>
  (year) =>
    dayIn(year, month, day);
const nth =
  (count: number, weekday: number, month: number, daysLater = 0): Rule =>
  (year) =>
    addDaysTo(nthWeekday(year, month, weekday, count), daysLater);
const fromEaster =
  (days: number): Rule =>
  (year) =>
    addDaysTo(easterSunday(year), days);
const byCountry =
  (usual: Rule, others: Record<string, Rule>): Rule =>
  (year, country) =>
    (others[country] ?? usual)(year, country);
const lunar =
  (name: keyof typeof LUNAR_HOLIDAYS): Rule =>
  (year) =>
    LUNAR_HOLIDAYS[name].split(' ').find((day) => day.startsWith(String(year)));

/** Each holiday by its names, longest first. A final "'s" may be said or not, and so may "day". */
const HOLIDAYS: Record<string, Rule> = {
  "new year's eve|nye|hogmanay": on(12, 31),
  "new year's": on(1, 1),
  'christmas eve|xmas eve': on(12, 24),
  'christmas|xmas': on(12, 25),
  'boxing day': on(12, 26),
  "valentine's|st valentine's|saint valentine's": on(2, 14),
  "st patrick's|saint patrick's|st paddy's": on(3, 17),
  "april fool's|april fools": on(4, 1),
  'groundhog day': on(2, 2),
  "international women's day|women's day": on(3, 8),
  'earth day': on(4, 22),
  'anzac day': on(4, 25),
  'australia day|republic day': on(1, 26),
  "may day|international workers day|worker's day": on(5, 1),
  'cinco de mayo': on(5, 5),
  juneteenth: on(6, 19),
  'canada day': on(7, 1),
  'bastille day': on(7, 14),
  'independence day': byCountry(on(7, 4), { IN: on(8, 15) }),
  halloween: on(10, 31),
  "all saint's day": on(11, 1),
  'bonfire night|guy fawkes night|guy fawkes': on(11, 5),
  "veteran's day|remembrance day": on(11, 11),
  'martin luther king jr day|martin luther king day|mlk day': nth(3, MONDAY, 1),
  "president's day|washington's birthday": nth(3, MONDAY, 2),
  'memorial day': nth(LAST, MONDAY, 5),
  'labor day|labour day': byCountry(nth(1, MONDAY, 9), { GB: on(5, 1), IE: on(5, 1), IN: on(5, 1) }),
  "columbus day|indigenous people's day": nth(2, MONDAY, 10),
  thanksgiving: byCountry(nth(4, THURSDAY, 11), { CA: nth(2, MONDAY, 10) }),
  'black friday': nth(4, THURSDAY, 11, 1),
  'cyber monday': nth(4, THURSDAY, 11, 4),
  'mothering sunday': fromEaster(-21),
  "mother's day": byCountry(nth(2, SUNDAY, 5), { GB: fromEaster(-21), IE: fromEaster(-21) }),
  "father's day": byCountry(nth(3, SUNDAY, 6), { AU: nth(1, SUNDAY, 9), NZ: nth(1, SUNDAY, 9) }),
  'mardi gras|shrove tuesday|pancake day': fromEaster(-47),
  'ash wednesday': fromEaster(-46),
  'palm sunday': fromEaster(-7),
  'good friday': fromEaster(-2),
  'easter monday': fromEaster(1),
  'easter sunday|easter': fromEaster(0),
  'eid al adha|eid ul adha': lunar('eidAlAdha'),
  'eid al fitr|eid ul fitr|eid': lunar('eidAlFitr'),
  ramadan: lunar('ramadan'),
  'chinese new year|lunar new year': lunar('lunarNewYear'),
  passover: lunar('passover'),
  'rosh hashanah': lunar('roshHashanah'),
  'yom kippur': lunar('yomKippur'),
  'hanukkah|chanukah': lunar('hanukkah'),
};

export const HOLIDAY = `((${Object.keys(HOLIDAYS)
  .join('|')
  .replace(/(\w+)'s/g, "($1|$1s|$1's)")}) day?)`;

const plain = (name: string): string => name.replace(/'?s\b| day$/g, '');

export const holidayNamed = (name: string): string | undefined =>
  Object.keys(HOLIDAYS).find((names) => names.split('|').some((known) => plain(known) === plain(name)));

export const holidayIn = (holiday: string, year: number, country: string): string | undefined =>
  HOLIDAYS[holiday]?.(year, country);
