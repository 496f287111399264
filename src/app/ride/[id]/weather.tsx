export { WeatherEditScreen as default } from '@/features/ride-detail/weather/WeatherEditScreen';
