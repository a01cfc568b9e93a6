import type { LucideIcon } from 'lucide-react-native';
import Anchor from 'lucide-react-native/icons/anchor';
import Compass from 'lucide-react-native/icons/compass';
import Eye from 'lucide-react-native/icons/eye';
import Flame from 'lucide-react-native/icons/flame';
import MapIcon from 'lucide-react-native/icons/map';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Moon from 'lucide-react-native/icons/moon';
import PenLine from 'lucide-react-native/icons/pen-line';
import Sunrise from 'lucide-react-native/icons/sunrise';
import TreeDeciduous from 'lucide-react-native/icons/tree-deciduous';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import Wind from 'lucide-react-native/icons/wind';
import { memo, useId, type ReactElement } from 'react';
import { Circle, Defs, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { Icon } from '../../components/Icon';
import { MedalFrame } from './MedalFrame';
import { MedalGradient } from './MedalGradient';

interface MedalDesign {
  icon: LucideIcon;
  /** The number of lobes on the rim. */
  lobeCount: number;
}

const MEDAL_DESIGNS: Record<string, MedalDesign> = {
  'urges-1': { icon: Waves, lobeCount: 8 },
  'checks-1': { icon: Moon, lobeCount: 6 },
  'exercises-1': { icon: Wind, lobeCount: 12 },
  'journal-1': { icon: PenLine, lobeCount: 5 },
  'messages-1': { icon: MessageCircle, lobeCount: 14 },
  'triggers-1': { icon: MapIcon, lobeCount: 9 },
  'incidents-1': { icon: Eye, lobeCount: 16 },
  'sessions-3': { icon: Compass, lobeCount: 4 },
  'streak-7': { icon: Flame, lobeCount: 7 },
  'urges-10': { icon: Anchor, lobeCount: 10 },
  'checks-30': { icon: Sunrise, lobeCount: 20 },
  'urges-50': { icon: TreeDeciduous, lobeCount: 24 },
};

// Lengths are in a 100 by 100 view box whose origin is the center.
const RIM_INNER_RADIUS = 41;
const RIM_OUTER_RADIUS = 49;
const FACE_RADIUS = 34;

/** Returns a closed path of `lobeCount` quadratic curves, with one lobe pointing up. */
function getRimPath(lobeCount: number): string {
  const halfAngle = Math.PI / lobeCount;
  // A quadratic curve peaks halfway between its chord and its control point.
  const controlRadius =
    2 * RIM_OUTER_RADIUS - RIM_INNER_RADIUS * Math.cos(halfAngle);
  const getPoint = (step: number, radius: number): string =>
    `${radius * Math.sin(step * halfAngle)} ${
      -radius * Math.cos(step * halfAngle)
    }`;
  const lobes = Array.from(
    { length: lobeCount },
    (_, index) =>
      `Q${getPoint(2 * index, controlRadius)} ${getPoint(
        2 * index + 1,
        RIM_INNER_RADIUS,
      )}`,
  );
  return `M${getPoint(-1, RIM_INNER_RADIUS)}${lobes.join('')}Z`;
}

interface BadgeMedalProps {
  badgeId: string;
  isEarned: boolean;
  size: number;
}

/** A decorative medal: the sky and a hill in a sun-colored rim, or an outline until it is earned. */
export const BadgeMedal = memo(function RenderBadgeMedal({
  badgeId,
  isEarned,
  size,
}: BadgeMedalProps): ReactElement {
  const { colors } = useTheme();
  const id = useId();
  const { icon, lobeCount } = MEDAL_DESIGNS[badgeId];
  const rimPath = getRimPath(lobeCount);
  return (
    <MedalFrame
      size={size}
      shapes={
        isEarned ? (
          <>
            <Defs>
              <MedalGradient id={`${id}rim`} top="sunTop" bottom="sunBottom" />
              <MedalGradient id={`${id}sky`} top="skyStart" bottom="skyEnd" />
            </Defs>
            <Path
              d={rimPath}
              fill={`url(#${id}rim)`}
              stroke={colors.sunBottom}
              strokeWidth={1.5}
            />
            <Circle r={FACE_RADIUS} fill={`url(#${id}sky)`} />
            <Path
              d="M-28.8 18C-10 8 8 27 28.8 18A34 34 0 0 1 -28.8 18Z"
              fill={colors.hillFront}
            />
          </>
        ) : (
          <Path
            d={rimPath}
            fill={colors.background}
            stroke={colors.divider}
            strokeWidth={3}
          />
        )
      }
    >
      <Icon
        icon={icon}
        color={isEarned ? 'sunTop' : 'secondaryText'}
        size={Math.round(size * 0.37)}
      />
    </MedalFrame>
  );
});
