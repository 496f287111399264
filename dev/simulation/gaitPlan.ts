import type { Gait } from '@/domain/gait/gait';

import type { SeededRandom } from './SeededRandom';

export type SimulatedRideKind = 'hack' | 'arena';

export interface GaitStep {
  gait: Gait;
  durationSec: number;
}

type StepTemplate = readonly [gait: Gait, minDurationSec: number, maxDurationSec: number];

/** Each block ends in walk and changes gait one step at a time, so blocks can follow in any order. */
const WORK_BLOCKS: Record<SimulatedRideKind, Record<'trot' | 'canter' | 'halt', readonly StepTemplate[]>> = {
  hack: {
    trot: [
      ['trot', 120, 240],
      ['walk', 90, 200],
    ],
    canter: [
      ['trot', 90, 180],
      ['canter', 60, 140],
      ['trot', 25, 60],
      ['walk', 120, 220],
    ],
    halt: [
      ['halt', 30, 70],
      ['walk', 60, 130],
    ],
  },
  arena: {
    trot: [
      ['trot', 150, 280],
      ['walk', 50, 110],
    ],
    canter: [
      ['trot', 60, 130],
      ['canter', 40, 80],
      ['trot', 40, 80],
      ['canter', 40, 80],
      ['trot', 20, 50],
      ['walk', 70, 140],
    ],
    halt: [
      ['halt', 25, 70],
      ['walk', 30, 70],
    ],
  },
};
const BLOCK_ORDER = ['trot', 'canter', 'halt', 'canter'] as const;

const MAX_WARM_UP_SEC = 240;
const MAX_COOL_DOWN_SEC = 420;
const MAX_FINAL_HALT_SEC = 20;

function createWorkSteps(kind: SimulatedRideKind, durationSec: number, random: SeededRandom): GaitStep[] {
  const steps: GaitStep[] = [];
  let plannedSec = 0;
  while (plannedSec < durationSec) {
    for (const blockName of BLOCK_ORDER) {
      if (plannedSec >= durationSec) break;
      for (const [gait, minDurationSec, maxDurationSec] of WORK_BLOCKS[kind][blockName]) {
        const stepDurationSec = random.getInteger(minDurationSec, maxDurationSec);
        steps.push({ gait, durationSec: stepDurationSec });
        plannedSec += stepDurationSec;
      }
    }
  }
  // Whole blocks overshoot `durationSec`; scaling them keeps the final walk.
  return steps.map((step) => ({
    ...step,
    durationSec: Math.floor((step.durationSec * durationSec) / plannedSec),
  }));
}

/** A warm-up in walk, blocks of work, a cool-down in walk and a halt. The steps sum to `durationSec`. */
export function createGaitPlan(
  kind: SimulatedRideKind,
  durationSec: number,
  random: SeededRandom,
): GaitStep[] {
  const warmUpSec = Math.min(MAX_WARM_UP_SEC, Math.floor(durationSec * 0.12));
  const coolDownSec = Math.min(MAX_COOL_DOWN_SEC, Math.floor(durationSec * 0.08));
  const finalHaltSec = Math.min(MAX_FINAL_HALT_SEC, Math.floor(durationSec * 0.01));
  const workSteps = createWorkSteps(kind, durationSec - warmUpSec - coolDownSec - finalHaltSec, random);

  const steps: GaitStep[] = [{ gait: 'walk', durationSec: warmUpSec }, ...workSteps.slice(0, -1)];
  let remainingSec = durationSec - finalHaltSec;
  for (const step of steps) remainingSec -= step.durationSec;
  steps.push({ gait: 'walk', durationSec: remainingSec }, { gait: 'halt', durationSec: finalHaltSec });
  return steps.filter((step) => step.durationSec > 0);
}
