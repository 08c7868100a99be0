import type { Icon } from '@tabler/icons-react-native';

import { colors } from '@/constants/theme';

import { Badge } from './Badge';

export function IconBadge({
  icon: BadgeIcon,
  color = colors.text,
}: {
  icon: Icon;
  color?: string;
}) {
  return (
    <Badge color={color}>
      <BadgeIcon size={20} color={color} />
    </Badge>
  );
}
