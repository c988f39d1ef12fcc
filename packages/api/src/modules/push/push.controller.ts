import { Body, Controller, Post } from '@nestjs/common';
import { type DeviceToken, deviceTokenSchema } from '@organizer/shared';
import { Answers } from '../../common/route.decorator';
import { SignedIn } from '../../common/session.guard';
import type { Caller } from '../sessions/sessions.service';
import { PushService } from './push.service';

@Controller('device-tokens')
export class PushController {
  constructor(private readonly push: PushService) {}

  @Post()
  @Answers('Register this device for push messages, until its session ends')
  register(
    @SignedIn() caller: Caller,
    @Body({ schema: deviceTokenSchema }) device: DeviceToken,
  ): Promise<void> {
    return this.push.register(caller, device);
  }
}
