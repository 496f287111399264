import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { MS_PER_SECOND } from '@/domain/time/duration';
import { formatStopwatch } from '@/ui/format/durations';
import { getGaitLabel } from '@/ui/gait/gaitLabels';
import { DARK_THEME } from '@/ui/theme/tokens';

import { usePanel } from '../panel/PanelContext';
import type { FakeWatch } from './FakeWatch';

const { colors, gaitColors } = DARK_THEME;

function getHeading(watch: FakeWatch, isReachable: boolean): { label: string; color: string } {
  const ride = watch.getRide();
  if (!ride) return { label: watch.workout ? 'Workout' : 'Riding Log', color: colors.accent };
  if (ride.isPaused) return { label: 'Paused', color: gaitColors.halt };
  if (!isReachable) return { label: 'Riding', color: colors.accent };
  const label = ride.gait === 'unknown' && ride.isIndoor ? 'Indoor' : getGaitLabel(ride.gait);
  return { label, color: gaitColors[ride.gait] };
}

function getNotice(watch: FakeWatch, isReachable: boolean): string | null {
  if (watch.status?.isPremium === false) return 'The watch needs Premium';
  if (!watch.isHealthAllowed) return 'Allow Health for heart rate';
  if (!isReachable) return 'iPhone out of reach';
  return watch.getRide()?.needsPhone ? 'Open your iPhone for GPS' : null;
}

function getElapsedSec(watch: FakeWatch, timestampMs: number): number {
  const ride = watch.getRide();
  if (!ride || !watch.status)
    return (timestampMs - (watch.workout?.startTimestampMs ?? timestampMs)) / MS_PER_SECOND;
  return ride.rideDurationSec + (ride.isPaused ? 0 : (timestampMs - watch.status.sentAtMs) / MS_PER_SECOND);
}

/** Shows what targets/watch/RideView.swift shows. */
export function WatchFace(): ReactElement {
  const { preview, isBusy, runAction } = usePanel();
  const { watch, device, time, services } = preview;
  const isReachable = device.watchLink.state === 'reachable';
  const heading = getHeading(watch, isReachable);
  const notice = getNotice(watch, isReachable);
  const isActive = watch.workout !== null || watch.getRide() !== null;

  function renderButton(label: string, isPrimary: boolean, onPress: () => void): ReactElement {
    return (
      <Pressable
        role="button"
        disabled={isBusy}
        onPress={() =>
          runAction(() => {
            onPress();
            return services.watch.sync.synchronize();
          })
        }
        style={({ pressed }) => [styles.button, isPrimary && styles.primaryButton, pressed && styles.pressed]}
      >
        <Text style={[styles.buttonLabel, isPrimary && styles.primaryLabel]}>{label}</Text>
      </Pressable>
    );
  }

  return (
    <View role="group" aria-label="Watch face" style={styles.face}>
      <Text style={[styles.heading, { color: heading.color }]}>{heading.label}</Text>
      {isActive && (
        <>
          <Text style={styles.timer}>{formatStopwatch(getElapsedSec(watch, time.clock.getTimeMs()))}</Text>
          <Text style={styles.heartRate}>
            ♥ {watch.workout ? Math.round(watch.workout.heartRateBpm) : '–'} bpm
          </Text>
        </>
      )}
      {notice && <Text style={styles.notice}>{notice}</Text>}
      <View style={styles.buttons}>
        {!watch.getRide() && renderButton('Start ride', true, () => watch.pressStart())}
        {isActive && renderButton('Stop', false, () => watch.pressStop())}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    width: 184,
    minHeight: 208,
    marginHorizontal: 'auto',
    alignItems: 'center',
    justifyContent: 'center',
    padding: 12,
    borderRadius: 46,
    borderWidth: 6,
    borderColor: colors.thumb,
    backgroundColor: '#000000',
  },
  heading: { fontSize: 22, fontWeight: '800' },
  timer: { fontSize: 34, fontWeight: '700', color: colors.textPrimary, fontVariant: ['tabular-nums'] },
  heartRate: { fontSize: 16, color: colors.textPrimary, fontVariant: ['tabular-nums'] },
  notice: { marginTop: 4, fontSize: 11, textAlign: 'center', color: colors.warning },
  buttons: { flexDirection: 'row', gap: 6, marginTop: 10 },
  button: { padding: 10, borderRadius: 20, backgroundColor: colors.thumb },
  primaryButton: { backgroundColor: colors.accent },
  pressed: { opacity: 0.6 },
  buttonLabel: { fontSize: 13, fontWeight: '700', color: colors.textPrimary },
  primaryLabel: { color: colors.onAccent },
});
