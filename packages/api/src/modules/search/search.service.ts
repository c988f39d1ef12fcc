import { Injectable } from '@nestjs/common';
import {
  buildSearchIndex,
  type RowKind,
  type RowOf,
  search,
  type SearchHit,
  type SearchQuery,
} from '@organizer/shared';
import { RowsService } from '../rows/rows.service';

@Injectable()
export class SearchService {
  constructor(private readonly rows: RowsService) {}

  /** The query never reaches SQL: the rule that the app uses runs over the same rows here. */
  async search(userId: string, query: SearchQuery): Promise<SearchHit[]> {
    const table = async <Kind extends RowKind>(kind: Kind): Promise<Map<string, RowOf<Kind>>> =>
      new Map((await this.rows.findLive(userId, kind)).map((row) => [row.id, row]));
    const [profile, item, entry, list, capture] = await Promise.all([
      this.rows.get(userId, 'profile', userId),
      table('item'),
      table('entry'),
      table('list'),
      table('capture'),
    ]);
    return search(buildSearchIndex({ item, entry, list, capture }), query, profile.homeZone);
  }
}
