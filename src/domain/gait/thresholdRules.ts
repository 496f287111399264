import { z } from 'zod';

import type { GaitThresholds } from './gait';

export const MIN_THRESHOLD_SPEED_MPS = 0.1;
export const MAX_THRESHOLD_SPEED_MPS = 10;

/** In order of rising speed. */
export const THRESHOLD_NAMES = ['haltMaxSpeedMps', 'walkMaxSpeedMps', 'trotMaxSpeedMps'] as const;
export type ThresholdName = (typeof THRESHOLD_NAMES)[number];

const speedSchema = z.number().min(MIN_THRESHOLD_SPEED_MPS).max(MAX_THRESHOLD_SPEED_MPS);

export const gaitThresholdsSchema: z.ZodType<GaitThresholds, GaitThresholds> = z
  .object({ haltMaxSpeedMps: speedSchema, walkMaxSpeedMps: speedSchema, trotMaxSpeedMps: speedSchema })
  .refine((thresholds) => thresholds.haltMaxSpeedMps < thresholds.walkMaxSpeedMps, {
    path: ['walkMaxSpeedMps'],
    message: 'Trot must start at a higher speed than walk.',
  })
  .refine((thresholds) => thresholds.walkMaxSpeedMps < thresholds.trotMaxSpeedMps, {
    path: ['trotMaxSpeedMps'],
    message: 'Canter must start at a higher speed than trot.',
  });

export function areThresholdsEqual(first: GaitThresholds, second: GaitThresholds): boolean {
  return THRESHOLD_NAMES.every((name) => first[name] === second[name]);
}
