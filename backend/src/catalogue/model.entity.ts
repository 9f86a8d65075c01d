import type { Model } from '@chageun/domain/contracts/catalogue';
import type { BodyType } from '@chageun/domain/contracts/common';
import { Column, Entity, PrimaryColumn } from 'typeorm';

/** Imports add and change models and nothing deletes them, so a key stays good wherever it is stored. */
@Entity('models')
export class ModelEntity implements Model {
  @PrimaryColumn('text')
  key!: string;

  @Column('text')
  maker!: string;

  @Column('text')
  name!: string;

  @Column('text', { nullable: true })
  makerEn!: string | null;

  @Column('text', { nullable: true })
  nameEn!: string | null;

  @Column('text', { array: true, default: '{}' })
  aliases!: string[];

  @Column('text', { default: 'sedan' })
  bodyType!: BodyType;
}
