import { Module } from '@nestjs/common';
import { SessionsModule } from '../sessions/sessions.module';
import { LiveGateway } from './live.gateway';

@Module({ imports: [SessionsModule], providers: [LiveGateway], exports: [LiveGateway] })
export class LiveModule {}
