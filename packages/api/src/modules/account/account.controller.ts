import { Body, Controller, Delete, Get, HttpStatus, Param, Patch, Post, Res } from '@nestjs/common';
import {
  type AccountExport,
  accountExportSchema,
  type ExportLink,
  exportLinkSchema,
  type Profile,
  type ProfileChange,
  profileChangeSchema,
  profileSchema,
} from '@organizer/shared';
import type { Response } from 'express';
import { Answers } from '../../common/route.decorator';
import { OpenToAll, SignedIn } from '../../common/session.guard';
import { RowsService } from '../rows/rows.service';
import type { Caller } from '../sessions/sessions.service';
import { RowWriter } from '../writes/row-writer.service';
import { AccountService } from './account.service';
import { ExportLinksService } from './export-links.service';

@Controller('account')
export class AccountController {
  constructor(
    private readonly accounts: AccountService,
    private readonly exportLinks: ExportLinksService,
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

  @Post('export/links')
  @Answers('Make a link that downloads your data, good for two minutes', exportLinkSchema, HttpStatus.CREATED)
  makeExportLink(@SignedIn() { sessionId }: Caller): Promise<ExportLink> {
    return this.exportLinks.make(sessionId);
  }

  @Get('export/links/:token')
  @OpenToAll()
  @Answers('Download all of your data as a file', accountExportSchema)
  async download(
    @Param('token') token: string,
    @Res({ passthrough: true }) response: Response,
  ): Promise<AccountExport> {
    const data = await this.accounts.export(await this.exportLinks.ownerOf(token));
    response.attachment(`voice-organizer-${data.exportedAt.slice(0, 10)}.json`);
    return data;
  }

  @Delete()
  @Answers('Delete your account and all that it owns')
  delete(@SignedIn() { userId }: Caller): Promise<void> {
    return this.accounts.delete(userId);
  }
}
