import { Feather } from '@react-native-vector-icons/feather';
import { useTheme } from '../../theme';

/** A decorative Feather icon. The control around it carries the label. */
export function Icon({ name, size = 20, tone = 'text', color }) {
  const { colors } = useTheme();
  return <Feather name={name} size={size} color={color ?? colors[tone]} aria-hidden />;
}
