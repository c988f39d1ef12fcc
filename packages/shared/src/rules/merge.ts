import { SCHEDULE_FIELDS } from './schedule';

const TICK_WINS_WITHIN_MS = 10_000;
/** Far more than the devices that can write one field without seeing each other. */
const MAX_CONTENDERS = 64;

/** A value written to a field that no later write has knowingly replaced. */
interface Contender {
  value: unknown;
  time: number;
  device: string;
  rev: number;
}

/** By field, oldest first. */
type Contenders = Record<string, Contender[]>;

export interface Stamp {
  /** When the edit was made, on the server's clock. */
  time: number;
  device: string;
  /** The revision of the row that the writer had seen. */
  baseRev: number;
}

export interface Mergeable {
  rev: number;
  updatedAt: string;
  deletedAt: string | null;
  contenders: Contenders | null;
}

/** The time of an edit on the server's clock, however wrong the device's clock is. */
export function writeTime(updatedAt: string, sentAt: string, now: number): number {
  const age = Date.parse(sentAt) - Date.parse(updatedAt);
  return Math.max(0, Math.min(now, now - age));
}

function groupSchedule(fields: object): [string, unknown][] {
  const entries = Object.entries(fields).filter(([, value]) => value !== undefined);
  const isSchedule = ([field]: [string, unknown]): boolean => SCHEDULE_FIELDS.some((name) => name === field);
  const schedule = entries.filter(isSchedule);
  const others = entries.filter((entry) => !isSchedule(entry));
  return schedule.length === 0 ? others : [...others, ['schedule', Object.fromEntries(schedule)]];
}

function winnerOf(field: string, rivals: Contender[]): Contender {
  const latest = rivals.reduce((best, rival) => (rival.time >= best.time ? rival : best));
  if (field !== 'checked') return latest;
  const isCloseTick = ({ value, time }: Contender): boolean =>
    value === true && latest.time - time <= TICK_WINS_WITHIN_MS;
  return rivals.find(isCloseTick) ?? latest;
}

function asRowFields(field: string, { value, time }: Contender): unknown {
  if (field === 'deleted') return { deletedAt: value ? new Date(time).toISOString() : null };
  return field === 'schedule' ? value : { [field]: value };
}

/**
 * The row after a write, at revision `rev`. Per field, a write replaces what its device wrote or had seen,
 * and competes with the rest: the latest wins, unless a tick is within ten seconds of it.
 */
export function mergeWrite<Row extends Mergeable>(row: Row, fields: object, stamp: Stamp, rev: number): Row {
  const { time, device, baseRev } = stamp;
  const contenders = { ...row.contenders };
  const updatedAt = new Date(Math.max(time, Date.parse(row.updatedAt))).toISOString();
  const merged = { ...row, rev, updatedAt, contenders };
  for (const [field, value] of groupSchedule(fields)) {
    const unseen = (contenders[field] ?? []).filter(
      (rival) => rival.device !== device && rival.rev > baseRev,
    );
    const rivals = [...unseen, { value, time, device, rev }]
      .sort((a, b) => a.time - b.time || a.rev - b.rev)
      .slice(-MAX_CONTENDERS);
    contenders[field] = rivals;
    Object.assign(merged, asRowFields(field, winnerOf(field, rivals)));
  }
  return merged;
}
