import IconFileAlert from '@tabler/icons-react-native/IconFileAlert';
import IconFileText from '@tabler/icons-react-native/IconFileText';

import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';
import { colors } from '@/constants/theme';

interface FileRowProps {
  title: string;
  subtitle?: string;
  isRefused?: boolean;
}

export function FileRow({ title, subtitle, isRefused = false }: FileRowProps) {
  const badge = isRefused ? (
    <IconBadge icon={IconFileAlert} color={colors.warning} />
  ) : (
    <IconBadge icon={IconFileText} color={colors.info} />
  );

  return <ListRow title={title} subtitle={subtitle} leading={badge} />;
}
