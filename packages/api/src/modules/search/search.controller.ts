import { Controller, Get, Query } from '@nestjs/common';
import { type SearchHit, searchHitSchema, type SearchQuery, searchQuerySchema } from '@organizer/shared';
import { Answers } from '../../common/route.decorator';
import { SignedIn } from '../../common/session.guard';
import type { Caller } from '../sessions/sessions.service';
import { SearchService } from './search.service';

@Controller('search')
export class SearchController {
  constructor(private readonly service: SearchService) {}

  @Get()
  @Answers('Find items and entries, as the app does', searchHitSchema.array())
  search(
    @SignedIn() { userId }: Caller,
    @Query({ schema: searchQuerySchema }) query: SearchQuery,
  ): Promise<SearchHit[]> {
    return this.service.search(userId, query);
  }
}
