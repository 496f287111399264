import {
  deleteHorsePhoto,
  deleteStableItem,
  selectHorsePhoto,
  selectItemIdByName,
  selectItemUsage,
  selectStable,
  updateHorseArchived,
  updateHorseThresholds,
  upsertHorsePhoto,
  upsertStableItem,
} from '@/database/stableRepository';
import { DuplicateNameError } from '@/domain/errors';
import type { GaitThresholds } from '@/domain/gait/gait';
import type { Stable, StableItemKind, StableItemUsage } from '@/domain/stable/stable';
import { createStableItemSchema, type StableItemInput } from '@/domain/stable/stableItemSchema';

import type { ServiceContext } from './ServiceContext';
import { truncateLogAfterCommit } from './truncateLogAfterCommit';

/** Sharp on the horse page at a pixel ratio of 3. */
const HORSE_PHOTO_SIZE_PX = 480;

type NewItemInput = Pick<StableItemInput, 'name'> & Partial<StableItemInput>;

/** The lists of horses, instructors and disciplines. */
export class StableService {
  constructor(private readonly context: ServiceContext) {}

  getStable(): Promise<Stable> {
    return selectStable(this.context.database);
  }

  /** Resolves to base64 JPEG data, or `null` for a horse without a photo. */
  getHorsePhoto(horseId: string): Promise<string | null> {
    return selectHorsePhoto(this.context.database, horseId);
  }

  getItemUsage(kind: StableItemKind, id: string): Promise<StableItemUsage> {
    return selectItemUsage(this.context.database, kind, id);
  }

  /** Resolves to the id of the new item. */
  async addItem(kind: StableItemKind, input: NewItemInput): Promise<string> {
    const id = this.context.idGenerator.generateId();
    await this.saveItem(kind, id, { breed: '', coatColor: '', notes: '', ...input });
    return id;
  }

  /** Creates or updates the item with `id`. Rejects with `DuplicateNameError` when another item has the name. */
  async saveItem(kind: StableItemKind, id: string, input: StableItemInput): Promise<void> {
    const { database, clock, changeNotifier } = this.context;
    const fields = createStableItemSchema(kind).parse(input);
    await database.transaction().execute(async (transaction) => {
      const existingId = await selectItemIdByName(transaction, kind, fields.name);
      if (existingId !== null && existingId !== id) throw new DuplicateNameError(kind);
      await upsertStableItem(transaction, kind, { ...fields, id, createdAtMs: clock.getTimeMs() });
    });
    changeNotifier.publishChange('stable');
  }

  /** Applies to the horse's later rides only. `null` returns it to the thresholds from Settings. */
  async setHorseThresholds(horseId: string, thresholds: GaitThresholds | null): Promise<void> {
    await updateHorseThresholds(this.context.database, horseId, thresholds);
    this.context.changeNotifier.publishChange('stable');
  }

  /** An archived horse is hidden from the pickers, and keeps its name on rides and lessons. */
  async setHorseArchived(horseId: string, isArchived: boolean): Promise<void> {
    await updateHorseArchived(this.context.database, horseId, isArchived);
    this.context.changeNotifier.publishChange('stable');
  }

  /** Opens the phone's photo library. A cancelled choice keeps the current photo. */
  async chooseHorsePhoto(horseId: string): Promise<void> {
    const { database, photoPicker, changeNotifier } = this.context;
    const jpegBase64 = await photoPicker.pickSquarePhoto(HORSE_PHOTO_SIZE_PX);
    if (jpegBase64 === null) return;
    await upsertHorsePhoto(database, horseId, jpegBase64);
    changeNotifier.publishChange('stable');
  }

  async removeHorsePhoto(horseId: string): Promise<void> {
    const { database, changeNotifier } = this.context;
    await deleteHorsePhoto(database, horseId);
    changeNotifier.publishChange('stable');
    await truncateLogAfterCommit(this.context);
  }

  /** Erases the item. Its rides and lessons keep the id, and show "(deleted)". */
  async deleteItem(kind: StableItemKind, id: string): Promise<void> {
    const { database, changeNotifier } = this.context;
    await deleteStableItem(database, kind, id);
    changeNotifier.publishChange('stable');
    await truncateLogAfterCommit(this.context);
  }
}
