import type { ExpenseCategory, QuantityUnit } from '@chageun/domain/contracts/log';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

@Entity('expenses')
@Index('expenses_of_vehicle', ['vehicleId', 'date', 'createdAt', 'id'])
@Index('expenses_with_services', ['vehicleId'], { where: `service_item_ids <> '{}'` })
export class ExpenseEntity {
  /** Made by the device, so that sending an expense twice saves it once. */
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey('vehicles', { onDelete: 'CASCADE' })
  vehicleId!: string;

  @Column('date')
  date!: string;

  @Column('text')
  category!: ExpenseCategory;

  @Column('integer')
  amountKrw!: number;

  @Column('text', { nullable: true })
  merchant!: string | null;

  @Column('integer', { nullable: true })
  odometerKm!: number | null;

  @Column('numeric', { precision: 7, scale: 3, nullable: true })
  quantity!: number | null;

  @Column('text', { nullable: true })
  unit!: QuantityUnit | null;

  @Column('boolean')
  fullTank!: boolean;

  @Column('boolean')
  missedPrevious!: boolean;

  @Column('text', { nullable: true })
  @Index('expenses_by_receipt', { where: 'receipt_image_url IS NOT NULL' })
  receiptImageUrl!: string | null;

  @Column('double precision', { nullable: true })
  ocrConfidence!: number | null;

  @Column('text', { nullable: true })
  note!: string | null;

  @Column('text', { array: true })
  serviceItemIds!: string[];

  @Column('timestamptz')
  createdAt!: Date | string;

  @Column('timestamptz')
  editedAt!: Date | string;
}
