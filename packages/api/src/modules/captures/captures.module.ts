import { Module } from '@nestjs/common';
import { RowsModule } from '../rows/rows.module';
import { WritesModule } from '../writes/writes.module';
import { CapturesController } from './captures.controller';

@Module({ imports: [RowsModule, WritesModule], controllers: [CapturesController] })
export class CapturesModule {}
