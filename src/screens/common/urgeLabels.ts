import type { LucideIcon } from 'lucide-react-native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Eye from 'lucide-react-native/icons/eye';
import Image from 'lucide-react-native/icons/image';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Reply from 'lucide-react-native/icons/reply';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { UrgeAction, UrgeTypeId } from '../../domain/records';

export const URGE_TYPE_ICONS: Record<UrgeTypeId, LucideIcon> = {
  message: MessageCircle,
  reread: ScrollText,
  socials: Eye,
  photos: Image,
  visit: MapPin,
  explain: CircleQuestionMark,
  reply: Reply,
};

/** What the user did instead, as the urge history words it. */
export const URGE_ACTION_LABELS: Record<UrgeAction, string> = {
  exercise: 'Did a calming exercise',
  pretend: 'Wrote a pretend message',
  helpline: 'Opened the helplines',
  reread: 'Read What really happened',
  nextStep: 'Took the next step',
  none: 'Nothing in particular',
};
