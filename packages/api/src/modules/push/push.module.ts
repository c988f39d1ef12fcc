import { Module } from '@nestjs/common';
import { RateLimitsModule } from '../rate-limits/rate-limits.module';
import { PushService } from './push.service';

@Module({ imports: [RateLimitsModule], providers: [PushService], exports: [PushService] })
export class PushModule {}
