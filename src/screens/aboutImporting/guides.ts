import IconBuildingBank from '@tabler/icons-react-native/IconBuildingBank';
import IconDeviceMobile from '@tabler/icons-react-native/IconDeviceMobile';
import IconTable from '@tabler/icons-react-native/IconTable';

import { colors } from '@/constants/theme';

export const GUIDES = [
  { key: 'jra', icon: IconBuildingBank, color: colors.profit },
  { key: 'spreadsheet', icon: IconTable, color: colors.info },
  { key: 'oldPhone', icon: IconDeviceMobile, color: colors.warning },
] as const;

export type Guide = (typeof GUIDES)[number];
