/** The three hills, back to front, in a view box of 390 × 100. The app icon is drawn from them too. */
export const HILL_PATHS = {
  back: 'M0 20C30 4 62 0 98 7C140 15 165 26 215 25C275 24 320 6 360 2C372 1 382 1 390 3V100H0Z',
  middle:
    'M0 44C50 50 90 36 150 29C210 22 250 33 300 35C335 36 365 34 390 30V100H0Z',
  front:
    'M0 43C45 36 90 46 150 53C215 60 260 54 310 50C345 47 370 50 390 54V100H0Z',
} as const;
