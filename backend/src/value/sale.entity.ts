import { Column, Entity, Index, PrimaryColumn } from 'typeorm';

@Entity('sales')
// It holds all that an estimate reads, so the sales of other models cost nothing.
@Index('sales_of_model', ['modelKey', 'year', 'soldOn', 'km', 'priceKrw'])
export class SaleEntity {
  /** The operator's own id for the sale. */
  @PrimaryColumn('text')
  id!: string;

  /** The import checks it against the catalogue, which is far cheaper than a foreign key on each row. */
  @Column('text')
  modelKey!: string;

  @Column('smallint')
  year!: number;

  @Column('integer')
  km!: number;

  @Column('date')
  soldOn!: string;

  @Column('integer')
  priceKrw!: number;
}
