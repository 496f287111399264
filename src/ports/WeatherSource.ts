import type { Weather } from '@/domain/weather/weather';

export interface WeatherSource {
  getCurrentWeather(latitude: number, longitude: number): Promise<Weather>;
}
