import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { DottedGround } from '../route/DottedGround';
import {
  DisciplinesScene,
  HorsesScene,
  InstructorsScene,
  LessonsScene,
  RidesScene,
  StatsScene,
} from './ridingScenes';
import { EmptyPeriodScene, NewHorseScene, OpenRideScene, UnlockedScene, UpdateScene } from './statusScenes';
import {
  BackupScene,
  ErrorScene,
  ImportScene,
  LockScene,
  NoBackupScene,
  NotFoundScene,
  NothingFoundScene,
  RestoreScene,
  WatchScene,
} from './utilityScenes';

const CANVAS_WIDTH = 220;
const CANVAS_HEIGHT = 190;
const ELLIPSE_OUTLINE = 'M0 95a110 95 0 1 0 220 0a110 95 0 1 0-220 0Z';

/** Below this window height the drawing shrinks, so that the button under it stays in view. */
const SHORT_WINDOW_HEIGHT = 700;
const REDUCED_WIDTH = 150;

const SCENES = {
  rides: RidesScene,
  lessons: LessonsScene,
  stats: StatsScene,
  horses: HorsesScene,
  instructors: InstructorsScene,
  disciplines: DisciplinesScene,
  nothingFound: NothingFoundScene,
  notFound: NotFoundScene,
  error: ErrorScene,
  lock: LockScene,
  watch: WatchScene,
  backup: BackupScene,
  noBackup: NoBackupScene,
  restore: RestoreScene,
  import: ImportScene,
  openRide: OpenRideScene,
  emptyPeriod: EmptyPeriodScene,
  newHorse: NewHorseScene,
  unlocked: UnlockedScene,
  update: UpdateScene,
};

export type IllustrationName = keyof typeof SCENES;

interface IllustrationProps {
  name: IllustrationName;
  width?: number;
}

export function Illustration({ name, width }: IllustrationProps): ReactElement {
  const isWindowShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const drawnWidth = width ?? (isWindowShort ? REDUCED_WIDTH : CANVAS_WIDTH);
  const Scene = SCENES[name];
  return (
    <View aria-hidden style={{ alignSelf: 'center' }}>
      <Svg
        width={drawnWidth}
        height={(drawnWidth * CANVAS_HEIGHT) / CANVAS_WIDTH}
        viewBox={`0 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}`}
      >
        <DottedGround outline={ELLIPSE_OUTLINE} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Scene />
        </G>
      </Svg>
    </View>
  );
}
