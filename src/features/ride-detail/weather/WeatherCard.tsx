import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Ride } from '@/domain/ride/ride';
import type { Weather } from '@/domain/weather/weather';
import { LoadingState } from '@/ui/feedback/LoadingState';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { Icon } from '@/ui/icons/Icon';
import { Card } from '@/ui/layout/Card';
import { Metric, MetricRow } from '@/ui/metric/Metric';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme/tokens';

import { RetryBanner } from '../../common/feedback/RetryBanner';
import { useRideWeather } from './useRideWeather';
import { WEATHER_ICONS } from './weatherIcons';

export function WeatherCard({ ride }: { ride: Ride }): ReactNode {
  const { formatDate } = useFormatter();
  const { data: weather, isPending, isError, refetch } = useRideWeather(ride.id);
  const label = weather === null ? 'Add' : 'Edit';
  return (
    <Card
      title="Weather"
      action={{
        label,
        accessibilityLabel: `${label} weather`,
        onPress: () => router.navigate(`/ride/${ride.id}/weather`),
      }}
    >
      {isPending && <LoadingState label="Loading the weather" isInline />}
      {isError && <RetryBanner message="The weather didn’t load." onRetry={refetch} />}
      {weather && <WeatherMetrics weather={weather} />}
      {weather?.origin === 'typical' && (
        <Text variant="secondary" color="textSecondary">
          Typical for {formatDate(ride.localDate, 'month')}
        </Text>
      )}
      {weather === null && (
        <View style={styles.iconRow}>
          <Icon icon={CloudOff} color="textSecondary" />
          <Text color="textSecondary">Weather unavailable</Text>
        </View>
      )}
    </Card>
  );
}

function WeatherMetrics({ weather }: { weather: Weather }): ReactNode {
  const { formatNumber, getTemperatureParts, getWindParts } = useFormatter();
  return (
    <MetricRow>
      <View style={styles.iconRow}>
        <Icon icon={WEATHER_ICONS[weather.condition]} size={36} />
        <Metric label={weather.condition} value={getTemperatureParts(weather.temperatureC)} />
      </View>
      {weather.windSpeedMps !== null && <Metric label="Wind" value={getWindParts(weather.windSpeedMps)} />}
      {weather.humidityPercent !== null && (
        <Metric label="Humidity" value={[{ value: formatNumber(weather.humidityPercent), unit: '%' }]} />
      )}
    </MetricRow>
  );
}

const styles = StyleSheet.create({
  iconRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
