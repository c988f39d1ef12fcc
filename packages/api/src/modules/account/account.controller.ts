import { Body, Controller, Delete, Get, Patch } from '@nestjs/common';
import {
  type AccountExport,
  accountExportSchema,
  type Profile,
  type ProfileChange,
  profileChangeSchema,
  profileSchema,
} from '@organizer/shared';
import { Answers } from '../../common/route.decorator';
import { SignedIn } from '../../common/session.guard';
import { RowsService } from '../rows/rows.service';
import type { Caller } from '../sessions/sessions.service';
import { RowWriter } from '../writes/row-writer.service';
import { AccountService } from './account.service';

@Controller('account')
export class AccountController {
  constructor(
    private readonly accounts: AccountService,
    private readonly rows: RowsService,
    private readonly writer: RowWriter,
  ) {}

  @Get()
  @Answers('Read your profile', profileSchema)
  read(@SignedIn() { userId }: Caller): Promise<Profile> {
    return this.rows.get(userId, 'profile', userId);
  }

  @Patch()
  @Answers('Change your profile', profileSchema)
  update(
    @SignedIn() caller: Caller,
    @Body({ schema: profileChangeSchema }) body: ProfileChange,
  ): Promise<Profile> {
    return this.writer.update(caller, 'profile', caller.userId, body);
  }

  @Get('export')
  @Answers('Get all of your data', accountExportSchema)
  export(@SignedIn() { userId }: Caller): Promise<AccountExport> {
    return this.accounts.export(userId);
  }

  @Delete()
  @Answers('Delete your account and all that it owns')
  delete(@SignedIn() { userId }: Caller): Promise<void> {
    return this.accounts.delete(userId);
  }
}
