import { DARK_THEME, LIGHT_THEME } from '@/ui/theme/tokens';

import { readProjectFile } from './prebuiltProject';

test.each([
  ['values', 'splashscreen_background', LIGHT_THEME.colors.background],
  ['values-night', 'splashscreen_background', DARK_THEME.colors.background],
  ['values', 'notification_icon_color', LIGHT_THEME.colors.accent],
])("%s/%s equals the theme's token", (resourceDirectory, colorName, tokenValue) => {
  const colorsXml = readProjectFile('default', `android/app/src/main/res/${resourceDirectory}/colors.xml`);

  expect(colorsXml).toContain(`<color name="${colorName}">${tokenValue}</color>`);
});
