import { Injectable } from '@nestjs/common';
import {
  type Item,
  type ItemChange,
  type ItemType,
  type NewItem,
  noTiming,
  type Schedule,
  SCHEDULE_FIELDS,
  scheduleOf,
  scheduleSchema,
  timingOf,
  toSchedule,
} from '@organizer/shared';
import { Clock } from '../../common/clock';
import { refusalOf } from '../../common/zod.pipe';
import { RowsService } from '../rows/rows.service';
import type { Caller } from '../sessions/sessions.service';
import { RowWriter } from '../writes/row-writer.service';

const BLANK = { body: null, status: 'open', listId: null, captureId: null } as const;
/** What follows from the rest of a schedule, unless the caller states it. */
const DERIVED_FIELDS = ['reminderAt', 'snoozedUntil', 'repeatFrom'] as const;

/** A schedule is written whole, so what a request leaves out of it is filled in here. */
@Injectable()
export class ItemsService {
  constructor(
    private readonly clock: Clock,
    private readonly rows: RowsService,
    private readonly writer: RowWriter,
  ) {}

  async create(caller: Caller, body: NewItem): Promise<Item> {
    const { homeZone } = await this.rows.get(caller.userId, 'profile', caller.userId);
    const undated = toSchedule('note', noTiming(homeZone), this.clock.now());
    return this.writer.create(caller, 'item', {
      ...BLANK,
      ...body,
      ...this.complete(body.type, undated, body),
    });
  }

  async update(caller: Caller, id: string, body: ItemChange): Promise<Item> {
    const item = await this.rows.get(caller.userId, 'item', id);
    const { type = item.type } = body;
    const isRescheduled = type !== item.type || SCHEDULE_FIELDS.some((field) => field in body);
    const schedule = isRescheduled ? this.complete(type, scheduleOf(item), body) : {};
    return this.writer.update(caller, 'item', id, { ...body, ...schedule });
  }

  private complete(type: ItemType, current: Schedule, given: Partial<Schedule>): Schedule {
    const isMoved = 'startAt' in given || 'dueAt' in given;
    const kept = isMoved
      ? { ...current, startAt: null, dueAt: null, endAt: movedEnd(current, given) }
      : current;
    const schedule = toSchedule(type, timingOf({ ...kept, ...given }), this.clock.now());
    if (!isMoved && !('repeat' in given)) schedule.repeatFrom &&= current.repeatFrom;
    for (const field of DERIVED_FIELDS) if (given[field] !== undefined) schedule[field] = given[field];
    // An end or a reminder can fall outside the years that are stored.
    const checked = scheduleSchema.safeParse(schedule);
    if (!checked.success) throw refusalOf(checked.error.issues);
    return checked.data;
  }
}

/** An event that is moved keeps its length. */
function movedEnd({ startAt, endAt }: Schedule, given: Partial<Schedule>): string | null {
  if (!startAt || !endAt || !given.startAt) return null;
  return new Date(Date.parse(given.startAt) + Date.parse(endAt) - Date.parse(startAt)).toISOString();
}
