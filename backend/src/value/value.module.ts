import { Module } from '@nestjs/common';
import { LogModule } from '../log/log.module.ts';
import { VehiclesModule } from '../vehicles/vehicles.module.ts';
import { ValueController } from './value.controller.ts';
import { ValueService } from './value.service.ts';

@Module({ imports: [VehiclesModule, LogModule], controllers: [ValueController], providers: [ValueService] })
export class ValueModule {}
