import { Injectable } from '@nestjs/common';
import { type DeviceToken, type List, MINUTE_MS } from '@organizer/shared';
import { DatabaseService } from '../database/database.service';
import { RateLimitsService } from '../rate-limits/rate-limits.service';
import type { Caller } from '../sessions/sessions.service';
import { PushSender } from './push-sender';

const PUSHES_PER_LIST = { max: 1, windowMs: 5 * MINUTE_MS };

@Injectable()
export class PushService {
  constructor(
    private readonly db: DatabaseService,
    private readonly sender: PushSender,
    private readonly limits: RateLimitsService,
  ) {}

  /** A session has one device, and a device one session: whoever signed in on it last. */
  async register({ userId, sessionId }: Caller, { pushId, platform }: DeviceToken): Promise<void> {
    const holder = { sessionId, platform };
    await this.db.deviceToken.upsert({ where: { pushId }, create: { pushId, ...holder }, update: holder });
    await this.db.deviceToken.deleteMany({ where: { sessionId, pushId: { not: pushId } } });
    await this.sender.register(userId, pushId);
  }

  /** As `notifyOthers`, but at most once in five minutes for a list. */
  async notifyActivity(list: List, actorId: string, deed: string): Promise<void> {
    if (list.members.length > 1 && (await this.limits.take(`push:${list.id}`, PUSHES_PER_LIST))) {
      await this.notifyOthers(list, actorId, deed);
    }
  }

  /** Tells every member but the one who acted: "Sam" followed by the deed. */
  async notifyOthers({ id, name, members }: List, actorId: string, deed: string): Promise<void> {
    const userIds = members.map(({ userId }) => userId).filter((userId) => userId !== actorId);
    if (userIds.length === 0) return;
    const actor = members.find(({ userId }) => userId === actorId)?.displayName || 'Someone';
    const devices = await this.db.deviceToken.findMany({ where: { session: { userId: { in: userIds } } } });
    const pushIds = devices.map(({ pushId }) => pushId);
    await this.sender.notifyList(id, { title: name, body: `${actor} ${deed}`, userIds, pushIds });
  }
}
