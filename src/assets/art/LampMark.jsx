import Svg, { Path } from 'react-native-svg';
import lampGeometry from './lampGeometry.json';

const { gridSize, strokeWidth, globe, frame, flameOutline, flame } =
  lampGeometry;

/** Decorative: the parent control or text provides the accessible name. */
export function LampMark({ size, color, isLit = false }) {
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${gridSize} ${gridSize}`}
      aria-hidden
    >
      {isLit && <Path d={globe + flame} fill={color} fillRule="evenodd" />}
      <Path
        d={isLit ? globe + frame : globe + frame + flameOutline}
        fill="none"
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
