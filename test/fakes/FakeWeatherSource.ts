import type { Weather } from '@/domain/weather/weather';
import type { WeatherSource } from '@/ports/WeatherSource';

export class FakeWeatherSource implements WeatherSource {
  behavior: 'resolve' | 'reject' | 'hang' = 'resolve';
  callCount = 0;
  weather: Weather = {
    timestampMs: 1_718_000_000_000,
    temperatureC: 18,
    humidityPercent: 64,
    windSpeedMps: 3.1,
    condition: 'Clouds',
    description: 'broken clouds',
    origin: 'measured',
  };

  async getCurrentWeather(): Promise<Weather> {
    this.callCount++;
    if (this.behavior === 'reject') throw new Error('getCurrentWeather failed: behavior=reject');
    if (this.behavior === 'hang') return new Promise(() => {});
    return this.weather;
  }
}
