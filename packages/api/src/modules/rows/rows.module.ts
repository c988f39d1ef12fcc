import { Module } from '@nestjs/common';
import { LiveModule } from '../live/live.module';
import { RowsService } from './rows.service';

@Module({ imports: [LiveModule], providers: [RowsService], exports: [RowsService] })
export class RowsModule {}
