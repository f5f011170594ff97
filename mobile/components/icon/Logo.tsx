import type { ReactElement } from "react";
import { Path, Svg } from "react-native-svg";

import { LOGO_PATHS, LOGO_VIEW_BOX_SIZE } from "../../constants/logo";
import { useColors } from "../../contexts/ThemeContext";

export function Logo({ size }: { size: number }): ReactElement {
  const colors = useColors();
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${LOGO_VIEW_BOX_SIZE} ${LOGO_VIEW_BOX_SIZE}`}
    >
      {LOGO_PATHS.map((path) => (
        <Path key={path} d={path} fill={colors.primary} />
      ))}
    </Svg>
  );
}
