import { Module } from '@nestjs/common';
import { RowsModule } from '../rows/rows.module';
import { MembersController } from './members.controller';
import { MembersService } from './members.service';

@Module({ imports: [RowsModule], controllers: [MembersController], providers: [MembersService] })
export class MembersModule {}
