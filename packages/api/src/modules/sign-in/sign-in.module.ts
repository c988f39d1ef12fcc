import { Module } from '@nestjs/common';
import { LiveModule } from '../live/live.module';
import { RateLimitsModule } from '../rate-limits/rate-limits.module';
import { RowsModule } from '../rows/rows.module';
import { SessionsModule } from '../sessions/sessions.module';
import { CodesService } from './codes.service';
import { SignInController } from './sign-in.controller';
import { SignInService } from './sign-in.service';

@Module({
  imports: [LiveModule, RateLimitsModule, RowsModule, SessionsModule],
  controllers: [SignInController],
  providers: [CodesService, SignInService],
})
export class SignInModule {}
