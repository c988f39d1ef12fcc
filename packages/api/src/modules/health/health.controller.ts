import { Controller, Get } from '@nestjs/common';
import { z } from 'zod';
import { Answers } from '../../common/route.decorator';
import { OpenToAll } from '../../common/session.guard';
import { HealthService } from './health.service';

const healthSchema = z.object({ status: z.literal('ok') });

@Controller('health')
export class HealthController {
  constructor(private readonly health: HealthService) {}

  @Get()
  @OpenToAll()
  @Answers('Whether the server and its database answer', healthSchema)
  async check(): Promise<z.infer<typeof healthSchema>> {
    await this.health.pingDatabase();
    return { status: 'ok' };
  }
}
