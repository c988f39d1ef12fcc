import { Module } from '@nestjs/common';
import { RowsModule } from '../rows/rows.module';
import { SearchController } from './search.controller';
import { SearchService } from './search.service';

@Module({ imports: [RowsModule], controllers: [SearchController], providers: [SearchService] })
export class SearchModule {}
