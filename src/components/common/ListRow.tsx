import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { colors, sizes } from '@/theme';

import type { IconComponent } from './iconTypes';
import { Card, Fill, Row } from './layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ListRowProps = TouchableProps & {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  isDestructive?: boolean;
};

/** A card that opens a screen, a sheet or a confirmation. */
export function ListRow({
  title,
  subtitle,
  icon: Icon,
  isDestructive = false,
  ...props
}: ListRowProps) {
  const color = isDestructive ? 'ng' : 'text';
  return (
    <Touchable aria-label={subtitle ? `${title}, ${subtitle}` : title} {...props}>
      <Card>
        <Row $gap="md">
          {Icon && <Icon size={sizes.icon} color={colors[color]} />}
          <Fill>
            <Text variant="heading" color={color}>
              {title}
            </Text>
            {subtitle ? <Text color="textSecondary">{subtitle}</Text> : null}
          </Fill>
          <ChevronRight size={sizes.icon} color={colors.placeholder} />
        </Row>
      </Card>
    </Touchable>
  );
}
