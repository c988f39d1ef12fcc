import { randomInt, randomUUID, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { HttpStatus, Inject, Injectable, Logger } from '@nestjs/common';
import { type CodeSent, MINUTE_MS, SIGN_IN_CODE_DIGITS } from '@organizer/shared';
import { Clock } from '../../common/clock';
import { describeFailure } from '../../common/describe-failure';
import { Refusal, tooMany } from '../../common/refusal';
import { SETTINGS, type Settings } from '../../settings';
import { DatabaseService } from '../database/database.service';
import { RateLimitsService } from '../rate-limits/rate-limits.service';
import { CODE_MINUTES, CodeMailer } from './code-mailer';

const HOUR_MS = 60 * MINUTE_MS;
const CODES_PER_EMAIL = { max: 10, windowMs: HOUR_MS };
const TRIES_PER_EMAIL = { max: 10, windowMs: HOUR_MS };
const TRIES_PER_CODE = { max: 5, windowMs: CODE_MINUTES * MINUTE_MS };

/** Salted with the request's random id. */
async function hashCode(code: string, requestId: string): Promise<Buffer> {
  return (await promisify(scrypt)(code, requestId, 32)) as Buffer;
}

const codeExpired = (): Refusal =>
  new Refusal(HttpStatus.BAD_REQUEST, 'code_expired', 'This code no longer works. Ask for a new one.');

/** One-time codes. Nothing here looks at accounts, so known and unknown addresses are treated alike. */
@Injectable()
export class CodesService {
  private readonly logger = new Logger('Mail');

  constructor(
    private readonly db: DatabaseService,
    private readonly clock: Clock,
    private readonly mailer: CodeMailer,
    private readonly limits: RateLimitsService,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  async send(email: string, network: string): Promise<CodeSent> {
    const codesPerNetwork = { max: this.settings.SIGN_INS_PER_HOUR, windowMs: HOUR_MS };
    const isAllowed =
      (await this.limits.take(`network:${network}`, codesPerNetwork)) &&
      (await this.limits.take(`codes:${email}`, CODES_PER_EMAIL));
    if (!isAllowed) throw tooMany('Too many codes were asked for. Please try again in an hour.');

    const id = randomUUID();
    const code = String(randomInt(10 ** SIGN_IN_CODE_DIGITS)).padStart(SIGN_IN_CODE_DIGITS, '0');
    const codeHash = (await hashCode(code, id)).toString('base64');
    const expiresAt = this.clock.date(CODE_MINUTES * MINUTE_MS);
    await this.db.signInCode.create({ data: { id, email, codeHash, expiresAt } });
    await this.mailer.send(email, code).catch((error: unknown) => {
      this.logger.error(describeFailure(error));
      throw new Refusal(
        HttpStatus.BAD_GATEWAY,
        'mail_failed',
        'The code could not be sent. Please try again.',
      );
    });
    return { requestId: id, sentTo: this.settings.SMTP_URL ? 'email' : 'terminal' };
  }

  /** Uses the code up and gives the address that it proves. */
  async redeem(requestId: string, code: string): Promise<string> {
    const sent = await this.db.signInCode.findUnique({ where: { id: requestId } });
    if (!sent || sent.expiresAt <= this.clock.date()) throw codeExpired();
    // Tries are counted first, and by address too, so neither parallel guesses nor a new code gains any.
    if (!(await this.limits.take(`tries:${requestId}`, TRIES_PER_CODE))) throw codeExpired();
    if (!(await this.limits.take(`tries:${sent.email}`, TRIES_PER_EMAIL))) {
      throw tooMany('Too many wrong codes. Please try again in an hour.');
    }
    if (!timingSafeEqual(await hashCode(code, requestId), Buffer.from(sent.codeHash, 'base64'))) {
      throw new Refusal(
        HttpStatus.BAD_REQUEST,
        'code_wrong',
        'That code is not right. Check it and try again.',
      );
    }
    const { count } = await this.db.signInCode.deleteMany({ where: { id: requestId } });
    if (count === 0) throw codeExpired();
    await this.limits.reset([`tries:${sent.email}`, `codes:${sent.email}`]);
    return sent.email;
  }
}
