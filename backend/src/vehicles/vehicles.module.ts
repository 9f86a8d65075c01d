import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.ts';
import { CatalogueModule } from '../catalogue/catalogue.module.ts';
import { VehiclesController } from './vehicles.controller.ts';
import { VehiclesService } from './vehicles.service.ts';

@Module({
  imports: [AuthModule, CatalogueModule],
  controllers: [VehiclesController],
  providers: [VehiclesService],
  exports: [VehiclesService],
})
export class VehiclesModule {}
