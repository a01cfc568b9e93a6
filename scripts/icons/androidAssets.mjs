const RESOURCE_DIRECTORY = 'android/app/src/main/res';
const DENSITY_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

function createColorResources(colors) {
  return `<?xml version="1.0" encoding="utf-8"?>
<!-- Written by "npm run icons" from src/theme. -->
<resources>
    <color name="accent">${colors.primary}</color>
    <color name="launch_background">${colors.skyStart}</color>
</resources>
`;
}

/** Lists Android's images as { path, svg, pixelSize } and its text files as { path, text }. */
export function listAndroidAssets({ light, dark }) {
  const { artwork } = light;
  // [directory without density, name, SVG source, size in dp]
  const images = [
    ['mipmap', 'ic_launcher', artwork.roundIcon, 48],
    ['mipmap', 'ic_launcher_background', artwork.adaptiveBackground, 108],
    ['mipmap', 'ic_launcher_foreground', artwork.adaptiveForeground, 108],
    ['mipmap', 'ic_launcher_monochrome', artwork.adaptiveMonochrome, 108],
    ['drawable', 'ic_notification', artwork.notificationIcon, 24],
    ['drawable', 'launch_mark', artwork.launchMark, 288],
    ['drawable-night', 'launch_mark', dark.artwork.launchMark, 288],
  ];
  return [
    ...Object.entries(DENSITY_SCALES).flatMap(([density, scale]) =>
      images.map(([directory, name, svg, size]) => ({
        path: `${RESOURCE_DIRECTORY}/${directory}-${density}/${name}.png`,
        svg,
        pixelSize: size * scale,
      })),
    ),
    {
      path: `${RESOURCE_DIRECTORY}/values/colors.xml`,
      text: createColorResources(light.colors),
    },
    {
      path: `${RESOURCE_DIRECTORY}/values-night/colors.xml`,
      text: createColorResources(dark.colors),
    },
  ];
}
