import type { Trade } from '@chageun/domain/contracts/shops';
import { Column, Entity, ForeignKey, Index, PrimaryColumn, PrimaryGeneratedColumn } from 'typeorm';

@Entity('shops')
@Index('shops_by_position', { synchronize: false })
export class ShopEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('text')
  @Index('shops_by_key', { unique: true })
  key!: string;

  @Column('text')
  name!: string;

  @Column('double precision')
  lat!: number;

  @Column('double precision')
  lng!: number;

  /** The position on a Mercator map. A GiST index on that point hands out shops nearest first. */
  @Column('double precision')
  mapX!: number;

  @Column('double precision')
  mapY!: number;

  @Column('text')
  @Index('shops_by_district', { where: 'certified' })
  district!: string;

  @Column('text', { nullable: true })
  districtEn!: string | null;

  @Column('text')
  address!: string;

  @Column('text')
  phone!: string;

  @Column('text', { array: true })
  services!: string[];

  @Column('text', { array: true })
  trades!: Trade[];

  @Column('boolean')
  certified!: boolean;

  @Column('double precision', { nullable: true })
  rating!: number | null;

  @Column('text')
  hours!: string;
}

@Entity('shop_closed_dates')
export class ClosedDateEntity {
  @PrimaryColumn('uuid')
  @ForeignKey('shops', { onDelete: 'CASCADE' })
  shopId!: string;

  @PrimaryColumn('date')
  date!: string;
}

/** The districts that have certified shops. Each import counts them again, so that no search has to. */
@Entity('shop_districts')
export class ShopDistrictEntity {
  @PrimaryColumn('text')
  name!: string;

  @Column('text', { nullable: true })
  nameEn!: string | null;

  @Column('integer')
  shopCount!: number;
}
