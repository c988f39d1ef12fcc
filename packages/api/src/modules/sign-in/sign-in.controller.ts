import { Body, Controller, Ip, Post } from '@nestjs/common';
import { normalizeIp } from '@nestjs/throttler';
import {
  type CodeRequest,
  codeRequestSchema,
  type CodeSent,
  codeSentSchema,
  type Session,
  sessionSchema,
  type VerifyRequest,
  verifyRequestSchema,
} from '@organizer/shared';
import { Answers } from '../../common/route.decorator';
import { OpenToAll, SignedIn } from '../../common/session.guard';
import type { Caller } from '../sessions/sessions.service';
import { CodesService } from './codes.service';
import { SignInService } from './sign-in.service';

@Controller('auth')
export class SignInController {
  constructor(
    private readonly codes: CodesService,
    private readonly accounts: SignInService,
  ) {}

  @Post('email')
  @OpenToAll()
  @Answers('Send a sign-in code', codeSentSchema)
  sendCode(@Body({ schema: codeRequestSchema }) body: CodeRequest, @Ip() ip: string): Promise<CodeSent> {
    return this.codes.send(body.email, normalizeIp(ip));
  }

  @Post('verify')
  @OpenToAll()
  @Answers('Exchange a code for a session', sessionSchema)
  async verify(@Body({ schema: verifyRequestSchema }) body: VerifyRequest): Promise<Session> {
    return this.accounts.signIn(await this.codes.redeem(body.requestId, body.code), body.zone);
  }

  @Post('sign-out')
  @Answers('End this session')
  signOut(@SignedIn() caller: Caller): Promise<void> {
    return this.accounts.signOut(caller);
  }
}
