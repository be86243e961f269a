import Svg, { Circle, Path, Polygon, Rect } from 'react-native-svg';

import { Card, Column } from '@/components/common/layout';
import { ScrollContent } from '@/components/common/ScrollContent';
import { Text } from '@/components/common/Text';
import { colors, markupColors, radii } from '@/theme';

const OPENING_CORNERS = [
  [78, 18],
  [212, 36],
  [212, 104],
  [78, 122],
];

const TOOLS = [
  {
    name: 'Mark up',
    description: 'Add arrows, circles, text, a measured angle or a Level OK stamp.',
  },
  { name: 'Check plumb', description: 'Sight a post from across the room.' },
  {
    name: 'Find centre',
    description: 'Mark four corners to get the true centre of a wall or opening, from any angle.',
  },
];

export function GuideIntroduction() {
  return (
    <ScrollContent>
      <Card>
        <Svg aria-hidden width="100%" height={140} viewBox="0 0 298 140">
          <Rect width={298} height={140} rx={radii.input} fill={colors.primary} />
          <Polygon
            points={OPENING_CORNERS.join(' ')}
            fill={colors.textSecondary}
            stroke={colors.onPrimary}
            strokeWidth={2}
          />
          <Path d="M159 12V128M60 70H230" stroke={markupColors.yellow} strokeWidth={2} />
          <Path
            d="M270 24L226 56M231 41L226 56L242 56"
            fill="none"
            stroke={markupColors.blue}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          {OPENING_CORNERS.map(([x, y]) => (
            <Circle key={`${x},${y}`} cx={x} cy={y} r={6} fill={colors.onPrimary} />
          ))}
        </Svg>
        {TOOLS.map(({ name, description }) => (
          <Column key={name} $gap="xs">
            <Text variant="heading">{name}</Text>
            <Text color="textSecondary">{description}</Text>
          </Column>
        ))}
      </Card>
    </ScrollContent>
  );
}
