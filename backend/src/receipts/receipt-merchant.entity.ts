import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

/** Which business issued a scanned receipt. It lasts as long as the photo does. */
@Entity('receipt_merchants')
@Index('receipts_of_business', ['ownerId', 'businessNumber'])
export class ReceiptMerchantEntity {
  @PrimaryColumn('uuid')
  @ForeignKey('photos', { onDelete: 'CASCADE' })
  photoId!: string;

  @Column('uuid')
  @ForeignKey('users', { onDelete: 'CASCADE' })
  ownerId!: string;

  @Column('text')
  businessNumber!: string;

  /** Any other name on the receipt's entry is the owner's own. Null when theirs was offered, or none. */
  @Column('text', { nullable: true })
  nameRead!: string | null;
}
