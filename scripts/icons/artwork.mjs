// The artwork is drawn on the 108-unit canvas of an Android adaptive icon, whose central 72 units show.
const FULL_VIEW_BOX = '0 0 108 108';
const VISIBLE_VIEW_BOX = '18 18 72 72';
const SUN = { cx: 54, cy: 57, r: 14.5 };
/** Fits the hills' 390 × 100 view box to the canvas. */
const HILL_TRANSFORM = 'translate(0 58) scale(0.277 0.34)';
/** [x, y, radius, opacity] */
const STARS = [
  [33, 36, 0.75, 0.7],
  [46, 27, 0.55, 0.5],
  [68, 30, 0.85, 0.8],
  [79, 43, 0.55, 0.5],
];

function createSvg(viewBox, content) {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${content}</svg>`;
}

function drawSunCircle(radius, attributes) {
  return `<circle cx="${SUN.cx}" cy="${SUN.cy}" r="${radius}" ${attributes}/>`;
}

/** A clip path would antialias each shape separately and leave a light fringe. */
function maskToCircle(radius, content) {
  return `<mask id="circle"><circle cx="54" cy="54" r="${radius}" fill="#FFF"/></mask>
    <g mask="url(#circle)">${content}</g>`;
}

function drawSky(colors) {
  const stars = STARS.map(
    ([x, y, radius, opacity]) =>
      `<circle cx="${x}" cy="${y}" r="${radius}" fill="${colors.onScene}" opacity="${opacity}"/>`,
  );
  return `<linearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
      <stop offset="0.1" stop-color="${colors.skyStart}"/>
      <stop offset="0.6" stop-color="${colors.skyEnd}"/>
    </linearGradient>
    <radialGradient id="glow">
      <stop offset="0" stop-color="${colors.skyGlow}" stop-opacity="1"/>
      <stop offset="0.45" stop-color="${colors.skyGlow}" stop-opacity="0.42"/>
      <stop offset="1" stop-color="${colors.skyGlow}" stop-opacity="0"/>
    </radialGradient>
    <rect width="108" height="108" fill="url(#sky)"/>
    <ellipse cx="54" cy="64" rx="58" ry="38" fill="url(#glow)"/>
    ${stars.join('')}`;
}

function drawSunrise(colors, hillPaths) {
  return `<linearGradient id="sun" x1="0" y1="0" x2="0" y2="1">
      <stop offset="0" stop-color="${colors.sunTop}"/>
      <stop offset="0.9" stop-color="${colors.sunBottom}"/>
    </linearGradient>
    ${drawSunCircle(SUN.r * 1.4, `fill="${colors.sunTop}" opacity="0.18"`)}
    ${drawSunCircle(SUN.r, 'fill="url(#sun)"')}
    <g transform="${HILL_TRANSFORM}">
      <path d="${hillPaths.back}" fill="${colors.hillBack}"/>
      <path d="${hillPaths.middle}" transform="translate(0 10)" fill="${
    colors.hillMiddle
  }"/>
      <path d="${hillPaths.front}" transform="translate(0 18)" fill="${
    colors.hillFront
  }"/>
    </g>
    <rect y="90" width="108" height="18" fill="${colors.hillFront}"/>`;
}

/** One color, for images of which Android reads only the alpha channel. It spans 31 to 77 across. */
function drawGlyph() {
  const rays = [-64, -32, 0, 32, 64].map(
    angle => `<path d="M54 40.5V36" transform="rotate(${angle} 54 59)"/>`,
  );
  return `<mask id="sky"><path d="M0 0H108V58H75C66 58 62 61 54 61S42 58 33 58H0Z" fill="#FFF"/></mask>
    <circle cx="54" cy="59" r="13" fill="#FFF" mask="url(#sky)"/>
    <g fill="none" stroke="#FFF" stroke-width="3.8" stroke-linecap="round">
      ${rays.join('')}
      <path d="M33 63C42 63 46 66 54 66S66 63 75 63"/>
      <path d="M42 72C46 72.6 49 73.6 54 73.6S62 72.6 66 72"/>
    </g>`;
}

/** Returns the SVG source of each image in a theme's `colors`. */
export function createArtwork(colors, hillPaths) {
  const sky = drawSky(colors);
  const sunrise = drawSunrise(colors, hillPaths);
  const medallion = maskToCircle(36, sky + sunrise);
  return {
    squareIcon: createSvg(VISIBLE_VIEW_BOX, sky + sunrise),
    roundIcon: createSvg('15 15 78 78', medallion),
    adaptiveBackground: createSvg(FULL_VIEW_BOX, sky),
    adaptiveForeground: createSvg(FULL_VIEW_BOX, sunrise),
    adaptiveMonochrome: createSvg(FULL_VIEW_BOX, drawGlyph()),
    notificationIcon: createSvg('29 30 50 50', drawGlyph()),
    // Half of the canvas, well inside the circle that Android's splash screen clips to.
    launchMark: createSvg(
      '-18 -18 144 144',
      `<circle cx="54" cy="54" r="41" fill="${colors.skyEnd}" opacity="0.3"/>${medallion}`,
    ),
  };
}
