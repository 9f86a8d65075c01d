import { Module } from '@nestjs/common';
import { CatalogueModule } from '../catalogue/catalogue.module.ts';
import { ServiceItemsService } from './service-items.service.ts';

@Module({ imports: [CatalogueModule], providers: [ServiceItemsService], exports: [ServiceItemsService] })
export class ServiceItemsModule {}
