import { Column, Entity, PrimaryColumn } from 'typeorm';

/** The latest code sent to one recipient. Neither can be read back from the row. */
@Entity('sign_in_codes')
export class SignInCodeEntity {
  @PrimaryColumn('text')
  recipientHash!: string;

  @Column('text')
  codeHash!: string;

  @Column('smallint')
  triesLeft!: number;

  @Column('timestamptz')
  expiresAt!: Date;
}
