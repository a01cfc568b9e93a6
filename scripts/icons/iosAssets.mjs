const CATALOG_DIRECTORY = 'ios/Morrow/Images.xcassets';
const LAUNCH_MARK_POINTS = 288;
const DARK_APPEARANCE = {
  appearances: [{ appearance: 'luminosity', value: 'dark' }],
};
/** [idiom, sizes in points, scales] */
const ICON_SLOTS = [
  ['iphone', [20, 29, 40, 60], [2, 3]],
  ['ipad', [20, 29, 40, 76], [1, 2]],
  ['ipad', [83.5], [2]],
  ['ios-marketing', [1024], [1]],
];

function createContentsFile(setName, contents) {
  const info = { author: 'xcode', version: 1 };
  return {
    path: `${CATALOG_DIRECTORY}/${setName}/Contents.json`,
    text: `${JSON.stringify({ ...contents, info }, null, 2)}\n`,
  };
}

/** Each of `images` is { entry, svg, pixelSize }, where `entry` is its record in Contents.json. */
function createImageSet(setName, images, { isOpaque }) {
  return [
    createContentsFile(setName, { images: images.map(image => image.entry) }),
    ...images.map(({ entry, svg, pixelSize }) => ({
      path: `${CATALOG_DIRECTORY}/${setName}/${entry.filename}`,
      svg,
      pixelSize,
      isOpaque,
    })),
  ];
}

function listIconImages({ artwork }) {
  return ICON_SLOTS.flatMap(([idiom, sizes, scales]) =>
    sizes.flatMap(size =>
      scales.map(scale => ({
        entry: {
          filename: `icon-${size * scale}.png`,
          idiom,
          scale: `${scale}x`,
          size: `${size}x${size}`,
        },
        svg: artwork.squareIcon,
        pixelSize: size * scale,
      })),
    ),
  );
}

function listLaunchImages({ artwork }, mode, appearance) {
  return [2, 3].map(scale => ({
    entry: {
      ...appearance,
      filename: `${mode}@${scale}x.png`,
      idiom: 'universal',
      scale: `${scale}x`,
    },
    svg: artwork.launchMark,
    pixelSize: LAUNCH_MARK_POINTS * scale,
  }));
}

function createColorEntry(hexColor, appearance) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(digits => `0x${digits}`);
  const components = { alpha: '1.000', blue, green, red };
  return {
    ...appearance,
    color: { 'color-space': 'srgb', components },
    idiom: 'universal',
  };
}

/** Lists the asset catalog's images as { path, svg, pixelSize, isOpaque } and its text files as { path, text }. */
export function listIosAssets({ light, dark }) {
  const launchImages = [
    ...listLaunchImages(light, 'light'),
    ...listLaunchImages(dark, 'dark', DARK_APPEARANCE),
  ];
  return [
    // The App Store rejects an icon that has an alpha channel.
    ...createImageSet('AppIcon.appiconset', listIconImages(light), {
      isOpaque: true,
    }),
    ...createImageSet('LaunchMark.imageset', launchImages, { isOpaque: false }),
    createContentsFile('LaunchBackground.colorset', {
      colors: [
        createColorEntry(light.colors.skyStart),
        createColorEntry(dark.colors.skyStart, DARK_APPEARANCE),
      ],
    }),
  ];
}
