import {
  Body,
  Controller,
  createParamDecorator,
  Delete,
  type ExecutionContext,
  Get,
  Param,
  Post,
  Put,
} from '@nestjs/common';
import { ApiHeader } from '@nestjs/swagger';
import {
  type CalendarChoice,
  calendarChoiceSchema,
  type CalendarLinkRequest,
  calendarLinkRequestSchema,
  type CalendarState,
  calendarStateSchema,
  type CalendarSyncRequest,
  calendarSyncRequestSchema,
  type CalendarSyncResponse,
  calendarSyncResponseSchema,
  GOOGLE_TOKEN_HEADER,
  idSchema,
} from '@organizer/shared';
import type { Request } from 'express';
import { invalid } from '../../common/refusal';
import { Answers } from '../../common/route.decorator';
import { SignedIn } from '../../common/session.guard';
import type { Caller } from '../sessions/sessions.service';
import { CalendarService } from './calendar.service';

const GoogleToken = createParamDecorator((_: unknown, context: ExecutionContext) => {
  const token = context.switchToHttp().getRequest<Request>().header(GOOGLE_TOKEN_HEADER) ?? '';
  if (/^[!-~]+$/.test(token)) return token;
  throw invalid(`Send Google's access token in the ${GOOGLE_TOKEN_HEADER} header.`);
});

const NeedsGoogleToken = ApiHeader({
  name: GOOGLE_TOKEN_HEADER,
  description: "Google's access token",
  required: true,
});

@Controller('calendar')
export class CalendarController {
  constructor(private readonly service: CalendarService) {}

  @Get()
  @Answers('The link to Google Calendar and its open questions', calendarStateSchema)
  state(@SignedIn() { userId }: Caller): Promise<CalendarState> {
    return this.service.state(userId);
  }

  @Get('choices')
  @NeedsGoogleToken
  @Answers('The Google calendars that events can be written to', calendarChoiceSchema.array())
  choices(@GoogleToken() token: string): Promise<CalendarChoice[]> {
    return this.service.choices(token);
  }

  @Put('link')
  @NeedsGoogleToken
  @Answers('Connect Google Calendar, or choose another calendar', calendarStateSchema)
  connect(
    @SignedIn() { userId }: Caller,
    @GoogleToken() token: string,
    @Body({ schema: calendarLinkRequestSchema }) { calendarId }: CalendarLinkRequest,
  ): Promise<CalendarState> {
    return this.service.connect(userId, token, calendarId);
  }

  @Delete('link')
  @Answers('Disconnect Google Calendar and drop the imported events', calendarStateSchema)
  disconnect(@SignedIn() { userId }: Caller): Promise<CalendarState> {
    return this.service.disconnect(userId);
  }

  @Post('sync')
  @NeedsGoogleToken
  @Answers("Take in Google's changes and send the app's", calendarSyncResponseSchema)
  sync(
    @SignedIn() { userId }: Caller,
    @GoogleToken() token: string,
    @Body({ schema: calendarSyncRequestSchema }) { canRenew }: CalendarSyncRequest,
  ): Promise<CalendarSyncResponse> {
    return this.service.sync(userId, token, canRenew);
  }

  @Post('keep/:itemId')
  @Answers('Keep an event that was deleted in Google', calendarStateSchema)
  keep(
    @SignedIn() { userId }: Caller,
    @Param('itemId', { schema: idSchema }) itemId: string,
  ): Promise<CalendarState> {
    return this.service.keep(userId, itemId);
  }
}
