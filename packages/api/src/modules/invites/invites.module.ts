import { Module } from '@nestjs/common';
import { RowsModule } from '../rows/rows.module';
import { InvitesController } from './invites.controller';
import { InvitesService } from './invites.service';

@Module({ imports: [RowsModule], controllers: [InvitesController], providers: [InvitesService] })
export class InvitesModule {}
