import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { photoIdOf, type PhotoSize, photoUrlOf, type UploadedPhoto } from '@chageun/domain/contracts/photos';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, type FindOptionsWhere, In, LessThanOrEqual, Not } from 'typeorm';
import { UsersService } from '../auth/users.service.ts';
import type { Account } from '../common/account.ts';
import { ApiError, notFound } from '../common/api-error.ts';
import { Clock } from '../common/clock.ts';
import { type RateLimit, RateLimits } from '../common/rate-limits.ts';
import { Jobs } from '../jobs/jobs.service.ts';
import { VehiclesService } from '../vehicles/vehicles.service.ts';
import { PhotoFiles } from './photo-files.ts';
import { PhotoEntity } from './photo.entity.ts';
import { checkPhoto, reEncode } from './re-encode.ts';

/** The record that holds some photos. Those of a record about a car are removed with the car. */
export interface PhotoHolder {
  kind: string;
  id: string;
  vehicleId?: string;
}

type MaySee = (viewer: Account, holderId: string) => Promise<boolean>;

const SWEEP_TASK = 'remove-photos';
const SWEEP_BATCH = 50;
// Long enough for a draft to be finished, an offline entry to be sent or a delete to be undone.
const UNHELD_LIFE_MS = 7 * 86_400_000;
const UPLOADS: RateLimit = { name: 'photos', points: 1_000, seconds: 3_600 };
const UNHELD = { holderKind: null, holderId: null };

@Injectable()
export class PhotosService {
  private readonly audiences = new Map<string, MaySee>();

  constructor(
    private readonly database: DataSource,
    private readonly files: PhotoFiles,
    private readonly clock: Clock,
    private readonly jobs: Jobs,
    private readonly rateLimits: RateLimits,
    users: UsersService,
    vehicles: VehiclesService,
  ) {
    jobs.task(SWEEP_TASK, () => this.sweep());
    jobs.everyHour('sweep-photos', () => this.sweep());
    users.beforeRemoval((manager, senderId) => this.eraseWhere(manager, { senderId }));
    vehicles.beforeRemoval((manager, { id }) => this.eraseWhere(manager, { vehicleId: id }));
  }

  /** Says who, besides its sender, may see a photo that a record of this kind holds. */
  showTo(holderKind: string, maySee: MaySee): void {
    this.audiences.set(holderKind, maySee);
  }

  async store(senderId: string, original: Buffer): Promise<UploadedPhoto> {
    const [stored] = await this.storeWhile(senderId, original, () => Promise.resolve());
    return stored;
  }

  /** Re-encodes a photo while `work` reads it. Nothing is stored if that fails. */
  async storeWhile<Result>(
    senderId: string,
    original: Buffer,
    work: () => Promise<Result>,
  ): Promise<[UploadedPhoto, Result]> {
    const size = await checkPhoto(original);
    await this.rateLimits.consume(UPLOADS, senderId);
    const working = work();
    // Work that is refused outright, as in a burst, must not cost a re-encoding.
    await Promise.race([working, setImmediate()]);
    const [{ jpegs, width, height }, result] = await Promise.all([reEncode(original, size), working]);
    const id = randomUUID();
    // The row comes first, so that the sweep also finds the files of an upload that broke off.
    await this.database.manager.insert(PhotoEntity, { id, senderId, removeAt: this.endOfUnheldLife() });
    await this.files.write(id, jpegs);
    return [{ url: photoUrlOf(id), width, height }, result];
  }

  async read(viewer: Account, id: string, size: PhotoSize): Promise<Uint8Array> {
    const photo = await this.database.manager.findOneBy(PhotoEntity, { id });
    if (!photo || !(await this.maySee(viewer, photo))) throw notFound('photo');
    return this.files.read(id, size);
  }

  /** Makes `urls` the holder's photos and releases its others. Each must be the sender's own and free. */
  async attach(
    manager: EntityManager,
    holder: PhotoHolder,
    senderId: string,
    urls: readonly string[],
  ): Promise<void> {
    const attached = await this.attachAvailable(manager, holder, senderId, urls);
    if (attached.length < urls.length)
      throw new ApiError('photo_unavailable', 'No such photo. Upload it again');
  }

  /** As `attach`, but leaves out what it would refuse, and returns the rest. */
  async attachAvailable(
    manager: EntityManager,
    { kind, id, vehicleId }: PhotoHolder,
    senderId: string,
    urls: readonly string[],
  ): Promise<string[]> {
    const ids = urls.map(photoIdOf);
    await manager.update(
      PhotoEntity,
      { holderKind: kind, holderId: id, senderId, id: Not(In(ids)) },
      { ...UNHELD, removeAt: this.endOfUnheldLife() },
    );
    if (ids.length === 0) return [];
    const [held] = await manager.query<[{ id: string }[], number]>(
      `UPDATE photos SET holder_kind = $1, holder_id = $2, vehicle_id = $3, remove_at = NULL
       WHERE id = ANY($4) AND sender_id = $5 AND (remove_at > $6 OR (holder_kind = $1 AND holder_id = $2))
       RETURNING id`,
      [kind, id, vehicleId ?? null, ids, senderId, this.clock.now()],
    );
    return urls.filter((url) => held.some((photo) => photoUrlOf(photo.id) === url));
  }

  /** Lets go of a holder's photos. For a week only their sender sees them, and can attach them again. */
  async release(manager: EntityManager, { kind, id }: PhotoHolder): Promise<void> {
    await manager.update(
      PhotoEntity,
      { holderKind: kind, holderId: id },
      { ...UNHELD, removeAt: this.endOfUnheldLife() },
    );
  }

  /** Nobody sees these holders' photos once the transaction commits, and their files go straight after. */
  async erase(manager: EntityManager, holderKind: string, holderIds: readonly string[]): Promise<void> {
    await this.eraseWhere(manager, { holderKind, holderId: In(holderIds) });
  }

  async sweep(): Promise<void> {
    const where = { removeAt: LessThanOrEqual(this.clock.now()) };
    for (;;) {
      const ids = (await this.database.manager.find(PhotoEntity, { where, take: SWEEP_BATCH })).map(
        ({ id }) => id,
      );
      if (ids.length === 0) return;
      await Promise.all(ids.map((id) => this.files.remove(id)));
      await this.database.manager.delete(PhotoEntity, ids);
    }
  }

  private async eraseWhere(manager: EntityManager, where: FindOptionsWhere<PhotoEntity>): Promise<void> {
    const erased = { ...UNHELD, senderId: null, vehicleId: null, removeAt: this.clock.now() };
    const { affected } = await manager.update(PhotoEntity, where, erased);
    if (affected) await this.jobs.enqueue(manager, SWEEP_TASK);
  }

  private async maySee(viewer: Account, { senderId, holderKind, holderId }: PhotoEntity): Promise<boolean> {
    if (senderId === viewer.id) return true;
    if (holderKind === null || holderId === null) return false;
    return (await this.audiences.get(holderKind)?.(viewer, holderId)) ?? false;
  }

  private endOfUnheldLife(): Date {
    return new Date(this.clock.now().getTime() + UNHELD_LIFE_MS);
  }
}
