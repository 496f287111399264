import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Platform } from 'react-native';

import type { Ride } from '@/domain/ride/ride';
import { convertFromCelsius, convertFromMps } from '@/domain/units/conversions';
import { WEATHER_CONDITIONS, type Weather } from '@/domain/weather/weather';
import {
  createWeatherCorrectionSchema,
  type WeatherCorrection,
  type WeatherCorrectionInput,
} from '@/domain/weather/weatherCorrectionSchema';
import { Chip, ChipGroup } from '@/ui/controls/Chip';
import type { Formatter } from '@/ui/format/createFormatter';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { Card } from '@/ui/layout/Card';
import { Section } from '@/ui/layout/Section';
import { StackScreen } from '@/ui/layout/StackScreen';
import { Text } from '@/ui/Text';

import { useServices } from '../../common/AppEnvironment';
import { QueryFallback } from '../../common/feedback/QueryFallback';
import { FormScreen } from '../../common/forms/FormScreen';
import { FormTextField } from '../../common/forms/FormTextField';
import { navigateBack } from '../../common/navigateBack';
import { RideLoader } from '../../common/rides/RideLoader';
import { useAction } from '../../common/useAction';
import { useRideWeather } from './useRideWeather';
import { WEATHER_ICONS } from './weatherIcons';

const TITLE = 'Weather';
/** The iPhone's number pads have no minus sign. */
const SIGNED_NUMBER_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function WeatherEditScreen(): ReactNode {
  return <RideLoader>{(ride) => <WeatherLoader ride={ride} />}</RideLoader>;
}

function WeatherLoader({ ride }: { ride: Ride }): ReactNode {
  const query = useRideWeather(ride.id);
  if (query.data !== undefined) return <WeatherForm ride={ride} weather={query.data} />;
  return (
    <StackScreen title={TITLE} onCancel={navigateBack}>
      <QueryFallback query={query} />
    </StackScreen>
  );
}

function createFormInput(weather: Weather | null, formatter: Formatter): WeatherCorrectionInput {
  if (!weather) return { condition: 'Clear', temperature: '', windSpeed: '', humidity: '' };
  const { formatInputNumber, temperatureUnit, distanceUnit } = formatter;
  const { windSpeedMps, humidityPercent } = weather;
  return {
    condition: weather.condition,
    temperature: formatInputNumber(convertFromCelsius(weather.temperatureC, temperatureUnit), 0),
    windSpeed: windSpeedMps === null ? '' : formatInputNumber(convertFromMps(windSpeedMps, distanceUnit), 0),
    humidity: humidityPercent === null ? '' : formatInputNumber(humidityPercent, 0),
  };
}

function WeatherForm({ ride, weather }: { ride: Ride; weather: Weather | null }): ReactNode {
  const { rides } = useServices();
  const formatter = useFormatter();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createWeatherCorrectionSchema(formatter)),
    defaultValues: createFormInput(weather, formatter),
  });
  const save = useAction((correction: WeatherCorrection) => rides.correctWeather(ride.id, correction));
  return (
    <FormScreen
      title={TITLE}
      isDirty={formState.isDirty}
      save={save}
      onSave={handleSubmit((correction) => save.runAction(correction))}
    >
      <Text color="textSecondary">What was it really like? A rough guess is fine.</Text>
      <Section label="Conditions">
        <Controller
          control={control}
          name="condition"
          render={({ field }) => (
            <ChipGroup label="Conditions">
              {WEATHER_CONDITIONS.map((condition) => (
                <Chip
                  key={condition}
                  label={condition}
                  icon={WEATHER_ICONS[condition]}
                  isSelected={condition === field.value}
                  onPress={() => field.onChange(condition)}
                />
              ))}
            </ChipGroup>
          )}
        />
      </Section>
      <Card>
        <FormTextField
          control={control}
          name="temperature"
          label="Temperature"
          unit={formatter.temperatureUnitLabel}
          keyboardType={SIGNED_NUMBER_KEYBOARD}
          selectTextOnFocus
        />
        <FormTextField
          control={control}
          name="windSpeed"
          label="Wind"
          placeholder="Optional"
          unit={formatter.speedUnitLabel}
          inputMode="decimal"
          selectTextOnFocus
        />
        <FormTextField
          control={control}
          name="humidity"
          label="Humidity"
          placeholder="Optional"
          unit="%"
          inputMode="numeric"
          selectTextOnFocus
        />
      </Card>
    </FormScreen>
  );
}
