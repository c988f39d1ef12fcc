import { Module } from '@nestjs/common';
import { PushModule } from '../push/push.module';
import { WritesService } from './writes.service';

@Module({ imports: [PushModule], providers: [WritesService], exports: [WritesService] })
export class WritesModule {}
