// Each icon has its own import, because the package index would bundle all of them.
import ArrowUpLeft from "lucide-react-native/icons/arrow-up-left";
import Bookmark from "lucide-react-native/icons/bookmark";
import Check from "lucide-react-native/icons/check";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import ChevronsUpDown from "lucide-react-native/icons/chevrons-up-down";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Compass from "lucide-react-native/icons/compass";
import Copy from "lucide-react-native/icons/copy";
import CornerDownRight from "lucide-react-native/icons/corner-down-right";
import Flag from "lucide-react-native/icons/flag";
import FunnelX from "lucide-react-native/icons/funnel-x";
import Languages from "lucide-react-native/icons/languages";
import PencilLine from "lucide-react-native/icons/pencil-line";
import Pointer from "lucide-react-native/icons/pointer";
import Quote from "lucide-react-native/icons/quote";
import RotateCcwClock from "lucide-react-native/icons/rotate-ccw-clock";
import Search from "lucide-react-native/icons/search";
import SearchX from "lucide-react-native/icons/search-x";
import Settings from "lucide-react-native/icons/settings";
import Trash from "lucide-react-native/icons/trash";
import Volume2 from "lucide-react-native/icons/volume-2";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { ColorToken } from "../../constants/colors";
import { useColors } from "../../contexts/ThemeContext";

const ICONS = {
  arrowUpLeft: ArrowUpLeft,
  bookmark: Bookmark,
  check: Check,
  chevronDown: ChevronDown,
  chevronLeft: ChevronLeft,
  chevronRight: ChevronRight,
  chevronUp: ChevronUp,
  chevronsUpDown: ChevronsUpDown,
  circleAlert: CircleAlert,
  clock: Clock,
  close: X,
  cloudAlert: CloudAlert,
  cloudOff: CloudOff,
  compass: Compass,
  copy: Copy,
  cornerDownRight: CornerDownRight,
  flag: Flag,
  funnelX: FunnelX,
  history: RotateCcwClock,
  languages: Languages,
  note: PencilLine,
  pointer: Pointer,
  quote: Quote,
  search: Search,
  searchX: SearchX,
  settings: Settings,
  speaker: Volume2,
  trash: Trash,
};

export type IconName = keyof typeof ICONS;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
  strokeWidth?: number;
  isFilled?: boolean;
}

/** A decorative icon: the control around it carries the accessibility label. */
export function Icon({
  name,
  size = 20,
  color = "onSurfaceVariant",
  strokeWidth = 2,
  isFilled = false,
}: IconProps): ReactElement {
  const tint = useColors()[color];
  const Glyph = ICONS[name];
  return (
    <Glyph
      aria-hidden
      size={size}
      color={tint}
      strokeWidth={strokeWidth}
      fill={isFilled ? tint : "none"}
      style={styles.icon}
    />
  );
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
});
