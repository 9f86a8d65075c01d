import { Module } from '@nestjs/common';
import { DiscoveryModule } from '@nestjs/core';
import { AboutController } from './about.controller.ts';
import { ServedRoutesService } from './served-routes.service.ts';

@Module({ imports: [DiscoveryModule], controllers: [AboutController], providers: [ServedRoutesService] })
export class AboutModule {}
