/** The chosen colors of one theme; palettes.ts derives the rest. The id is stored, so it never changes. */
export type ThemeSeed = [
  id: string,
  name: string,
  primary: string,
  background: string,
  skyStart: string,
  skyEnd: string,
  skyGlow: string,
  hillBack: string,
  hillFront: string,
];

/** Every palette but the default, in the picker's order. */
// prettier-ignore
export const PALETTE_SEEDS: [light: ThemeSeed, dark: ThemeSeed][] = [
  [
    ['sea-glass', 'Sea glass', '#0B756D', '#F4FAF9', '#083B47', '#0B746E', '#C8F5D8', '#3BA394', '#0A4349'],
    ['deep-sea', 'Deep sea', '#5EDCCB', '#081618', '#020D12', '#08474D', '#3FA9A0', '#12666A', '#06292F'],
  ],
  [
    ['peony', 'Peony', '#BE185D', '#FFF7FA', '#561039', '#B8195E', '#FFC2B4', '#E0558C', '#66123C'],
    ['plum', 'Plum', '#F59AC8', '#1A0E18', '#12050F', '#5E1446', '#D0668C', '#822A63', '#310C28'],
  ],
  [
    ['dune', 'Dune', '#96560A', '#FDF8EF', '#4A2A0C', '#955610', '#FFDD94', '#CF9140', '#57310E'],
    ['ember', 'Ember', '#FFA26B', '#1A110D', '#0F0604', '#6B2410', '#F0782E', '#8F3A18', '#33130A'],
  ],
  [
    ['fern', 'Fern', '#2C7430', '#F6FAF3', '#12361D', '#2F7234', '#EEF5A8', '#62A355', '#1A4522'],
    ['pine', 'Pine', '#8BDBA0', '#0C1610', '#030C07', '#143F27', '#7DB57A', '#235E3B', '#0B2617'],
  ],
  [
    ['clear-sky', 'Clear sky', '#0F64CC', '#F4F9FF', '#0A3380', '#1266CC', '#CDEEFF', '#549CEB', '#0E3F8C'],
    ['harbor', 'Harbor', '#84BFFF', '#0A1322', '#030916', '#0E3570', '#4E92D6', '#1C5096', '#0A1F44'],
  ],
  [
    ['apricot', 'Apricot', '#B8480F', '#FFF7F1', '#3F2168', '#B24518', '#FFD08A', '#E07A45', '#5E2440'],
    ['afterglow', 'Afterglow', '#FFB199', '#16101F', '#0B0A2A', '#7A2D4A', '#FF8A5C', '#55295E', '#21132F'],
  ],
  [
    ['lavender', 'Lavender', '#7646BE', '#FAF7FF', '#43307A', '#7757B0', '#FFD6EC', '#A88BD8', '#4B3482'],
    ['amethyst', 'Amethyst', '#D3A6FF', '#150D20', '#0C0418', '#481682', '#B45FE0', '#6528A6', '#240C44'],
  ],
  [
    ['olive-grove', 'Olive grove', '#5E6B12', '#F9F9EE', '#2E3312', '#646B1E', '#FFEDA0', '#9CA048', '#393F14'],
    ['firefly', 'Firefly', '#D4E765', '#12140A', '#070903', '#2F3A10', '#C2C840', '#49561A', '#1A200A'],
  ],
  [
    ['poppy', 'Poppy', '#C22B34', '#FFF8F6', '#660F1E', '#BE2A30', '#FFC999', '#E8615A', '#73141F'],
    ['garnet', 'Garnet', '#FF9DA6', '#1A0C0F', '#100305', '#660F20', '#DB4A4F', '#8A1C2F', '#350912'],
  ],
  [
    ['glacier', 'Glacier', '#0A6E8F', '#F1F9FC', '#123E5C', '#1F6D8C', '#EAFBFF', '#9CCFE0', '#1C4A68'],
    ['aurora', 'Aurora', '#6FF0B4', '#0A1020', '#120A38', '#07594F', '#3DF0A6', '#2B3E7E', '#101840'],
  ],
  [
    ['orchid', 'Orchid', '#A21CAF', '#FDF6FE', '#232A8F', '#A024AE', '#FFB8DE', '#CE5CD0', '#4B1A7D'],
    ['neon', 'Neon', '#5CE1FF', '#100A1E', '#06031A', '#6A0F7A', '#FF4FA8', '#2338A8', '#140F4A'],
  ],
  [
    ['cocoa', 'Cocoa', '#7A4E38', '#F8F3EE', '#38241D', '#7D5A48', '#F8D9BC', '#AE8A72', '#47302A'],
    ['espresso', 'Espresso', '#E3BE9A', '#161210', '#0A0706', '#3D2B22', '#B5825A', '#5A4133', '#221814'],
  ],
  [
    ['meadow', 'Meadow', '#1D7450', '#F4FAF7', '#174A96', '#2869AB', '#FFF6C9', '#6DB562', '#1A5438'],
    ['starlight', 'Starlight', '#F5D272', '#0D1120', '#04071A', '#16275C', '#D9AE52', '#2C3A6B', '#101733'],
  ],
  [
    ['blush', 'Blush', '#9E4A60', '#FCF5F4', '#573245', '#96526A', '#FFDAD0', '#C98F9C', '#5F3547'],
    ['velvet', 'Velvet', '#E6B3C3', '#171216', '#0D090D', '#452B3D', '#B8798B', '#654055', '#271823'],
  ],
  [
    ['canyon', 'Canyon', '#A6452A', '#FBF6F1', '#0E3F52', '#1B6F7D', '#FFD9A3', '#D9794A', '#692A1A'],
    ['mesa', 'Mesa', '#F2B880', '#0F1517', '#040F15', '#124250', '#E08F55', '#7A3B28', '#2E1712'],
  ],
  [
    ['mist', 'Mist', '#4A6283', '#F3F6F9', '#2C3A4F', '#536688', '#FBE3D8', '#91A3BC', '#364660'],
    ['slate', 'Slate', '#AFC4E0', '#14181F', '#0C1016', '#323F52', '#8597B3', '#4A5A72', '#1E2633'],
  ],
  [
    ['paper', 'Paper', '#26262B', '#F7F6F3', '#1C1C20', '#5C5B5E', '#F2EBDD', '#8F8D8B', '#2B2B2E'],
    ['ink', 'Ink', '#ECECEF', '#000000', '#000000', '#222226', '#77777F', '#38383E', '#121214'],
  ],
];
