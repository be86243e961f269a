import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';

export const STATE_STYLES = {
  OK: { Icon: Check, color: 'ok' },
  NG: { Icon: X, color: 'ng' },
  NA: { Icon: Minus, color: 'textSecondary' },
} as const;
