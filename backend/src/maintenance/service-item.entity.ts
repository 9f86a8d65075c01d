import type { FuelType } from '@chageun/domain/contracts/common';
import type { ServiceItem } from '@chageun/domain/contracts/maintenance';
import { Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';

/** Imports change items in place and nothing deletes them, so an id in a log stays good. */
@Entity('service_items')
@Index('service_items_of_model', ['model', 'key'], { unique: true })
export class ServiceItemEntity implements ServiceItem {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('text', { name: 'model_key' })
  @ForeignKey('models')
  model!: string;

  @Column('text')
  key!: string;

  @Column('text')
  name!: string;

  @Column('text', { nullable: true })
  nameEn!: string | null;

  @Column('integer', { nullable: true })
  intervalKm!: number | null;

  @Column('integer', { nullable: true })
  intervalMonths!: number | null;

  @Column('integer')
  priceLowKrw!: number;

  @Column('integer')
  priceHighKrw!: number;

  @Column('text')
  guideText!: string;

  @Column('text', { nullable: true })
  guideTextEn!: string | null;

  @Column('text', { array: true, default: '{}' })
  fuelTypes!: FuelType[];

  @Column('text', { array: true, default: '{}' })
  aliases!: string[];
}
