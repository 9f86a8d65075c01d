import { aboutRoutes } from '@chageun/domain/contracts/about';
import type { ResponseOf } from '@chageun/domain/contracts/route';
import { Controller } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { ApiError } from '../common/api-error.ts';
import { Handles } from '../common/handles.ts';
import { Settings } from '../common/settings.ts';
import { describeApi } from './open-api.ts';
import { ServedRoutesService } from './served-routes.service.ts';

@Controller()
export class AboutController {
  private description: ResponseOf<typeof aboutRoutes.openApi> | undefined;

  constructor(
    private readonly database: DataSource,
    private readonly settings: Settings,
    private readonly routes: ServedRoutesService,
  ) {}

  @Handles(aboutRoutes.health)
  async health(): Promise<ResponseOf<typeof aboutRoutes.health>> {
    await this.database.query('SELECT 1').catch((cause: unknown) => {
      throw new ApiError('unavailable', 'The database cannot be reached', { cause });
    });
    return { status: 'ok' };
  }

  @Handles(aboutRoutes.contact)
  contact(): ResponseOf<typeof aboutRoutes.contact> {
    return { email: this.settings.contactEmail };
  }

  @Handles(aboutRoutes.openApi)
  openApi(): ResponseOf<typeof aboutRoutes.openApi> {
    return (this.description ??= describeApi(this.routes.all()));
  }
}
