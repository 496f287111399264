import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sun from 'lucide-react-native/icons/sun';

import type { WeatherCondition } from '@/domain/weather/weather';
import type { IconComponent } from '@/ui/icons/Icon';

export const WEATHER_ICONS: Record<WeatherCondition, IconComponent> = {
  Clear: Sun,
  Clouds: CloudSun,
  Rain: CloudRain,
  Snow: Snowflake,
  Fog: CloudFog,
  Storm: CloudLightning,
};
