import type { Weather } from '@/domain/weather/weather';
import type { WeatherSource } from '@/ports/WeatherSource';

/** Forwards to `source` unless `isFailing` is set. */
export class FaultyWeatherSource implements WeatherSource {
  isFailing = false;

  constructor(private readonly source: WeatherSource) {}

  async getCurrentWeather(latitude: number, longitude: number): Promise<Weather> {
    if (this.isFailing) throw new Error('Simulated failure of getCurrentWeather: isFailing=true');
    return this.source.getCurrentWeather(latitude, longitude);
  }
}
