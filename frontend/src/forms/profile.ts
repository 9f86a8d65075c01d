import { displayNameSchema, homeDistrictSchema } from '@chageun/domain/contracts/auth';
import { z } from 'zod';

export const profileForm = z.object({ displayName: displayNameSchema, district: homeDistrictSchema });
export type ProfileValues = z.infer<typeof profileForm>;
