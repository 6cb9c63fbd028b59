import Feather from '@expo/vector-icons/Feather';

import type { ColorToken } from '@/constants/theme';

import { useThemeColors } from './use-theme';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the control around it carries the accessible label. */
export function Icon({ name, size = 20, color = 'primary' }: IconProps) {
  const colors = useThemeColors();
  return <Feather name={name} size={size} color={colors[color]} aria-hidden />;
}
