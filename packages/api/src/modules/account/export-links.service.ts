import { HttpStatus, Injectable } from '@nestjs/common';
import { type ExportLink, MINUTE_MS } from '@organizer/shared';
import { Clock } from '../../common/clock';
import { Refusal } from '../../common/refusal';
import { hashToken, randomToken } from '../../common/secrets';
import { DatabaseService } from '../database/database.service';

// Not single-use: a phone's browser may ask once itself and once through the download manager.
const LINK_MS = 2 * MINUTE_MS;

/** The app writes no files, so it hands the download to the browser by a link. A session has one at a time. */
@Injectable()
export class ExportLinksService {
  constructor(
    private readonly db: DatabaseService,
    private readonly clock: Clock,
  ) {}

  async make(sessionId: string): Promise<ExportLink> {
    const token = randomToken();
    const fields = { tokenHash: hashToken(token), expiresAt: this.clock.date(LINK_MS) };
    await this.db.exportLink.upsert({
      where: { sessionId },
      create: { sessionId, ...fields },
      update: fields,
    });
    return { token };
  }

  async ownerOf(token: string): Promise<string> {
    const link = await this.db.exportLink.findUnique({
      where: { tokenHash: hashToken(token), expiresAt: { gt: this.clock.date() } },
      include: { session: true },
    });
    if (link) return link.session.userId;
    throw new Refusal(HttpStatus.GONE, 'link_expired', 'This link has expired. Tap "Export my data" again.');
  }
}
