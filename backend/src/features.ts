import { AuthModule } from './auth/auth.module.ts';
import { AccountModule } from './account/account.module.ts';
import { PhotosModule } from './photos/photos.module.ts';
import { CatalogueModule } from './catalogue/catalogue.module.ts';
import { VehiclesModule } from './vehicles/vehicles.module.ts';
import { LookupReportsModule } from './lookup-reports/lookup-reports.module.ts';
import { LogModule } from './log/log.module.ts';
import { ReceiptsModule } from './receipts/receipts.module.ts';
import { NotificationsModule } from './notifications/notifications.module.ts';
import { QuestionsModule } from './questions/questions.module.ts';
import { ValueModule } from './value/value.module.ts';
import { MaintenanceModule } from './maintenance/maintenance.module.ts';
import { QuotesModule } from './quotes/quotes.module.ts';
import { ShopsModule } from './shops/shops.module.ts';
import { BookingsModule } from './bookings/bookings.module.ts';
import { EnquiriesModule } from './enquiries/enquiries.module.ts';
import { CommunityModule } from './community/community.module.ts';

export const FEATURES = [
  AuthModule,
  AccountModule,
  PhotosModule,
  CatalogueModule,
  VehiclesModule,
  LookupReportsModule,
  LogModule,
  ReceiptsModule,
  NotificationsModule,
  QuestionsModule,
  ValueModule,
  MaintenanceModule,
  QuotesModule,
  ShopsModule,
  BookingsModule,
  EnquiriesModule,
  CommunityModule,
];
